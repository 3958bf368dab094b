import { registerRootComponent } from "expo";

import { createApp } from "./createApp";
import { createPhoneServices } from "./platform/phone/createPhoneServices";

registerRootComponent(createApp(createPhoneServices()));
