import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";

import { Box } from "@/shared/components/ui/elements";
import { Icon } from "@/shared/components/ui/icon";
import { Text } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { t } from "@/shared/lib/i18n/i18n";

import { leadSteps } from "../lib/lead-sections";

const looks = {
  behind: { bar: "bg-good", tone: "good" },
  current: { bar: "bg-accent", tone: "accent" },
  ahead: { bar: "bg-rule", tone: "quiet" },
} as const;

export function StepBar({
  step,
  onChoose,
}: {
  step: number;
  onChoose(step: number): void;
}): ReactNode {
  return (
    <Box role="tablist" aria-label={t("form.steps")} className="-my-2 flex-row gap-1">
      {leadSteps.map(({ name }, index) => {
        const { bar, tone } = looks[index < step ? "behind" : index === step ? "current" : "ahead"];
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={index === step}
            onPress={() => onChoose(index)}
            className="min-h-11 grow justify-center gap-2 rounded-small"
          >
            <Box className={clsx("h-1 rounded-full", bar)} />
            <Box className="flex-row items-center justify-center gap-0.5">
              {index < step && <Icon glyph={Check} size={12} tone={tone} />}
              <Text variant="tag" tone={tone} maxFontSizeMultiplier={1.1}>
                {t(`lead.sections.${name}`)}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
