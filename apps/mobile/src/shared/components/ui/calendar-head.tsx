import { clsx } from "clsx";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";

import { t } from "@/shared/lib/i18n/i18n";

import { type Action, IconButton } from "./button";
import { Box } from "./elements";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

export type CalendarPage = "Month" | "Year";

type CalendarHeadProps = Omit<Action, "icon"> & {
  page: CalendarPage;
  onTurn(pages: number): void;
  className: string;
  children: ReactNode;
};

/** A calendar's title, which is a button, and the arrows that turn its page. */
export function CalendarHead({
  label,
  onPress,
  page,
  onTurn,
  className,
  children,
}: CalendarHeadProps): ReactNode {
  return (
    <Box className={clsx("-mr-3 flex-row items-center", className)}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        className="min-h-11 flex-1 flex-row items-center gap-1 rounded-small"
      >
        {children}
        <Icon glyph={ChevronDown} size={16} tone="quiet" />
      </Touchable>
      <IconButton
        icon={ChevronLeft}
        label={t(`dates.previous${page}`)}
        onPress={() => onTurn(-1)}
      />
      <IconButton icon={ChevronRight} label={t(`dates.next${page}`)} onPress={() => onTurn(1)} />
    </Box>
  );
}
