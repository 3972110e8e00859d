import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { t } from "@/shared/lib/i18n/i18n";

import type { Alerts, AlertTarget } from "./alerts-type";

const channelId = "work";

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const alerts: Alerts = {
  allowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async ask(insist) {
    // Android asks the user only once a channel exists.
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: t("notification.channel"),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted, canAskAgain, status } = await Notifications.getPermissionsAsync();
    if (granted) return true;
    if (canAskAgain && (insist || status === "undetermined"))
      return (await Notifications.requestPermissionsAsync()).granted;
    if (insist) await openSettings();
    return false;
  },

  async show({ title, body, target }) {
    if (!(await alerts.allowed())) return false;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: target },
      trigger: Platform.OS === "android" ? { channelId } : null,
    });
    return true;
  },

  onOpen(listener) {
    function hear(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Otherwise the next sign-in would open it again.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as AlertTarget);
    }
    hear(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },

  async clear() {
    await Promise.all([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.cancelAllScheduledNotificationsAsync(),
    ]);
  },
};
