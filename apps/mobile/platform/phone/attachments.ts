import { Directory, File, Paths } from "expo-file-system";

import type { AttachmentStore } from "../PlatformServices";

// Drafts store ids instead of URIs, because iOS moves the document directory in an app update.
function getAttachmentDirectory(): Directory {
  const directory = new Directory(Paths.document, "attachments");
  directory.create({ idempotent: true });
  return directory;
}

function getAttachmentFile(id: string): File {
  return new File(getAttachmentDirectory(), id);
}

export const attachments: AttachmentStore = {
  saveAttachment: (id, sourceUri) => new File(sourceUri).copy(getAttachmentFile(id)),

  async getAttachmentUri(id) {
    const file = getAttachmentFile(id);
    return file.exists ? file.uri : null;
  },

  async listAttachmentIds() {
    const entries = getAttachmentDirectory().list();
    return entries.map((entry) => entry.name);
  },

  deleteAttachment: async (id) => getAttachmentFile(id).delete(),
};
