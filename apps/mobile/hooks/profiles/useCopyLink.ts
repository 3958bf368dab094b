import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { showSuccessToast } from "../../utils/toast";
import { usePlatform } from "../usePlatform";

/** Returns a function that copies the link of a route path to the clipboard. */
export function useCopyLink(): (path: string) => void {
  const { t } = useTranslation();
  const { createLinkUrl } = usePlatform();

  const { mutate } = useMutation({
    mutationFn: (path: string) => setStringAsync(createLinkUrl(path)),
    onSuccess: () => showSuccessToast(t("system.linkCopied")),
  });
  return mutate;
}
