import { registerRootComponent } from "expo";

import { createApp } from "./createApp";
import { createWebServices } from "./platform/web/createWebServices";

registerRootComponent(createApp(createWebServices()));
