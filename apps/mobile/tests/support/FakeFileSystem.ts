import { randomUUID } from "node:crypto";

import type {
  AttachmentStore,
  FileContent,
  FileService,
  LocalFile,
} from "../../platform/PlatformServices";
import { nodeRuntime } from "./nodeRuntime";

const ATTACHMENT_URI_PREFIX = "file:///attachments/";

export type ExportedFile = {
  action: "open" | "share" | "save";
  name: string;
  type: string;
  content: Buffer;
};

/** A device's files, in memory. */
export class FakeFileSystem {
  /** Every file that the app has opened, shared or saved, in order. */
  readonly exportedFiles: ExportedFile[] = [];
  private readonly contentByUri = new Map<string, Buffer<ArrayBuffer>>();

  readonly files: FileService = {
    readBytes: async (uri) => new Uint8Array(this.readFile(uri)),
    writeTemporaryFile: async (file) => this.writeFile(file),
    deleteTemporaryFiles: async () => {},
    createFormData: async ({ uri, name, type }) => {
      const formData = new nodeRuntime.FormData();
      formData.append("file", new nodeRuntime.Blob([this.readFile(uri)], { type }), name);
      return formData;
    },
    openFile: async (file) => this.recordExport("open", file),
    shareFile: async (file) => this.recordExport("share", file),
    saveFile: async (file) => {
      this.recordExport("save", file);
      return true;
    },
  };

  readonly attachments: AttachmentStore = {
    saveAttachment: async (id, sourceUri) =>
      void this.contentByUri.set(ATTACHMENT_URI_PREFIX + id, this.readFile(sourceUri)),
    getAttachmentUri: async (id) =>
      this.contentByUri.has(ATTACHMENT_URI_PREFIX + id) ? ATTACHMENT_URI_PREFIX + id : null,
    listAttachmentIds: async () =>
      [...this.contentByUri.keys()]
        .filter((uri) => uri.startsWith(ATTACHMENT_URI_PREFIX))
        .map((uri) => uri.slice(ATTACHMENT_URI_PREFIX.length)),
    deleteAttachment: async (id) => void this.contentByUri.delete(ATTACHMENT_URI_PREFIX + id),
  };

  writeFile({ name, type, content }: FileContent): LocalFile {
    const uri = `file:///cache/${randomUUID()}`;
    const bytes = typeof content === "string" ? Buffer.from(content, "utf8") : Buffer.from(content);
    this.contentByUri.set(uri, bytes);
    return { uri, name, type, byteSize: bytes.byteLength };
  }

  private readFile(uri: string): Buffer<ArrayBuffer> {
    const content = this.contentByUri.get(uri);
    if (!content) {
      throw new Error(`No file at ${uri}`);
    }
    return content;
  }

  private recordExport(action: ExportedFile["action"], { uri, name, type }: LocalFile): void {
    this.exportedFiles.push({ action, name, type, content: this.readFile(uri) });
  }
}
