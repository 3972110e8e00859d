import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { setDefaultOptions } from "date-fns/setDefaultOptions";
import { getLocales } from "expo-localization";
import { create } from "zustand";

import { openShelf } from "../device/shelf";
import { thisDevice } from "../device/this-device";
import { type Language, languages, speak } from "./i18n";

export type LanguageChoice = Language | "device";

const dateLocales = { en: enUS, es };

/** Kept for the device rather than the user, so that the sign-in screen has it too. */
const shelf = openShelf<LanguageChoice>(thisDevice.storage, "appearance");

/** `choice` is null until storage has been read. */
export const useSpokenLanguage = create<{ choice: LanguageChoice | null; language: Language }>(
  () => ({
    choice: null,
    language: "en",
  }),
);

/** The first of the device's languages that the app speaks. */
function deviceLanguage(): Language {
  return (
    getLocales().flatMap(({ languageCode }) =>
      languages.filter((each) => each === languageCode),
    )[0] ?? "en"
  );
}

async function apply(choice: LanguageChoice): Promise<void> {
  const language = choice === "device" ? deviceLanguage() : choice;
  await speak(language);
  setDefaultOptions({ locale: dateLocales[language] });
  if (typeof document !== "undefined") document.documentElement.lang = language;
  useSpokenLanguage.setState({ choice, language });
}

export async function loadLanguage(): Promise<void> {
  await apply((await shelf.get("language")) ?? "device");
}

export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  await Promise.all([apply(choice), shelf.put("language", choice)]);
}

/** "2nd". Only options are ranked, and in Spanish they are feminine. */
export function ordinalText(rank: number): string {
  return useSpokenLanguage.getState().language === "es"
    ? `${rank}.ª`
    : enUS.localize.ordinalNumber(rank);
}
