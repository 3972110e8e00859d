import { dealSummary } from "@placecard/domain";
import { type Href, router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import BookUser from "lucide-react-native/icons/book-user";
import Building from "lucide-react-native/icons/building";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Handshake from "lucide-react-native/icons/handshake";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";

import { WithSpaces } from "@/features/diary/components/with-spaces";
import { ColleagueAvatar } from "@/shared/components/records/colleague";
import { Page, Screen } from "@/shared/components/shell/screen";
import { IconWell } from "@/shared/components/ui/avatar";
import type { Glyph } from "@/shared/components/ui/icon";
import { Row } from "@/shared/components/ui/row";
import { Stress, type Tone } from "@/shared/components/ui/text";
import { useUnread } from "@/shared/lib/data/use-unread";
import { useView } from "@/shared/lib/data/use-view";
import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";
import { useOutboxEntries } from "@/shared/lib/sync/use-outbox";

type PlaceProps = {
  href: Href;
  icon: Glyph;
  title: string;
  value?: string | false;
  tone?: Tone;
  last?: boolean;
};

function Place({ href, icon, value, tone = "quiet", ...row }: PlaceProps): ReactNode {
  return (
    <Row
      {...row}
      start={<IconWell icon={icon} />}
      end={value && <Stress label={value} tone={tone} />}
      chevron
      onPress={() => router.navigate(href)}
    />
  );
}

export function MoreScreen(): ReactNode {
  const { profile, organization } = useIdentity();
  const openDeals = useView(dealSummary, {}).answer?.count ?? 0;
  const unread = useUnread();
  const entries = useOutboxEntries();
  const refused = entries.filter(({ refusal }) => refusal).length;

  return (
    <Screen title={t("shell.more")}>
      <Page>
        <Row
          start={<ColleagueAvatar id={profile.id} name={profile.full_name} />}
          title={profile.full_name}
          note={dotted(t(`roles.${profile.role}`), organization.name)}
          chevron
          onPress={() => router.navigate("/settings")}
        />
        <Place
          href="/deals"
          icon={Handshake}
          title={t("deal.many")}
          value={openDeals > 0 && t("deal.openCount", { count: openDeals })}
        />
        <Place href="/accounts" icon={Building} title={t("account.many")} />
        <Place href="/contacts" icon={BookUser} title={t("contact.many")} />
        <WithSpaces>
          <Place href="/diary" icon={CalendarDays} title={t("diary.title")} />
        </WithSpaces>
        <Place href="/reports" icon={ChartColumn} title={t("reports.title")} />
        <Place
          href="/notifications"
          icon={Bell}
          title={t("notification.many")}
          value={unread > 0 && t("notification.unreadCount", { count: unread })}
        />
        <Place
          href="/sync"
          icon={RefreshCw}
          title={t("sync.title")}
          tone={refused > 0 ? "bad" : "caution"}
          value={
            refused > 0
              ? t("sync.refusedCount", { count: refused })
              : entries.length > 0 && t("sync.waitingCount", { count: entries.length })
          }
        />
        <Place href="/settings" icon={Settings} title={t("settings.title")} last />
      </Page>
    </Screen>
  );
}
