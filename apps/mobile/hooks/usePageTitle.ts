import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { usePlatform } from "./usePlatform";

/** Shows `title` in the browser's tab while the screen has focus. */
export function usePageTitle(title: string): void {
  const { t } = useTranslation();
  const { browser } = usePlatform();

  useFocusEffect(
    useCallback(() => browser?.setPageTitle(t("common.pageTitle", { title })), [browser, t, title]),
  );
}
