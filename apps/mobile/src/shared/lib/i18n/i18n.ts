import { createInstance } from "i18next";

import * as en from "./locales/en";
import * as es from "./locales/es";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const languages = ["en", "es"] as const;
export type Language = (typeof languages)[number];

const i18n = createInstance();

void i18n.init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: { ...en } }, es: { translation: { ...es } } },
  initAsync: false,
  // React draws text as text; escaping here would show the entities.
  interpolation: { escapeValue: false },
});

/** Call `t` while drawing, never as a module loads: screens are drawn anew when the language changes. */
export const { t, changeLanguage: speak } = i18n;
