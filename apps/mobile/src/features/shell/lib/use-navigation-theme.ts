import { DefaultTheme, type Theme } from "expo-router";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo } from "react";

import { useAppearance, usePalette } from "@/shared/lib/theme/theme";

/** Colours what shows between screens as they slide, and behind them as the device turns. */
export function useNavigationTheme(): Theme {
  const dark = useAppearance((state) => state.scheme === "dark");
  const { page, card, ink, rule, accent, bad } = usePalette();
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        background: page,
        card,
        text: ink,
        border: rule,
        primary: accent,
        notification: bad,
      },
    }),
    [dark, page, card, ink, rule, accent, bad],
  );
}
