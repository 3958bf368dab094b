import {
  completeOnboarding,
  consumeMagicLink,
  register,
  requestMagicLink,
} from "@crewgrid/api-client";

import { createEmailAddress, waitForCode } from "./authMail";
import type { TestMember, TestServer } from "./TestServer";

/** Signs up an account that has neither confirmed its address nor finished onboarding. */
export async function createNewAccount(
  server: TestServer,
  email = createEmailAddress(),
): Promise<TestMember> {
  const credentials = { email, password: "north sea sunrise" };
  await register({ client: server.createClient(), body: credentials });
  return server.signIn(credentials);
}

export async function createUnconfirmedMember(
  server: TestServer,
  email?: string,
): Promise<TestMember> {
  const account = await createNewAccount(server, email);
  await completeOnboarding({
    client: account.client,
    body: {
      name: "Noor Rahman",
      headline: "HSE Advisor",
      country: "OM",
      memberType: "professional",
      categories: ["upstream"],
    },
  });
  return server.signIn(account);
}

/** A sign-in link that is the first proof of an address removes the password. */
export async function createPasswordlessMember(server: TestServer): Promise<TestMember> {
  const member = await createUnconfirmedMember(server);
  const { client, email } = member;
  await requestMagicLink({ client, body: { email } });
  const code = await waitForCode(server, email, "signIn");
  const { accessToken, user } = (await consumeMagicLink({ client, body: { email, code } })).data;
  return { ...member, accessToken, user, client: server.createClient(accessToken) };
}
