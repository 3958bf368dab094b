import { type Href, router } from "expo-router";

/** From a pushed screen, `router.navigate` alone would stack a second tab navigator with no Back. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
