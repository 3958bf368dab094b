import { type Href, router } from "expo-router";

import { isValidLink } from "./deepLinks";
import { openTab } from "./openTab";

/** Opens the subject of a notification or a push, unless its screen is already the current one. */
export function openNotificationLink(link: string): void {
  if (link === "/profile") openTab(link);
  else if (link.startsWith("/") && isValidLink(link)) router.navigate(link as Href);
}
