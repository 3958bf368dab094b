import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileService, LocalFile } from "../PlatformServices";

const TEMPORARY_DIRECTORY_NAME = "documents";
/** Where the pickers and the image encoder leave their output, under `Paths.cache`. */
const PICKER_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker", "ImageManipulator"];
const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]]/g;
const FLAG_GRANT_READ_URI_PERMISSION = 1;
/** expo-file-system's error codes for a dismissed picker, on Android and on iOS. */
const PICKER_CANCELLED_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

function shareFile({ uri, name, type }: LocalFile): Promise<void> {
  return shareAsync(uri, { mimeType: type, dialogTitle: name });
}

/** Falls back to the share sheet if no installed app can display `file.type`. */
async function openInAndroidViewer(file: LocalFile): Promise<void> {
  await startActivityAsync("android.intent.action.VIEW", {
    data: new File(file.uri).contentUri,
    type: file.type,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => shareFile(file));
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.includes((error as { code: string }).code)) {
      return null;
    }
    throw error;
  }
}

/** iOS refuses to create a file that exists. Android numbers the new file's name itself. */
function findUnusedName(directory: Directory, name: string): string {
  const extension = Paths.extname(name);
  const baseName = Paths.basename(name, extension);
  let candidate = name;
  for (let copyNumber = 2; new File(directory, candidate).exists; copyNumber += 1) {
    candidate = `${baseName} (${copyNumber})${extension}`;
  }
  return candidate;
}

export const files: FileService = {
  readBytes: (uri) => new File(uri).bytes(),

  async writeTemporaryFile({ name, type, content }) {
    const safeName = name.replace(RESERVED_FILE_NAME_CHARACTERS, "_");
    // Each file has a directory of its own, because other apps display the name in the URI.
    const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID(), safeName);
    file.create({ intermediates: true });
    file.write(content);
    return { uri: file.uri, name: safeName, type, byteSize: file.size };
  },

  async deleteTemporaryFiles() {
    for (const name of [TEMPORARY_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },

  async createFormData({ uri, name, type }) {
    const formData = new FormData();
    // React Native streams a part of this shape from disk. The DOM typings do not describe it.
    formData.append("file", { uri, name, type } as unknown as Blob);
    return formData;
  },

  // The iOS share sheet previews the file and lists the apps that can open it.
  openFile: Platform.OS === "android" ? openInAndroidViewer : shareFile,

  shareFile,

  async saveFile({ uri, name, type }) {
    const directory = await pickDirectory();
    if (!directory) {
      return false;
    }
    const fileName = Platform.OS === "ios" ? findUnusedName(directory, name) : name;
    directory.createFile(fileName, type).write(await new File(uri).bytes());
    return true;
  },
};
