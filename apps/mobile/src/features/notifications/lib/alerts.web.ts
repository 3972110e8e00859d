import type { Alerts, AlertTarget, Reminder } from "./alerts-type";

const listeners = new Set<(target: AlertTarget) => void>();
const shown = new Set<Notification>();
let waiting: Reminder[] = [];
let ticker: ReturnType<typeof setInterval> | undefined;

/** The clock is read again and again, since one long timeout stands still while a laptop sleeps. */
const TICK_MS = 5000;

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
    function ringDue(): void {
      const due = waiting.filter(({ at }) => Date.parse(at) <= Date.now());
      waiting = waiting.filter((reminder) => !due.includes(reminder));
      if (due.length > 0) ring?.(due);
    }
    // The new list has only what lies ahead.
    ringDue();
    waiting = reminders;
    clearInterval(ticker);
    ticker = setInterval(ringDue, TICK_MS);
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async clear() {
    clearInterval(ticker);
    waiting = [];
    shown.forEach((alert) => alert.close());
  },
};
