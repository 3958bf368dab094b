import { registerRootComponent } from "expo";

import { createApp } from "./createApp";
import { getConfiguredApiUrl } from "./platform/shared/environment";
import { createLazySentryReporter } from "./platform/web/createLazySentryReporter";
import { createWebServices } from "./platform/web/createWebServices";

const services = createWebServices({
  apiUrl: getConfiguredApiUrl(),
  crashReporter: createLazySentryReporter(),
});
registerRootComponent(createApp(services));
