import { type Deal, noteNames } from "@placecard/domain";
import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import Plus from "lucide-react-native/icons/plus";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { DateWarning } from "@/features/diary/components/deal-bookings";
import { Tick } from "@/features/tasks/components/tick";
import { dueOf } from "@/features/tasks/lib/task-looks";
import { ColleagueName } from "@/shared/components/records/colleague";
import { LinkFact } from "@/shared/components/records/field-facts";
import { CallButton } from "@/shared/components/records/quick-actions";
import { SyncBadge } from "@/shared/components/records/sync-badge";
import { Avatar } from "@/shared/components/ui/avatar";
import { Remark } from "@/shared/components/ui/badge";
import { Bar } from "@/shared/components/ui/bar";
import { Button, TextButton } from "@/shared/components/ui/button";
import { Fact } from "@/shared/components/ui/fact";
import { Row } from "@/shared/components/ui/row";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Stress, Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { fieldLabel } from "@/shared/lib/i18n/record-words";
import { openRecord } from "@/shared/lib/navigation/record-routes";

import { reachOf, slotsOf } from "../lib/sheet-words";
import type { EventSheet } from "../lib/use-event-sheet";

/** A part says that it is empty only when the sheet is `whole`. */
type PartProps = { sheet: EventSheet; whole: boolean };

export function Schedule({ sheet, whole }: PartProps): ReactNode {
  const slots = slotsOf(sheet, useHotelClock());
  return (
    <>
      <SectionTitle title={t("event.schedule")} />
      <DateWarning dealId={sheet.deal.id} day={sheet.deal.event_date} />
      {whole && slots.length === 0 && <Text tone="quiet">{t("event.noSchedule")}</Text>}
      {slots.map(({ id, day, from, until, title, details, confirmed }) => (
        <Fragment key={id}>
          {day && (
            <Text variant="label" tone="quiet" className="pt-3">
              {day}
            </Text>
          )}
          <Touchable
            onPress={() => openRecord("booking", id)}
            className="flex-row gap-3 border-b border-rule py-2"
          >
            <View className="min-w-12 max-w-[40%]">
              <Text variant="strong" className="tabular-nums">
                {from}
              </Text>
              <Text variant="note" tone="quiet" className="tabular-nums">
                {until}
              </Text>
            </View>
            <View className="flex-1">
              <Text>{title}</Text>
              <Text variant="note" tone="quiet">
                {details}
              </Text>
              {!confirmed && (
                <Remark strong icon={Clock} tone="caution" label={t("event.notConfirmed")} />
              )}
            </View>
          </Touchable>
        </Fragment>
      ))}
    </>
  );
}

export function Checklist({ sheet: { deal, checklist }, whole }: PartProps): ReactNode {
  const today = useHotelToday();
  const count = checklist.length;
  const done = checklist.filter(({ status }) => status === "closed").length;
  return (
    <>
      <SectionTitle
        title={t("event.checklist")}
        note={count > 0 ? t("event.done", { done, count }) : null}
      />
      <View className="py-1">
        {count > 0 && <Bar share={done / count} fill="bg-good" />}
        {whole && count === 0 && (
          <Text tone="quiet">
            {t(deal.category && deal.event_date ? "event.noChecklist" : "event.noTasks")}
          </Text>
        )}
      </View>
      {checklist.map((task) => (
        <View key={task.id} className="-ml-2 flex-row items-center gap-1">
          <Tick task={task} />
          <Touchable
            onPress={() => openRecord("task", task.id)}
            className="min-h-11 flex-1 rounded-small py-1"
          >
            <Text tone={task.status === "closed" ? "quiet" : "ink"}>{task.title}</Text>
            <Text variant="note" tone="quiet">
              <Stress {...dueOf(task, today)} />
              {` · ${task.assignee_names.join(", ")}`}
            </Text>
          </Touchable>
          <SyncBadge id={task.id} />
        </View>
      ))}
      <Button
        icon={Plus}
        label={t("event.addTask")}
        onPress={() => router.navigate({ pathname: "/tasks/new", params: { deal: deal.id } })}
        className="mt-2 self-start"
      />
    </>
  );
}

export function Notes({ deal }: { deal: Deal }): ReactNode {
  return (
    <>
      <SectionTitle title={t("event.notes")} className="-mr-3 pt-3">
        <TextButton
          label={t("event.editNotes")}
          onPress={() => router.navigate(`/deals/notes/${deal.id}`)}
        />
      </SectionTitle>
      {noteNames.map((name) => (
        <View key={name} className="border-b border-rule py-2.5">
          <Text variant="note" tone="quiet">
            {fieldLabel("deal", name)}
          </Text>
          <Text selectable tone={deal[name] ? "ink" : "quiet"}>
            {deal[name] ?? t("event.noNote")}
          </Text>
        </View>
      ))}
    </>
  );
}

export function Contacts({ sheet: { deal, contacts } }: { sheet: EventSheet }): ReactNode {
  return (
    <>
      <SectionTitle title={t("event.contact")} />
      {contacts.map((contact) => (
        <Row
          key={contact.id}
          start={<Avatar name={contact.full_name} />}
          title={contact.full_name}
          note={reachOf(contact)}
          wraps
          control={
            <CallButton
              name={contact.full_name}
              phone={contact.phone}
              parent={{ entity: "deal", id: deal.id }}
            />
          }
          onPress={() => openRecord(contact.entity, contact.id)}
        />
      ))}
      <LinkFact
        label={t("account.one")}
        entity="account"
        id={deal.account_id}
        name={deal.account_name}
      />
      <LinkFact label={t("deal.one")} entity="deal" id={deal.id} name={deal.name} />
      <Fact label={t("event.salesperson")}>
        <ColleagueName id={deal.owner_id} name={deal.owner_name} />
      </Fact>
    </>
  );
}
