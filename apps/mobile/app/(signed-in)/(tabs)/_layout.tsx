import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { TabBar } from "../../../components/layout/TabBar";
import { TABS } from "../../../components/layout/tabs";
import { renderScreenLayout } from "../../../components/shell/navigatorOptions";
import { useIsWideWindow } from "../../../theme/useIsWideWindow";

export default function TabsLayout(): ReactElement {
  const isWideWindow = useIsWideWindow();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => (isWideWindow ? null : <TabBar {...props} />)}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
