import {
  type Booking,
  type BookingFields,
  bookings,
  type Caller,
  checkWrite,
  type Diary,
  editRecord,
  inTurn,
  obstacleTo,
  optionsAhead,
  optionsPassed,
  rankOf,
  rivalsOf,
  standingOf,
  takenBy,
} from "@placecard/domain";
import { clsx } from "clsx";
import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import type { RecordForm } from "@/shared/components/form/use-record-form";
import { Remark, statusFills, type StatusTone } from "@/shared/components/ui/badge";
import { failureText } from "@/shared/lib/i18n/failure-text";
import { t } from "@/shared/lib/i18n/i18n";
import { useOffline, useWorkspace } from "@/shared/lib/session/use-session";

import { namesOf, rankText } from "../lib/booking-looks";
import { useDiaryAround } from "../lib/use-diary";
import { DiaryAge } from "./diary-age";

/** Stands for a deal that is not chosen yet, to which every booking is another deal's. */
const NO_ID = "00000000-0000-0000-0000-000000000000";

function verdictOn(
  booking: Booking,
  previous: Booking | null,
  diary: Diary,
  caller: Caller,
): [StatusTone, string] {
  if (booking.status === "confirmed") {
    const obstacle = obstacleTo(booking, previous, diary, caller);
    if (obstacle) return ["bad", failureText(obstacle)];
    const names = namesOf(optionsPassed(booking, previous, diary));
    if (names) return ["caution", t("booking.passes", { names })];
  } else {
    const name = takenBy(booking, diary)?.deal_name;
    if (name) return ["caution", t("failure.takenBy", { name })];
    const names = namesOf(optionsAhead(booking, diary));
    if (names)
      return ["caution", t("booking.behind", { rank: rankText(rankOf(booking, diary)), names })];
  }
  const space = diary.spaces.find(({ id }) => id === booking.space_id)?.name ?? booking.space_name;
  if (standingOf(booking) === "confirmed") return ["good", t("booking.isHeld", { space })];
  const names = namesOf(rivalsOf(booking, diary));
  return ["good", names ? t("booking.ahead", { names }) : t("booking.isFree", { space })];
}

/** What the diary says to the booking as it stands in the form. The server has the last word. */
export function PlaceVerdict({ form }: { form: RecordForm<BookingFields> }): ReactNode {
  const { writes } = useWorkspace();
  const offline = useOffline();
  const [deal_id, space_id, starts_at, ends_at, status] = useWatch({
    control: form.control,
    name: ["deal_id", "space_id", "starts_at", "ends_at", "status"],
  });
  const values = { deal_id: deal_id ?? NO_ID, space_id, starts_at, ends_at, status };
  // A form's type names its fields, and not its kind of record.
  const previous = form.seen as Booking | null;
  const context = writes.context();
  const complete =
    status !== "released" &&
    Object.keys(checkWrite(bookings, previous, values, context).problems).length === 0;
  const read = useDiaryAround(complete ? [values] : []);
  if (!complete) return null;
  if (!read.diary) return <DiaryAge read={read} />;

  const draft = previous
    ? editRecord(bookings, previous, values, context)
    : writes.compose(bookings, { ...values, id: NO_ID }, context);
  const booking = inTurn(draft, previous, read.diary, context.savedAt);
  const [tone, label] = verdictOn(booking, previous, read.diary, context);
  return (
    <View
      role="status"
      aria-live="polite"
      className={clsx("gap-1 rounded-well p-3", statusFills[tone])}
    >
      <Remark
        strong
        icon={tone === "good" ? CircleCheck : TriangleAlert}
        tone={tone}
        label={label}
      />
      {offline && <DiaryAge read={read} />}
    </View>
  );
}
