import { type FieldProblems, Refusal } from "@placecard/domain";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { View } from "react-native";
import { type StoreApi, useStore } from "zustand";

import { Button } from "@/shared/components/ui/button";
import { ErrorText } from "@/shared/components/ui/field";
import { Sheet } from "@/shared/components/ui/sheet";
import { showSuccess } from "@/shared/components/ui/toasts";
import { haptics } from "@/shared/lib/device/haptics";
import { momentText } from "@/shared/lib/format/dates";
import { dotted } from "@/shared/lib/format/text";
import { useToday } from "@/shared/lib/format/use-today";
import { failureText } from "@/shared/lib/i18n/failure-text";
import { t } from "@/shared/lib/i18n/i18n";
import { useWorkspace } from "@/shared/lib/session/use-session";

import { type Debrief, saveDebrief } from "../lib/debrief";
import { useCheckIn } from "../lib/use-check-in";
import { CheckInToggle } from "./check-in-toggle";
import { DebriefFields } from "./debrief-fields";

export type KeptDebrief = {
  /** Each change goes to storage, until `drop`. */
  store: StoreApi<Debrief>;
  /** It comes from before the app was last started. */
  restored: boolean;
  drop(): void;
};

export function DebriefSheet({
  store,
  restored,
  drop,
  onGone,
}: KeptDebrief & { onGone(): void }): ReactNode {
  const workspace = useWorkspace();
  const today = useToday();
  const debrief = useStore(store);
  const { way, name, startedAt } = debrief;
  const [open, setOpen] = useState(true);
  const [discarding, setDiscarding] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  const problems: FieldProblems | undefined =
    failure instanceof Refusal ? failure.details.fields : undefined;
  const progress = useRef<"asking" | "saving" | "over">("asking");

  function end(): void {
    progress.current = "over";
    drop();
    setOpen(false);
  }

  async function save(): Promise<void> {
    if (progress.current !== "asking") return;
    progress.current = "saving";
    try {
      const next = await saveDebrief(workspace, store.getState());
      const when = next && momentText(new Date(next.next_at), today);
      end();
      showSuccess(
        dotted(
          t(`follow_up.debrief.saved.${way}`),
          when && t("follow_up.debrief.nextAt", { when }),
        ),
      );
    } catch (error) {
      progress.current = "asking";
      haptics.refusal();
      setFailure(error);
    }
  }

  function change(values: Partial<Debrief>): void {
    store.setState(values);
    setFailure(null);
  }

  /** A swipe has closed the sheet before anything can be asked, so it comes back with the question. */
  function afterClosing(): void {
    if (progress.current === "over") return onGone();
    if (open) return;
    setDiscarding(!discarding);
    setOpen(true);
  }

  const checkIn = useCheckIn({ record: (values) => store.setState({ checkIn: values }), save });
  // After a restart the user may be somewhere else, so it is for them to check in.
  const arrive = useEffectEvent(() => way === "visit" && !restored && checkIn.start());
  useEffect(() => void arrive(), []);

  const atStake = debrief.note.trim() ? "note" : debrief.checkIn.checkin_at && "checkIn";

  return (
    <Sheet
      open={open}
      onClose={() => (atStake ? setOpen(false) : end())}
      onHidden={afterClosing}
      title={t(
        discarding && atStake
          ? `follow_up.debrief.discardTitle.${atStake}`
          : "follow_up.debrief.title",
      )}
      note={dotted(
        t(`follow_up.debrief.ways.${way}`, { name }),
        momentText(new Date(startedAt), today),
      )}
    >
      {discarding ? (
        <View className="gap-2">
          <Button look="main" label={t("form.keepEditing")} onPress={() => setDiscarding(false)} />
          <Button look="danger" label={t("common.discard")} onPress={end} />
        </View>
      ) : (
        <>
          {way === "visit" && (
            <View className="border-b border-rule">
              <CheckInToggle checkIn={checkIn} visit={debrief.checkIn} />
            </View>
          )}
          <DebriefFields debrief={debrief} problems={problems} onChange={change} />
          {failure !== null && !problems && <ErrorText message={failureText(failure)} />}
          <Button
            look="main"
            label={t("common.save")}
            busy={checkIn.saveWaits}
            onPress={checkIn.save}
          />
        </>
      )}
    </Sheet>
  );
}
