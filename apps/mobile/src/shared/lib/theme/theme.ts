import { type Palette, palettes } from "@placecard/brand";
import type { Preferences } from "@placecard/domain";
import { colorScheme } from "nativewind";
import { useEffect, useLayoutEffect } from "react";
import { Platform } from "react-native";
import { create } from "zustand";

import { openShelf } from "../device/shelf";
import { thisDevice } from "../device/this-device";
import { useSystemScheme } from "./use-system-scheme";

type Theme = Preferences["theme"];

type Scheme = keyof typeof palettes;

/** Kept for the device rather than the user, so that the sign-in screen has it too. */
const shelf = openShelf<Theme>(thisDevice.storage, "appearance");

/** `theme` is null until storage has been read. */
export const useAppearance = create<{ theme: Theme | null; scheme: Scheme }>(() => ({
  theme: null,
  scheme: "light",
}));

export async function chooseTheme(theme: Theme): Promise<void> {
  useAppearance.setState({ theme });
  await shelf.put("theme", theme);
}

/** Takes the user's theme from their other devices, unless one was chosen on this. */
export async function adoptTheme(theme: Theme): Promise<void> {
  if (theme !== "system" && !(await shelf.get("theme"))) await chooseTheme(theme);
}

/** For the few things that take a colour rather than a class: icons, charts and libraries. */
export function usePalette(): Palette {
  return palettes[useAppearance((state) => state.scheme)];
}

/** Loads the chosen theme and keeps the whole app in it. Gives false until it is known. */
export function useAppliedTheme(): boolean {
  const theme = useAppearance((state) => state.theme);
  const system = useSystemScheme() === "dark" ? "dark" : "light";

  useEffect(() => {
    void shelf.get("theme").then((stored) => useAppearance.setState({ theme: stored ?? "system" }));
  }, []);

  useLayoutEffect(() => {
    if (!theme) return;
    const scheme = theme === "system" ? system : theme;
    // In a browser NativeWind does not apply "system"; on a phone anything else would hide the system's changes.
    colorScheme.set(Platform.OS === "web" ? scheme : theme);
    useAppearance.setState({ scheme });
  }, [theme, system]);

  return theme !== null;
}
