import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { downloadBytes } from "../api/downloadBytes";
import type { FileContent, LocalFile } from "../platform/PlatformServices";
import { showSuccessToast } from "../utils/toast";
import { useApiClient } from "./useApiClient";
import { usePlatform } from "./usePlatform";

/** `url` is a path on the server, which is downloaded with the access token. */
type RemoteFile = { url: string; name: string; type: string };

type FileSource = RemoteFile | FileContent | LocalFile;

/** Opens, shares or saves a file. In the web version, each action is a download. */
export function useExportFileMutation(
  action: "open" | "share" | "save",
): UseMutationResult<void, Error, FileSource> {
  const { t } = useTranslation();
  const client = useApiClient();
  const { files } = usePlatform();

  async function getLocalFile(source: FileSource): Promise<LocalFile> {
    if ("uri" in source) {
      return source;
    }
    const content = "url" in source ? await downloadBytes(client, source.url) : source.content;
    return files.writeTemporaryFile({ name: source.name, type: source.type, content });
  }

  return useMutation({
    mutationFn: async (source: FileSource) => {
      const file = await getLocalFile(source);
      if (action === "open") {
        await files.openFile(file);
      } else if (action === "share") {
        await files.shareFile(file);
      } else if (await files.saveFile(file)) {
        showSuccessToast(t("system.fileSaved", { name: file.name }));
      }
    },
  });
}
