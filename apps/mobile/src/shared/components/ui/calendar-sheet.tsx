import type { ReactNode } from "react";

import type { CalendarProps } from "./late/calendar";
import { useLateParts } from "./late/use-late-parts";
import { Sheet, type SheetState } from "./sheet";
import { Spinner } from "./spinner";

type CalendarSheetProps = SheetState & {
  title: string;
  value: Date | null;
  onChange(day: Date): void;
  children?: ReactNode;
};

function LateCalendar(props: CalendarProps): ReactNode {
  const parts = useLateParts();
  return parts ? <parts.Calendar {...props} /> : <Spinner />;
}

export function CalendarSheet({
  value,
  onChange,
  children,
  ...sheet
}: CalendarSheetProps): ReactNode {
  function choose(day: Date | null): void {
    if (day) onChange(day);
    sheet.onClose();
  }

  return (
    <Sheet {...sheet}>
      <LateCalendar value={value} onChoose={choose} />
      {children}
    </Sheet>
  );
}
