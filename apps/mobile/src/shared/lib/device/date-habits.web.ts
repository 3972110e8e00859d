// In a browser expo-localization gives null for both.

const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: "numeric",
}).resolvedOptions();

export const usesTwelveHours = hour12 === true;

// Firefox does not know a locale's week.
export const firstWeekday = (new Intl.Locale(locale).getWeekInfo?.().firstDay ?? 1) % 7;
