import { randomUUID } from "expo-crypto";
import { z } from "zod";

import type { AttachmentStore, LocalFile, LocalImage } from "../platform/PlatformServices";
import type { AccountValuesStore } from "./accountValues";

export const attachmentSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.string(),
  byteSize: z.number(),
  width: z.number().optional(),
  height: z.number().optional(),
});

/** A serializable reference to a durable copy of a picked file, for use as a form value. */
export type Attachment = z.infer<typeof attachmentSchema>;

export async function createAttachment(
  attachments: AttachmentStore,
  { uri, ...metadata }: LocalFile | LocalImage,
): Promise<Attachment> {
  const id = randomUUID();
  await attachments.saveAttachment(id, uri);
  return { id, ...metadata };
}

/** Call only while no form is open: a form without a draft holds its attachments in memory. */
export async function deleteUnreferencedAttachments(
  attachments: AttachmentStore,
  drafts: AccountValuesStore,
): Promise<void> {
  const ids = await attachments.listAttachmentIds();
  const serializedDrafts = JSON.stringify(drafts.getState().valuesByUserId);
  const unreferencedIds = ids.filter((id) => !serializedDrafts.includes(id));
  await Promise.all(unreferencedIds.map((id) => attachments.deleteAttachment(id)));
}
