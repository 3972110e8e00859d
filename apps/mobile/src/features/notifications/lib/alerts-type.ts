import type { Notification } from "@placecard/domain";

/** What an alert opens when it is tapped. Without a record, the feed. */
export type AlertTarget = Pick<Notification, "user_id"> &
  Partial<Pick<Notification, "id" | "entity" | "entity_id">>;

export type Alert = { title: string; body: string; target: AlertTarget };

/** An alert for a later instant. */
export type Reminder = Alert & { at: string };

/** The system's own notifications. */
export type Alerts = {
  allowed(): Promise<boolean>;
  /** Asks for permission. `insist` is for when the user asked for it, and may lead to the system's settings. */
  ask(insist: boolean): Promise<boolean>;
  /** False when the system did not show it, and the app should. */
  show(alert: Alert): Promise<boolean>;
  /** Makes these the only reminders that wait. Where the system keeps none, `ring` gets them at their time. */
  schedule(reminders: Reminder[], ring?: (due: Alert[]) => void): Promise<void>;
  /** Also hears of the tap that started the app. */
  onOpen(listener: (target: AlertTarget) => void): () => void;
  /** Takes back whatever is shown or scheduled. */
  clear(): Promise<void>;
};
