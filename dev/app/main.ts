import "@expo/metro-runtime";

import Constants from "expo-constants";
import { Platform } from "react-native";

import { registerApp } from "@/register-app";
import { createAxiosClient } from "@/shared/lib/api/axios-client";

import { DEMO_PASSWORD, demoLogins } from "../demo/logins";
import { createLocalPushChannel } from "../push-channel";

// The API runs on the computer that served this bundle.
const host =
  Platform.OS === "web" ? window.location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];

registerApp({
  address: `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`,
  // The API has another port than the page, so a browser must be told to carry the cookie.
  connect: (options) => createAxiosClient(options, { withCredentials: Platform.OS === "web" }),
  push: createLocalPushChannel(),
  logins: Object.values(demoLogins).map(({ name, job, email }) => ({
    label: `${name.split(" ")[0]} · ${job}`,
    email,
    password: DEMO_PASSWORD,
  })),
});
