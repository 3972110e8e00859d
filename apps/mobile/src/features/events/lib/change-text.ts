import { type ChangeLine, type EventChange, type Span, spanOf } from "@placecard/domain";

import type { HotelClock } from "@/shared/lib/format/use-hotel-clock";
import { t } from "@/shared/lib/i18n/i18n";
import { choiceLabel } from "@/shared/lib/i18n/record-words";

import { changedWords } from "./changed-words";

function readSpan(interval: string): Span {
  const [starts_at = "", ends_at = ""] = interval.split("/");
  return spanOf({ starts_at, ends_at });
}

/** The two sides of each arrow. A side that is blank is empty. */
function arrowsOf({ what, before, after }: ChangeLine, clock: HotelClock): string[][] {
  const sides: [string, string] = [before ?? "", after ?? ""];
  switch (what) {
    case "event_date":
      return [sides.map((day) => day && clock.dateText(day))];
    case "time":
      return [sides.map((interval) => clock.spanText(readSpan(interval)))];
    case "layout":
    case "status":
      return [sides.map((value) => value && choiceLabel("booking", what, value))];
    case "kitchen_notes":
    case "setup_notes":
    case "billing_notes":
      return changedWords(...sides).map((passage) => passage.map((words) => words && `“${words}”`));
    default:
      return [sides];
  }
}

function textsOf(line: ChangeLine, clock: HotelClock): string[] {
  const { what, part, before, after } = line;
  if (what === "stage")
    return [t(`event_change.stage.${after === "won" || after === "lost" ? after : "open"}`)];
  if (what === "booking") {
    const times = clock.spanText(readSpan(after ?? before ?? ""));
    return [t(after ? "event_change.added" : "event_change.cancelled", { part, times })];
  }
  const label = t(`event_change.what.${what}`);
  const arrows = arrowsOf(line, clock);
  if (arrows.length === 0) return [t("event_change.respaced", { what: label })];
  return arrows.map((sides) => {
    const [was, is] = sides.map((side) => side || t("event_change.none"));
    const text = t("event_change.line", { what: label, before: was, after: is });
    return part ? t("event_change.ofPart", { part, line: text }) : text;
  });
}

/** A line for each thing that changed, such as "Guests 300 → 380". */
export function changeTexts({ lines }: EventChange, clock: HotelClock): string[] {
  return lines.flatMap((line) => textsOf(line, clock));
}
