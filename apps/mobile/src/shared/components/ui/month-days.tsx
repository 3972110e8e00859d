import { format } from "date-fns/format";
import { setDay } from "date-fns/setDay";
import type { ReactNode } from "react";

import { firstWeekday } from "@/shared/lib/device/date-habits";

import { Box } from "./elements";
import { Text } from "./text";

/** The style of each day. */
export const SEVENTH = { width: "14.285%" } as const;

type MonthDaysProps = { first: Date; role: "group" | "radiogroup"; children: ReactNode };

/** Lays out a month's days, from its first, under the weekdays in the device's order. */
export function MonthDays({ first, role, children }: MonthDaysProps): ReactNode {
  return (
    <>
      <Box aria-hidden className="-mx-1 flex-row pb-1">
        {Array.from({ length: 7 }, (_, index) => (
          <Text
            key={index}
            variant="tag"
            tone="quiet"
            maxFontSizeMultiplier={1.5}
            style={SEVENTH}
            className="text-center"
          >
            {format(setDay(first, (firstWeekday + index) % 7), "EEE")}
          </Text>
        ))}
      </Box>
      <Box role={role} aria-label={format(first, "MMMM yyyy")} className="-mx-1 flex-row flex-wrap">
        {Array.from({ length: (first.getDay() - firstWeekday + 7) % 7 }, (_, index) => (
          <Box key={index} style={SEVENTH} />
        ))}
        {children}
      </Box>
    </>
  );
}
