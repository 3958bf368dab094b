import { getProfile, type Profile } from "@crewgrid/api-client";

import type { TestMember } from "../../../../tests/support/TestServer";

export async function loadProfile({ client, id }: TestMember): Promise<Profile> {
  return (await getProfile({ client, path: { userId: id } })).data;
}
