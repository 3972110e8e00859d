import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";

import { usePalette } from "@/shared/lib/theme/theme";

import type { Tone } from "./text";

export type Glyph = LucideIcon;

type IconProps = { glyph: Glyph; size?: number; tone?: Tone };

const unshrinking = { flexShrink: 0 };

export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  tone = "ink",
}: IconProps): ReactNode {
  return <Drawing aria-hidden size={size} color={usePalette()[tone]} style={unshrinking} />;
});
