import type { FileService, LocalFile } from "../PlatformServices";

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

async function downloadFile({ uri, name }: LocalFile): Promise<void> {
  const anchor = document.createElement("a");
  anchor.href = uri;
  anchor.download = name;
  anchor.click();
}

export const files: FileService = {
  async readBytes(uri) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.arrayBuffer());
  },

  async writeTemporaryFile({ name, type, content }) {
    const blob = new Blob([content], { type });
    return { uri: URL.createObjectURL(blob), name, type, byteSize: blob.size };
  },

  // The browser releases object URLs when the page closes.
  deleteTemporaryFiles: async () => {},

  async createFormData({ uri, name }) {
    const formData = new FormData();
    formData.append("file", await readBlob(uri), name);
    return formData;
  },

  openFile: downloadFile,

  shareFile: downloadFile,

  async saveFile(file) {
    await downloadFile(file);
    return true;
  },
};
