import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { t } from "../../i18n";
import type { PushPermission, PushService } from "../PlatformServices";

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync("default", {
      name: t("system.notificationChannel"),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 and later show the permission prompt only after a channel exists.
      await createAndroidChannel();
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },

    async getDeviceToken() {
      // Android 12 and earlier grant the permission without a call to `requestPermission`.
      await createAndroidChannel();
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { token: data, platform: Platform.OS === "ios" ? "ios" : "android" };
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const link = response?.notification.request.content.data?.link;
        if (typeof link === "string") {
          Notifications.clearLastNotificationResponse();
          listener(link);
        }
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
