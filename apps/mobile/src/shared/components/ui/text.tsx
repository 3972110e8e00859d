import type { typeScale } from "@placecard/brand";
import { clsx } from "clsx";
import type { ReactNode } from "react";

import type { WordsProps } from "./element-props";
import { Words } from "./elements";

const textVariants: Record<keyof typeof typeScale, string> = {
  figure: "text-figure font-800 tabular-nums",
  title: "text-title font-600",
  section: "text-section font-800",
  strong: "text-strong font-600",
  body: "text-body font-400",
  label: "text-label font-600",
  note: "text-note font-400",
  tag: "text-tag font-600",
};

const tones = {
  ink: "text-ink",
  quiet: "text-quiet",
  accent: "text-accent",
  "on-accent": "text-on-accent",
  page: "text-page",
  good: "text-good",
  caution: "text-caution",
  bad: "text-bad",
};

export type Tone = keyof typeof tones;

type TextProps = WordsProps & { variant?: keyof typeof textVariants; tone?: Tone };

export function Text({
  variant = "body",
  tone = "ink",
  className,
  ...props
}: TextProps): ReactNode {
  return <Words className={clsx(textVariants[variant], tones[tone], className)} {...props} />;
}

/** Words within a note that stand out when their tone is not the note's own. */
export function Stress({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <Text variant={tone === "quiet" ? "note" : "label"} tone={tone}>
      {label}
    </Text>
  );
}
