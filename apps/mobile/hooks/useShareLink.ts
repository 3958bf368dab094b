import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showSuccessToast } from "../utils/toast";
import { usePlatform } from "./usePlatform";

/** Returns a function that opens the share sheet for a route path, or copies its link on the web. */
export function useShareLink(): (path: string) => void {
  const { t } = useTranslation();
  const { createLinkUrl, shareLink } = usePlatform();

  const { mutate } = useMutation({
    mutationFn: (path: string) => shareLink(createLinkUrl(path)),
    onSuccess(outcome) {
      if (outcome === "copied") {
        showSuccessToast(t("system.linkCopied"));
      }
    },
  });
  return mutate;
}
