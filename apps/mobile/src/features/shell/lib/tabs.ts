import { type Href, useSegments } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import ListChecks from "lucide-react-native/icons/list-checks";
import Users from "lucide-react-native/icons/users";

import type { Glyph } from "@/shared/components/ui/icon";
import { t } from "@/shared/lib/i18n/i18n";

export type Tab = { name: string; href: Href; label: string; icon: Glyph };

export function mainTabs(): Tab[] {
  return [
    { name: "index", href: "/", label: t("dashboard.title"), icon: LayoutDashboard },
    { name: "leads", href: "/leads", label: t("lead.many"), icon: Users },
    { name: "follow-ups", href: "/follow-ups", label: t("follow_up.many"), icon: CalendarClock },
    { name: "tasks", href: "/tasks", label: t("task.many"), icon: ListChecks },
    { name: "more", href: "/more", label: t("shell.more"), icon: Ellipsis },
  ];
}

/** The tab that the open screen belongs to. What has no tab of its own is under More. */
export function useCurrentTab(): string {
  const segments: string[] = useSegments();
  const section = segments.find((segment) => !segment.startsWith("(")) ?? "index";
  return mainTabs().some(({ name }) => name === section) ? section : "more";
}
