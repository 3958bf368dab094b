import { createStore, del, get, keys, set } from "idb-keyval";

import type { AttachmentStore } from "../PlatformServices";
import { readBlob } from "./files";

const blobStore = createStore("crewgrid", "attachments");

export const attachments: AttachmentStore = {
  saveAttachment: async (id, sourceUri) => set(id, await readBlob(sourceUri), blobStore),

  async getAttachmentUri(id) {
    const blob = await get<Blob>(id, blobStore);
    return blob ? URL.createObjectURL(blob) : null;
  },

  listAttachmentIds: () => keys<string>(blobStore),

  deleteAttachment: (id) => del(id, blobStore),
};
