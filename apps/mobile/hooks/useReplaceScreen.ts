import { type Href, router, useNavigation } from "expo-router";

/**
 * Returns a function that opens `href` in place of the caller's screen. It does nothing when a slow
 * write ends after the member has left.
 */
export function useReplaceScreen(): (href: Href) => void {
  const navigation = useNavigation();
  return (href) => {
    if (navigation.isFocused()) router.replace(href);
  };
}
