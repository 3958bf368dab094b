// Fast Refresh on the web requires this import to come first.
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createApp } from "../createApp";
import { createWebServices } from "../platform/web/createWebServices";
import { consoleCrashReporter } from "./consoleCrashReporter";
import { getDevApiUrl } from "./getDevApiUrl";

const services = createWebServices({
  apiUrl: getDevApiUrl(location.hostname),
  crashReporter: consoleCrashReporter,
});
registerRootComponent(createApp(services));
