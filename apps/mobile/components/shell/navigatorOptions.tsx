import { useIsFocused, type NativeStackNavigationOptions } from "expo-router";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import { MODAL_ROUTE_GROUP } from "../../hooks/useIsModalRoute";

const isWeb = Platform.OS === "web";

type ScreenLayoutProps = { children: ReactElement };

/** Presents every route under `(modals)/` as a modal. */
export function getStackOptions({
  route,
}: {
  route: { name: string };
}): NativeStackNavigationOptions {
  const phonePresentation = route.name.startsWith(MODAL_ROUTE_GROUP) ? "modal" : undefined;
  // Any other presentation gives the covered screen `display: none` on the web. Its list would then
  // measure every row as 0 px high, lose its position and load further pages.
  return { headerShown: false, presentation: isWeb ? "transparentModal" : phonePresentation };
}

function HiddenWhenCovered({ children }: ScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  return <View style={{ flex: 1, visibility: isFocused ? "visible" : "hidden" }}>{children}</View>;
}

/** On the web, takes a covered screen out of view and of the tab order, and keeps its layout. */
export function renderScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  return isWeb ? <HiddenWhenCovered>{children}</HiddenWhenCovered> : children;
}
