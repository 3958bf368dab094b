import { type MediaPurpose, updateProfile, type Upload } from "@crewgrid/api-client";
import { waitFor } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { basename } from "node:path";

import { PHOTO_PATH } from "../../../../tests/support/fixtureFiles";
import type { TestMember } from "../../../../tests/support/TestServer";
import type { ExportedFile } from "./FakeFileSystem";
import { nodeRuntime } from "./nodeRuntime";
import type { TestApp } from "./renderApp";

/** Chromium starts for each PDF, which takes a while on a busy machine. */
const EXPORT_TIMEOUT_MS = 60_000;

export async function uploadFile(
  { client }: TestMember,
  path: string,
  purpose: MediaPurpose,
): Promise<Upload> {
  const formData = new nodeRuntime.FormData();
  formData.append("file", new nodeRuntime.Blob([readFileSync(path)]), basename(path));
  formData.append("purpose", purpose);
  return (await client.instance.post("/media", formData)).data;
}

export async function setProfilePhoto(member: TestMember): Promise<void> {
  const { url } = await uploadFile(member, PHOTO_PATH, "avatar");
  await updateProfile({ client: member.client, body: { photoUrl: url } });
}

/** Returns the first file that the app opens, shares or saves. */
export async function waitForExportedFile({ device }: TestApp): Promise<ExportedFile> {
  const { exportedFiles } = device.fileSystem;
  await waitFor(() => expect(exportedFiles.length).toBeGreaterThan(0), {
    timeout: EXPORT_TIMEOUT_MS,
  });
  return exportedFiles[0] as ExportedFile;
}
