import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { openShelf } from "@/shared/lib/device/shelf";
import { thisDevice } from "@/shared/lib/device/this-device";
import { t } from "@/shared/lib/i18n/i18n";

import type { Alerts, AlertTarget, Reminder } from "./alerts-type";

const channelId = "work";

/** iOS cuts a date to the second, and refuses one that has then passed. */
const SOONEST_MS = 2000;

/** From Android 13 the status is "denied" before anyone was asked, so the app keeps its own record. */
const asked = openShelf<true>(thisDevice.storage, "asked");

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// One change at a time, or a sign-out could be overtaken by the reminders of who signed out.
let lastChange: Promise<unknown> = Promise.resolve();
async function inTurn(change: () => Promise<unknown>): Promise<void> {
  await (lastChange = lastChange.then(change, change));
}

/** Any change to a reminder gives it another name, so those that the system has need no comparing. */
function nameOf({ target, at, title, body }: Reminder): string {
  return [target.entity_id, at, title, body].join("|");
}

async function replaceScheduled(reminders: Reminder[]): Promise<void> {
  const missing = new Map(reminders.map((reminder) => [nameOf(reminder), reminder]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!missing.delete(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (missing.size === 0 || !(await alerts.allowed())) return;
  for (const [identifier, { at, title, body, target }] of missing) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data: target, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(Math.max(Date.parse(at), Date.now() + SOONEST_MS)),
        channelId,
      },
    });
  }
}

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
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return true;
    if (canAskAgain && (insist || !(await asked.get("alerts")))) {
      const answer = await Notifications.requestPermissionsAsync();
      await asked.put("alerts", true).catch(() => undefined);
      return answer.granted;
    }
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

  schedule: (reminders) => inTurn(() => replaceScheduled(reminders)),

  onOpen(listener) {
    function hear(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Otherwise the next sign-in would open it again.
      Notifications.clearLastNotificationResponse();
      // The system hands back the target that the alert was made with.
      listener(response.notification.request.content.data as AlertTarget);
    }
    hear(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },

  clear: () =>
    inTurn(() =>
      Promise.all([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.cancelAllScheduledNotificationsAsync(),
      ]),
    ),
};
