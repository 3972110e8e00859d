import type { ReactNode } from "react";

import { Calendar } from "./calendar";
import { Sheet, type SheetState } from "./sheet";

type CalendarSheetProps = SheetState & {
  title: string;
  value: Date | null;
  onChange(day: Date): void;
  children?: ReactNode;
};

export function CalendarSheet({
  value,
  onChange,
  children,
  ...sheet
}: CalendarSheetProps): ReactNode {
  function choose(day: Date): void {
    onChange(day);
    sheet.onClose();
  }

  return (
    <Sheet {...sheet}>
      <Calendar value={value} onChoose={choose} />
      {children}
    </Sheet>
  );
}
