import { createI18n } from "./createI18n";

export const i18n = createI18n();

/** For code outside React, such as schemas and formatters. Components call `useTranslation`. */
export const t = i18n.t;
