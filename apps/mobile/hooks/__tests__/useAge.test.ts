import { focusManager } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { useAge } from "../useAge";

const CREATED_AT = "2027-06-15T12:00:00Z";
const MINUTE_MS = 60_000;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(CREATED_AT) });
});

it("advances while the screen stays open", () => {
  const { result } = renderHook(() => useAge(CREATED_AT));

  act(() => jest.advanceTimersByTime(5 * MINUTE_MS));

  expect(result.current).toBe("5m");
});

it("is current as soon as the app returns to the foreground", () => {
  const { result } = renderHook(() => useAge(CREATED_AT));
  jest.setSystemTime(new Date("2027-06-15T15:00:00Z"));

  act(() => focusManager.setFocused(true));

  expect(result.current).toBe("3h");
});
