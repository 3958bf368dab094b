import { useEffect } from "react";

import { openNotificationLink } from "../../utils/openNotificationLink";
import { usePlatform } from "../usePlatform";

/** Opens the screen of a tapped push. */
export function usePushNavigation(): void {
  const { push } = usePlatform();
  useEffect(() => push?.subscribeToTaps(openNotificationLink), [push]);
}
