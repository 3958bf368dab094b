import { type Client, type Credentials, login, register, type Session } from "@crewgrid/api-client";

import { getErrorStatus, isTransientError } from "../../api/errors";

/** A 409 can mean that an earlier attempt created the account and its response was lost. */
export async function registerOrSignIn(client: Client, body: Credentials): Promise<Session> {
  try {
    return (await register({ client, body })).data;
  } catch (registerError) {
    if (getErrorStatus(registerError) !== 409) throw registerError;
    try {
      return (await login({ client, body })).data;
    } catch (loginError) {
      throw isTransientError(loginError) ? loginError : registerError;
    }
  }
}
