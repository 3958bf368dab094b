import NetInfo from "@react-native-community/netinfo";

import type { Unsubscribe } from "../PlatformServices";

/** A captive portal answers any request with 200, so only the server's own status counts. */
const LIVENESS_STATUS = 204;

/** Online means that the server answers, because Wi-Fi stays connected while its uplink is down. */
export function subscribeToConnectivity(
  apiUrl: string,
  listener: (isOnline: boolean) => void,
): Unsubscribe {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    useNativeReachability: false,
    // On Android, NetInfo also reports the system's own check, which fails behind a firewall, and
    // does not report a repeated result of this test afterwards.
    async reachabilityTest({ status }) {
      const isOnline = status === LIVENESS_STATUS;
      listener(isOnline);
      return isOnline;
    },
  });
  // `isInternetReachable` is null until the first reachability request settles.
  return NetInfo.addEventListener((state) => listener(state.isInternetReachable !== false));
}
