import type { Alerts, AlertTarget } from "./alerts-type";

const listeners = new Set<(target: AlertTarget) => void>();
const shown = new Set<Notification>();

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
    const alert = new Notification(title, { body, tag: target.id ?? "feed" });
    shown.add(alert);
    alert.onclose = () => shown.delete(alert);
    alert.onclick = () => {
      window.focus();
      alert.close();
      listeners.forEach((listener) => listener(target));
    };
    return true;
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  clear: async () => shown.forEach((alert) => alert.close()),
};
