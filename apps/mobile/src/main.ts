import "@expo/metro-runtime";

import { Platform } from "react-native";

import { registerApp } from "./register-app";
import { connectOverHttps } from "./shared/lib/api/axios-client";

registerApp({
  connect: connectOverHttps,
  address: Platform.OS === "web" ? window.location.origin : undefined,
});
