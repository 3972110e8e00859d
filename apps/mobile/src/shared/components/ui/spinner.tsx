import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { t } from "@/shared/lib/i18n/i18n";
import { usePalette } from "@/shared/lib/theme/theme";

import type { Tone } from "./text";

export function Spinner({ tone = "quiet" }: { tone?: Tone }): ReactNode {
  return <ActivityIndicator aria-label={t("common.loading")} color={usePalette()[tone]} />;
}
