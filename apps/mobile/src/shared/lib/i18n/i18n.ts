import { createInstance } from "i18next";

import * as en from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React draws text as text; escaping here would show the entities.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
