import { daysBetween, type Task } from "@placecard/domain";
import Armchair from "lucide-react-native/icons/armchair";
import BedDouble from "lucide-react-native/icons/bed-double";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileText from "lucide-react-native/icons/file-text";
import MapPin from "lucide-react-native/icons/map-pin";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Utensils from "lucide-react-native/icons/utensils";
import Wrench from "lucide-react-native/icons/wrench";

import type { StatusTone } from "@/shared/components/ui/badge";
import type { Glyph } from "@/shared/components/ui/icon";
import { calendarDayText } from "@/shared/lib/format/dates";
import { t } from "@/shared/lib/i18n/i18n";

const typeIcons = new Map<string, Glyph>([
  ["Sales", FileText],
  ["Site visit", MapPin],
  ["Event set-up", Armchair],
  ["Catering", Utensils],
  ["Housekeeping", BedDouble],
  ["Maintenance", Wrench],
  ["Billing", ReceiptText],
]);

export function iconOfType(type: string): Glyph {
  return typeIcons.get(type) ?? ClipboardList;
}

/** When a task is due, as people say it, and how pressing that is. */
export function dueOf(
  { due_date, status }: Pick<Task, "due_date" | "status">,
  today: string,
): { label: string; tone: StatusTone } {
  const label = calendarDayText(due_date, today);
  if (status === "closed" || due_date > today) return { label, tone: "quiet" };
  if (due_date === today) return { label, tone: "caution" };
  return { label: t("dates.overdue", { count: daysBetween(due_date, today) }), tone: "bad" };
}
