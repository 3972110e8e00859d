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

// Keys are checked where `t` is called, so the cache between takes any string.
const lookUp = i18n.t as typeof translate;

/** Words that take no values. Every row asks for the same few, and i18next looks each up anew. */
const plainWords = new Map<string, string>();
i18n.on("languageChanged", () => plainWords.clear());

function translate(key: string, values?: object): string {
  if (values) return lookUp(key, values);
  const words = plainWords.get(key) ?? lookUp(key);
  plainWords.set(key, words);
  return words;
}

/** Call `t` while drawing, never as a module loads: screens are drawn anew when the language changes. */
export const t = translate as typeof i18n.t;

/** The words for a name that comes from data, such as a field's or a choice's, if its group has any. */
export function wordsFor(group: string, name: string): string | undefined {
  const words: Record<string, string> = i18n.getResource(i18n.language, "translation", group) ?? {};
  return Object.hasOwn(words, name) ? words[name] : undefined;
}

export const { changeLanguage: speak } = i18n;
