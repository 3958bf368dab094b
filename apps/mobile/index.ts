import { registerRootComponent } from "expo";

import { createApp } from "./createApp";
import { createPhoneServices } from "./platform/phone/createPhoneServices";
import { createPushService } from "./platform/phone/createPushService";
import { createSentryReporter } from "./platform/shared/createSentryReporter";
import { getConfiguredApiUrl } from "./platform/shared/environment";

const services = createPhoneServices({
  apiUrl: getConfiguredApiUrl(),
  crashReporter: createSentryReporter(),
  push: createPushService(),
});
registerRootComponent(createApp(services));
