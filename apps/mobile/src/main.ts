import "@expo/metro-runtime";

import { Platform } from "react-native";

import { registerApp } from "./register-app";
import { connectOverHttps } from "./shared/lib/api/axios-client";

registerApp({
  connect: connectOverHttps,
  address: Platform.OS === "web" ? window.location.origin : undefined,
});

// The service worker keeps the app's own files, so that a browser can open it without signal.
if (Platform.OS === "web") navigator.serviceWorker?.register("/sw.js").catch(() => undefined);
