import type { ExpoConfig } from "expo/config";

import appJson from "../app.json";

const { name, slug, version, scheme, experiments } = appJson.expo;

const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  experiments,
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: "../assets/favicon.png" },
};

export default config;
