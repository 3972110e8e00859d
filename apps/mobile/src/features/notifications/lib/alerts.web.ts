import type { Alerts, AlertTarget } from "./alerts-type";

const listeners = new Set<(target: AlertTarget) => void>();
const shown = new Set<Notification>();
const timers: ReturnType<typeof setTimeout>[] = [];
const stopTimers = (): void => timers.splice(0).forEach(clearTimeout);

/** A longer timeout would fire at once. Reminders are scheduled again each day. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

// Safari on an iPhone has no notifications for a page.
const supported = "Notification" in window;

export const alerts: Alerts = {
  allowed: async () => supported && Notification.permission === "granted",

  // Browsers block a page that asks unprompted.
  ask: async (insist) =>
    supported && insist ? (await Notification.requestPermission()) === "granted" : alerts.allowed(),

  async show({ title, body, target }) {
    if (document.hasFocus() || !(await alerts.allowed())) return false;
    // The tag keeps two tabs from showing it twice.
    const alert = new Notification(title, { body, tag: target.id ?? target.entity_id ?? "feed" });
    shown.add(alert);
    alert.onclose = () => shown.delete(alert);
    alert.onclick = () => {
      window.focus();
      alert.close();
      listeners.forEach((listener) => listener(target));
    };
    return true;
  },

  async schedule(reminders, ring) {
    stopTimers();
    for (const at of new Set(reminders.map((reminder) => reminder.at))) {
      const wait = Date.parse(at) - Date.now();
      const due = reminders.filter((reminder) => reminder.at === at);
      if (wait <= LONGEST_WAIT_MS) timers.push(setTimeout(() => ring?.(due), wait));
    }
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async clear() {
    stopTimers();
    shown.forEach((alert) => alert.close());
  },
};
