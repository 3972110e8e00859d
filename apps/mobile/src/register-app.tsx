import "./global.css";
import "./browser.css";
import "@/shared/lib/forms/zod-without-eval";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { defineBackgroundTask } from "@/features/notifications/lib/background-task";
import { type AppServices, ServicesContext } from "@/shared/lib/session/services";

const routes = require.context("./app");

/** Starts the app with the services that an entry point chose. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  defineBackgroundTask(services);
  registerRootComponent(function Placecard(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
