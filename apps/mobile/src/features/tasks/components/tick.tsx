import type { Task } from "@placecard/domain";
import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";

import { Box } from "@/shared/components/ui/elements";
import { Icon } from "@/shared/components/ui/icon";
import { Touchable } from "@/shared/components/ui/touchable";
import { t } from "@/shared/lib/i18n/i18n";

import { useTaskStatus } from "../lib/use-task-status";

export function Tick({ task }: { task: Task }): ReactNode {
  const { closed, toggle } = useTaskStatus(task);
  return (
    <Touchable
      role="checkbox"
      aria-checked={closed}
      aria-label={t("task.tick", { name: task.title })}
      onPress={toggle}
      className="h-11 w-11 items-center justify-center rounded-full"
    >
      <Box
        className={clsx(
          "h-7 w-7 items-center justify-center rounded-full border",
          closed ? "border-good bg-good" : "border-field-edge bg-page",
        )}
      >
        {closed && <Icon glyph={Check} size={16} tone="page" />}
      </Box>
    </Touchable>
  );
}
