import { acceptConnection, declineConnection, requestConnection } from "@crewgrid/api-client";

import type { TestMember } from "./TestServer";

/** Returns the id of the pending request. */
export async function sendRequest(requester: TestMember, addressee: TestMember): Promise<string> {
  const body = { addresseeId: addressee.id };
  return (await requestConnection({ client: requester.client, body })).data.id;
}

export async function connectMembers(requester: TestMember, addressee: TestMember): Promise<void> {
  const id = await sendRequest(requester, addressee);
  await acceptConnection({ client: addressee.client, path: { id } });
}

/** Returns the time of the decline. */
export async function createDeclinedRequest(
  requester: TestMember,
  addressee: TestMember,
): Promise<string> {
  const id = await sendRequest(requester, addressee);
  return (await declineConnection({ client: addressee.client, path: { id } })).data.updatedAt;
}
