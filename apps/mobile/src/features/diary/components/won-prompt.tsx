import { type Booking, bookings, obstacleTo, optionsAhead, spanOf } from "@placecard/domain";
import DoorOpen from "lucide-react-native/icons/door-open";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { IconWell } from "@/shared/components/ui/avatar";
import { Remark } from "@/shared/components/ui/badge";
import { Button } from "@/shared/components/ui/button";
import { ChoiceRow } from "@/shared/components/ui/choice-row";
import { ErrorText } from "@/shared/components/ui/field";
import { Sheet } from "@/shared/components/ui/sheet";
import { showFailure } from "@/shared/components/ui/toasts";
import { Toggle } from "@/shared/components/ui/toggle";
import { dotted } from "@/shared/lib/format/text";
import { useHotelClock } from "@/shared/lib/format/use-hotel-clock";
import { failureText } from "@/shared/lib/i18n/failure-text";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity, useWorkspace } from "@/shared/lib/session/use-session";
import type { OutboxEntry } from "@/shared/lib/sync/entry";

import { namesOf } from "../lib/booking-looks";
import { useBookingsOf, useQueueOf } from "../lib/use-diary";
import { DiaryAge } from "./diary-age";

function wins({ subject, effects: [own] }: OutboxEntry): boolean {
  return subject.entity === "deal" && Boolean(own?.before) && own?.patch.stage === "won";
}

function OptionsSheet({
  deal,
  onDone,
}: {
  deal: OutboxEntry["subject"];
  onDone(): void;
}): ReactNode {
  const { writes } = useWorkspace();
  const identity = useIdentity();
  const { spanText } = useHotelClock();
  const { items, loading } = useBookingsOf(deal.id);
  const [answered, setAnswered] = useState<Booking[] | null>(null);
  // The rows stay as they were while the sheet leaves.
  const options = answered ?? items.filter(({ status }) => status === "option");
  const queue = useQueueOf(options);
  const { diary } = queue;
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [releasing, setReleasing] = useState(false);

  const nothingToAsk = !loading && options.length === 0;
  useEffect(() => void (nothingToAsk && onDone()), [nothingToAsk, onDone]);

  const rows = options.map((option) => {
    const obstacle = diary && obstacleTo(option, option, diary, identity);
    const ahead = diary ? namesOf(optionsAhead(option, diary)) : "";
    // A manager may pass an earlier option, but only by choosing to. Without the diary there may be one.
    const clear = diary !== undefined && !obstacle && !ahead;
    return { option, obstacle, ahead, chosen: ticks[option.id] ?? clear };
  });
  const count = rows.filter(({ chosen }) => chosen).length;
  const close = (): void => setAnswered(options);

  async function confirm(): Promise<void> {
    if (answered) return;
    close();
    for (const { option, chosen } of rows) {
      if (chosen || releasing)
        await writes.edit(bookings, option, { status: chosen ? "confirmed" : "released" });
    }
  }

  return (
    <Sheet
      open={!answered && options.length > 0}
      onClose={close}
      onHidden={onDone}
      title={t("booking.won.title")}
      note={deal.title}
    >
      <View>
        {rows.map(({ option, obstacle, ahead, chosen }, index) => (
          <View key={option.id}>
            <ChoiceRow
              multiple
              start={<IconWell icon={DoorOpen} />}
              title={dotted(option.space_name, option.name)}
              note={spanText(spanOf(option))}
              chosen={chosen}
              last={index === rows.length - 1 || Boolean(obstacle ?? ahead)}
              onPress={() => setTicks({ ...ticks, [option.id]: !chosen })}
            />
            {obstacle && <ErrorText message={failureText(obstacle)} />}
            {!obstacle && ahead !== "" && (
              <Remark
                strong
                icon={TriangleAlert}
                tone="caution"
                label={t("booking.passes", { names: ahead })}
              />
            )}
          </View>
        ))}
      </View>
      {!diary && <DiaryAge read={queue} />}
      {count < rows.length && (
        <Toggle label={t("booking.won.releaseOthers")} value={releasing} onChange={setReleasing} />
      )}
      <View className="gap-2">
        <Button
          look="main"
          label={t("booking.won.confirm", { count })}
          onPress={() => void confirm().catch(showFailure)}
        />
        <Button label={t("common.notNow")} onPress={close} />
      </View>
    </Sheet>
  );
}

/** Asks which options to confirm when the user wins a deal. It watches the outbox, so any screen may win one. */
export function WonPrompt(): ReactNode {
  const { outbox } = useWorkspace();
  const [won, setWon] = useState<OutboxEntry | null>(null);
  useEffect(
    () =>
      outbox.store.subscribe(({ entries }, earlier) => {
        const fresh = entries
          .filter(wins)
          .find((entry) => !earlier.entries.some(({ key }) => key === entry.key));
        if (fresh) setWon(fresh);
      }),
    [outbox],
  );
  return won && <OptionsSheet key={won.key} deal={won.subject} onDone={() => setWon(null)} />;
}
