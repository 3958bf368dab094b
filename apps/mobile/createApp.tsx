import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import {
  useEffect,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactNode,
} from "react";
import { I18nextProvider } from "react-i18next";
import { AppState } from "react-native";

import { createSessionClient } from "./api/createApiClient";
import { createQueryClient } from "./api/createQueryClient";
import { watchSession } from "./api/watchSession";
import { AppShell } from "./components/shell/AppShell";
import { AppContext } from "./hooks/useAppContext";
import { i18n } from "./i18n";
import type { PlatformServices, Unsubscribe } from "./platform/PlatformServices";
import { deleteUnreferencedAttachments } from "./stores/attachments";
import { createStores, hydrateStores } from "./stores/createStores";
import { fonts } from "./theme/fonts";

type RouterOptions = Pick<ComponentProps<typeof ExpoRoot>, "context" | "location">;

// iOS reports "inactive" under a permission alert or Control Center, while the app is still in use.
function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", (state) =>
    listener(state !== "background"),
  );
  return () => subscription.remove();
}

/**
 * Builds the root component and all of its state. Tests pass `routerOptions`, because
 * `require.context` exists only in Metro.
 */
export function createApp(
  services: PlatformServices,
  routerOptions: RouterOptions = { context: require.context("./app", true, /\.tsx?$/) },
): ComponentType {
  const stores = createStores(services);
  const client = createSessionClient(services, stores.authentication);
  const queryClient = createQueryClient(services.crashReporter);
  const context = { services, stores, client };

  void preventAutoHideAsync();
  onlineManager.setEventListener(services.subscribeToConnectivity);
  focusManager.setEventListener(subscribeToForeground);

  async function loadStoredState(): Promise<void> {
    await hydrateStores(stores);
    await deleteUnreferencedAttachments(services.attachments, stores.drafts).catch(
      services.crashReporter.reportError,
    );
  }

  return function App(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(fonts);
    const [isStateLoaded, setIsStateLoaded] = useState(false);

    useEffect(() => {
      void loadStoredState().then(() => setIsStateLoaded(true));
      return watchSession(services, stores.authentication, queryClient);
    }, []);

    if (!isStateLoaded || (!areFontsLoaded && !fontError)) {
      return null;
    }
    return (
      <AppContext value={context}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <ExpoRoot {...routerOptions} wrapper={AppShell} />
          </I18nextProvider>
        </QueryClientProvider>
      </AppContext>
    );
  };
}
