import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import type { PushPermission, PushService } from "../platform/PlatformServices";

type FakePushService = PushService & {
  deviceToken: string;
  setPermission: (permission: PushPermission) => void;
  tapNotification: (link: string) => void;
};

/** Stands in for expo-notifications, whose token calls throw in Expo Go on Android. */
export function createFakePushService(): FakePushService {
  const deviceToken = `fake-push-token-${randomUUID()}`;
  const tapListeners = new Set<(link: string) => void>();
  let permission: PushPermission = "undetermined";

  return {
    deviceToken,
    getPermission: async () => permission,
    async requestPermission() {
      permission = permission === "undetermined" ? "granted" : permission;
      return permission;
    },
    getDeviceToken: async () => ({
      token: deviceToken,
      platform: Platform.OS === "ios" ? "ios" : "android",
    }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    setPermission(newPermission) {
      permission = newPermission;
    },
    tapNotification: (link) => tapListeners.forEach((listener) => listener(link)),
  };
}
