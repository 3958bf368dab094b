import type { Session } from "@crewgrid/api-client";
import { AxiosError, isCancel, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import { createAuthenticationStore } from "../../stores/authentication";
import { createMemoryStore } from "../../tests/support/createMemoryStore";
import { createSessionClient } from "../createApiClient";

const firstSession = { accessToken: "first-token", user: { id: "first" } } as Session;
const secondSession = { accessToken: "second-token", user: { id: "second" } } as Session;
const headers = { "Idempotency-Key": "key" };

type Outcome = number | "timeout";

/** `whileInFlight` runs after the request leaves and before its outcome arrives. */
function setUpClient(outcome: Outcome, whileInFlight: "switch-account" | "nothing" = "nothing") {
  const authentication = createAuthenticationStore({
    storage: createMemoryStore(),
    tokenStore: createMemoryStore(),
  });
  authentication.getState().startSession(firstSession);
  const requests: InternalAxiosRequestConfig[] = [];

  async function httpAdapter(config: InternalAxiosRequestConfig) {
    requests.push(config);
    if (whileInFlight === "switch-account") {
      authentication.getState().startSession(secondSession);
    }
    if (outcome === "timeout") {
      throw new AxiosError("Timeout", AxiosError.ETIMEDOUT, config);
    }
    const response = { status: outcome, config, headers: {}, data: {} } as AxiosResponse;
    if (outcome >= 400) {
      throw new AxiosError("Refused", AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }

  const client = createSessionClient({ apiUrl: "https://api.test", httpAdapter }, authentication);
  const sendRequest = (options = {}) =>
    client.post({ url: "/posts", ...options }).catch((error) => error);
  return { authentication, requests, sendRequest };
}

it("sends the session's access token", async () => {
  const { requests, sendRequest } = setUpClient(200);

  await sendRequest();

  expect(requests[0]?.headers.Authorization).toBe("Bearer first-token");
});

it("ends the session on a 401", async () => {
  const { authentication, sendRequest } = setUpClient(401);

  await sendRequest();

  expect(authentication.getState().session).toBeNull();
});

it.each<Outcome>([403, 500, 503, "timeout"])("keeps the session on a %s", async (outcome) => {
  const { authentication, sendRequest } = setUpClient(outcome);

  await sendRequest();

  expect(authentication.getState().session).toEqual(firstSession);
});

it("repeats a timed-out write once, with the same idempotency key", async () => {
  const { requests, sendRequest } = setUpClient("timeout");

  await sendRequest({ headers });

  expect(requests.map((request) => request.headers["Idempotency-Key"])).toEqual(["key", "key"]);
});

it("does not repeat a write that has no idempotency key", async () => {
  const { requests, sendRequest } = setUpClient("timeout");

  await sendRequest();

  expect(requests).toHaveLength(1);
});

describe("when the account changes during a request", () => {
  it("drops the response", async () => {
    const { sendRequest } = setUpClient(200, "switch-account");

    expect(isCancel(await sendRequest())).toBe(true);
  });

  it("does not end the new session on a 401", async () => {
    const { authentication, sendRequest } = setUpClient(401, "switch-account");

    await sendRequest();

    expect(authentication.getState().session).toEqual(secondSession);
  });

  it("does not repeat the write", async () => {
    const { requests, sendRequest } = setUpClient("timeout", "switch-account");

    await sendRequest({ headers });

    expect(requests).toHaveLength(1);
  });
});
