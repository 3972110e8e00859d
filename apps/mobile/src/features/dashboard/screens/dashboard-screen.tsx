import { type Dashboard, plusDays, UPCOMING_DAYS } from "@placecard/domain";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";

import { OptionsToDecide } from "@/features/diary/components/options-to-decide";
import { WithSpaces } from "@/features/diary/components/with-spaces";
import { ChangesToSee } from "@/features/events/components/changes-to-see";
import { UnfinishedWork } from "@/features/sync/components/unfinished-work";
import { ColleagueAvatar } from "@/shared/components/records/colleague";
import { ReadFallback } from "@/shared/components/records/read-fallback";
import { useRefresher } from "@/shared/components/shell/refresh";
import { Page, Screen } from "@/shared/components/shell/screen";
import { BelowTheFold } from "@/shared/components/ui/below-the-fold";
import { Button, IconButton } from "@/shared/components/ui/button";
import { Box } from "@/shared/components/ui/elements";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Segments } from "@/shared/components/ui/segments";
import { Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { useRemembered } from "@/shared/lib/device/use-remembered";
import { calendarDayText } from "@/shared/lib/format/dates";
import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";

import { Agenda } from "../components/agenda";
import { CountCard } from "../components/count-card";
import { NoNextStep } from "../components/no-next-step";
import { type AgendaItem, useDashboard } from "../lib/use-dashboard";

function TaskCounts({ answer }: { answer: Dashboard }): ReactNode {
  const [whose, setWhose] = useRemembered<"team" | "mine">("dashboard", "team");
  return (
    <>
      <SectionTitle title={t("task.many")} className="py-2">
        <Segments<typeof whose>
          label={t("dashboard.whose")}
          choices={[
            { value: "team", label: t("dashboard.team") },
            { value: "mine", label: t("common.mine") },
          ]}
          value={whose}
          onChange={setWhose}
        />
      </SectionTitle>
      <Box className="flex-row gap-2">
        {(["today", "month"] as const).map((due) => (
          <CountCard
            key={due}
            period={due}
            counts={(whose === "mine" ? answer.mine : answer)[due]}
            onPress={() => router.navigate({ pathname: "/tasks", params: { due, whose } })}
          />
        ))}
      </Box>
    </>
  );
}

type OwnWorkProps = { answer: Dashboard; agenda: AgendaItem[]; scrolled: boolean };

function OwnWork({ answer, agenda, scrolled }: OwnWorkProps): ReactNode {
  const { overdue, date } = answer;
  const due = agenda.filter(({ daysAhead }) => daysAhead <= 0);
  const today = due.filter(({ daysAhead }) => daysAhead === 0).length;
  const unlisted = overdue - (due.length - today);
  return (
    <>
      <SectionTitle
        title={t("dashboard.due")}
        note={dotted(
          overdue > 0 && t("dashboard.overdueCount", { count: overdue }),
          today > 0 && t("dashboard.todayCount", { count: today }),
        )}
      />
      {unlisted > 0 && (
        <Text variant="note" tone="quiet">
          {t("dashboard.olderOverdue", { count: unlisted })}
        </Text>
      )}
      <Agenda items={due} empty={t("dashboard.nothingDue")} scrolled={scrolled} />
      <BelowTheFold>
        <WithSpaces>
          <OptionsToDecide />
        </WithSpaces>
        <SectionTitle
          title={t("dashboard.upcoming")}
          note={t("dashboard.until", { day: calendarDayText(plusDays(date, UPCOMING_DAYS), date) })}
        />
        <Agenda
          items={agenda.slice(due.length)}
          empty={t("dashboard.nothingUpcoming")}
          scrolled={scrolled}
        />
        <NoNextStep fetched={answer.unplanned} />
        <Box className="flex-row flex-wrap gap-2 pt-4">
          <Button
            icon={Plus}
            label={t("lead.new")}
            onPress={() => router.navigate("/leads/new")}
            className="grow"
          />
          <Button
            icon={Plus}
            label={t("task.new")}
            onPress={() => router.navigate("/tasks/new")}
            className="grow"
          />
        </Box>
      </BelowTheFold>
    </>
  );
}

export function DashboardScreen(): ReactNode {
  const { profile } = useIdentity();
  const { answer, agenda, ...state } = useDashboard();
  const refresher = useRefresher();
  const [scrolled, setScrolled] = useState(false);
  return (
    <Screen
      title={t("dashboard.title")}
      actions={
        <IconButton
          icon={Search}
          label={t("search.title")}
          onPress={() => router.navigate("/search")}
        />
      }
      start={
        <>
          <Touchable
            aria-label={t("settings.title")}
            onPress={() => router.navigate("/settings")}
            className="ml-1 h-11 w-11 items-center justify-center rounded-full"
          >
            <ColleagueAvatar id={profile.id} name={profile.full_name} size="small" />
          </Touchable>
          {refresher.button}
        </>
      }
    >
      <UnfinishedWork />
      <Page
        refreshControl={refresher.control}
        onScroll={() => setScrolled(true)}
        scrollEventThrottle={100}
      >
        {(!answer || state.error) && (
          <Box className="pt-4">
            <ReadFallback state={state} shape="card" count={3} />
          </Box>
        )}
        {answer && <ChangesToSee changes={answer.event_changes} />}
        {answer && <TaskCounts answer={answer} />}
        {answer && <OwnWork answer={answer} agenda={agenda} scrolled={scrolled} />}
      </Page>
    </Screen>
  );
}
