import { configure } from "@testing-library/react-native";
import { AppState } from "react-native";

configure({ asyncUtilTimeout: 20_000 });

// The preset's `performance.now` is a mock function, which would record each of React's calls.
performance.now = Date.now;

beforeEach(() => {
  // Responses and socket frames from the real server arrive at any time, so no `act` can wrap them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  AppState.currentState = "active";
});
