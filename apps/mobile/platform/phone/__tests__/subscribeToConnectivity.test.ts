import { setImmediate as flushPromises } from "node:timers/promises";
import { DeviceEventEmitter, NativeModules } from "react-native";

import { subscribeToConnectivity } from "../subscribeToConnectivity";

// Only the native module is a mock, so these tests run NetInfo's own reachability logic.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
  type: "cellular",
  isConnected: true,
  isInternetReachable: true,
});

async function subscribeWithResponse(status: number) {
  globalThis.fetch = jest.fn().mockResolvedValue({ status });
  const listener = jest.fn();
  subscribeToConnectivity("https://api.crewgrid.test", listener);
  await flushPromises();
  return listener;
}

async function changeNetwork(state: { isConnected: boolean; isInternetReachable: boolean }) {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "wifi", ...state });
  await flushPromises();
}

it("is offline when a captive portal answers in place of the server", async () => {
  const listener = await subscribeWithResponse(200);

  expect(listener).toHaveBeenLastCalledWith(false);
});

it("goes offline when the network disconnects", async () => {
  const listener = await subscribeWithResponse(204);

  await changeNetwork({ isConnected: false, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

it("is online on a network that reaches the server but fails Android's own check", async () => {
  const listener = await subscribeWithResponse(204);

  await changeNetwork({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(true);
});
