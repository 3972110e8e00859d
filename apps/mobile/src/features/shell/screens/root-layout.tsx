import { useLocales } from "expo-localization";
import { Stack, ThemeProvider } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { Fragment, type ReactNode, useEffect } from "react";
import { useStore } from "zustand";

import { alerts } from "@/features/notifications/lib/alerts";
import { wantBackgroundTask } from "@/features/notifications/lib/background-task";
import { KeyboardProvider } from "@/shared/components/ui/keyboard";
import { ToastHost } from "@/shared/components/ui/toasts";
import { loadLanguage, useSpokenLanguage } from "@/shared/lib/i18n/language";
import type { SessionControl } from "@/shared/lib/session/session";
import { useRunningSession } from "@/shared/lib/session/use-running-session";
import { SessionContext } from "@/shared/lib/session/use-session";
import { useInter } from "@/shared/lib/theme/fonts";
import { useAppliedTheme } from "@/shared/lib/theme/theme";

import { useNavigationTheme } from "../lib/use-navigation-theme";

/** The one place that decides between Sign-in and the app. */
function GuardedRoutes({ session }: { session: SessionControl }): ReactNode {
  const signedIn = useStore(session.store, ({ workspace }) => workspace !== null);
  const language = useSpokenLanguage((state) => state.language);
  useEffect(hideSplash, []);
  useEffect(() => {
    if (!signedIn) void alerts.clear();
    wantBackgroundTask(signedIn).catch(() => undefined);
  }, [signedIn]);
  return (
    <SessionContext value={session}>
      <Stack
        screenOptions={{ headerShown: false, animation: "fade" }}
        // Sign-in is drawn anew in another language. The app does that screen by screen, and keeps its place.
        screenLayout={({ route, children }) => (
          <Fragment key={route.name === "sign-in" ? language : null}>{children}</Fragment>
        )}
      >
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      {/* Keyed, so that no toast of one user is left on screen for the next. */}
      <ToastHost key={String(signedIn)} />
    </SessionContext>
  );
}

export function RootLayout(): ReactNode {
  const session = useRunningSession();
  // Android does not restart the app when the device's language changes.
  const [{ languageTag }] = useLocales();
  useEffect(() => void loadLanguage(), [languageTag]);
  const ready = [
    useSpokenLanguage(({ choice }) => choice !== null),
    useAppliedTheme(),
    useInter(),
  ].every(Boolean);
  const theme = useNavigationTheme();
  if (!session || !ready) return null;
  return (
    <KeyboardProvider>
      <ThemeProvider value={theme}>
        <StatusBar style={theme.dark ? "light" : "dark"} />
        <GuardedRoutes session={session} />
      </ThemeProvider>
    </KeyboardProvider>
  );
}
