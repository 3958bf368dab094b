import { Stack, useIsFocused, useRouter } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { useAuthentication } from "../../hooks/useAuthentication";
import { useIsModalRoute } from "../../hooks/useIsModalRoute";
import { useMeQuery } from "../../hooks/useMeQuery";
import { useOfflinePrefetch } from "../../hooks/useOfflinePrefetch";
import { usePlatform } from "../../hooks/usePlatform";
import { getStackOptions, renderScreenLayout } from "./navigatorOptions";

function useOpenPendingLink(): void {
  const router = useRouter();
  const pendingLink = useAuthentication((state) => state.pendingLink);
  const setPendingLink = useAuthentication((state) => state.setPendingLink);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (pendingLink && isFocused) {
      setPendingLink(null);
      const openLink = pendingLink === "/" ? router.dismissTo : router.navigate;
      openLink(pendingLink);
    }
  }, [isFocused, pendingLink, router, setPendingLink]);
}

function useCloseModalOnEscape(): void {
  const router = useRouter();
  const { browser } = usePlatform();
  const isModalOpen = useIsModalRoute();

  useEffect(
    () => (isModalOpen ? browser?.subscribeToEscapeKey(router.back) : undefined),
    [browser, isModalOpen, router],
  );
}

/** The stack of signed-in screens. */
export function AccountStack(): ReactElement {
  useMeQuery();
  useOfflinePrefetch();
  useOpenPendingLink();
  useCloseModalOnEscape();

  return <Stack screenOptions={getStackOptions} screenLayout={renderScreenLayout} />;
}
