import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createApp } from "../createApp";
import { createPhoneServices } from "../platform/phone/createPhoneServices";
import { consoleCrashReporter } from "./consoleCrashReporter";
import { createFakePushService } from "./createFakePushService";
import { getDevApiUrl } from "./getDevApiUrl";

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

const services = createPhoneServices({
  apiUrl: getDevApiUrl(hostname),
  crashReporter: consoleCrashReporter,
  push: createFakePushService(),
});
registerRootComponent(createApp(services));
