import { dayIn, type Notification, type Preferences, wantsAlert } from "@placecard/domain";

import { showToast } from "@/shared/components/ui/toasts";
import { openShelf } from "@/shared/lib/device/shelf";
import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";
import type { Workspace } from "@/shared/lib/session/workspace";

import { alerts } from "./alerts";
import type { Alert } from "./alerts-type";
import { wordsOf } from "./notification-words";
import { openEntry } from "./reading";

/** Well above the number of entries that the feed's news holds. */
const MOST_REMEMBERED = 500;

const heardBy = new WeakMap<Workspace, Promise<Set<string>>>();

/** The entries that this device meets for the first time. It remembers them, since a background run starts afresh. */
export async function newlyHeard(
  workspace: Workspace,
  entries: Notification[],
): Promise<Notification[]> {
  const shelf = openShelf<string[]>(workspace.device.storage, "heard");
  const me = workspace.identity.getState().profile.id;
  const loading = heardBy.get(workspace) ?? shelf.get(me).then((ids) => new Set(ids));
  heardBy.set(workspace, loading);

  const heard = await loading;
  const fresh = entries.filter(({ id, user_id }) => !heard.has(id) && user_id === me);
  fresh.forEach(({ id }) => heard.add(id));
  if (fresh.length > 0)
    await shelf.put(me, [...heard].slice(-MOST_REMEMBERED)).catch(() => undefined);
  return fresh;
}

/** Shows these as one alert: the system's if it will, else a toast. */
export async function tell(workspace: Workspace, told: Alert[]): Promise<void> {
  const [first, second] = told;
  if (!first) return;
  const alert: Alert = second
    ? {
        title: t("notification.several", { count: told.length }),
        body: told
          .slice(0, 3)
          .map(({ title }) => title)
          .join(", "),
        target: { user_id: first.target.user_id },
      }
    : first;

  if (await alerts.show(alert).catch(() => false)) return;
  showToast(`${alert.title}\n${alert.body}`, {
    label: t("common.open"),
    onPress: () => openEntry(workspace, alert.target),
  });
}

export function announce(
  workspace: Workspace,
  chosen: Preferences,
  entries: Notification[],
): Promise<void> {
  const now = new Date();
  const hotelToday = dayIn(workspace.identity.getState().organization.time_zone, now);
  const wanted = entries.filter(({ kind }) => wantsAlert(chosen, kind));
  return tell(
    workspace,
    wanted.map((entry) => {
      const { id, user_id, entity, entity_id } = entry;
      const { title, news, about } = wordsOf(entry, now, hotelToday);
      return { title, body: dotted(news, about), target: { id, user_id, entity, entity_id } };
    }),
  );
}
