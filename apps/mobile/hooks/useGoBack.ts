import { type Href, router, useNavigation } from "expo-router";

/**
 * Returns a function that closes the caller's screen. It opens `fallbackHref` when a link or a
 * reload left no history, and does nothing when a slow write ends after the member has left.
 */
export function useGoBack(fallbackHref: Href = "/"): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  };
}
