// Hermes has no Intl.PluralRules, which i18next needs for `_one` and `_other` keys.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";

import { createInstance, type i18n } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.use(initReactI18next).init({
    lng: "en",
    resources: { en: { translation: en } },
    initAsync: false,
    // React escapes rendered text. Code that builds HTML escapes its own values.
    interpolation: { escapeValue: false },
  });
  return instance;
}
