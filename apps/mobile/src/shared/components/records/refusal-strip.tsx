import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/shared/lib/i18n/i18n";
import { refusalReason } from "@/shared/lib/i18n/record-words";
import { useUnsentWrite } from "@/shared/lib/sync/use-outbox";

import { Remark } from "../ui/badge";
import { TextButton } from "../ui/button";
import { useSheet } from "../ui/sheet";
import { RefusalSheet } from "./refusal-sheet";

/** Says above a record that the server refused a change to it, and leads to what can be done. */
export function RefusalStrip({ id }: { id: string }): ReactNode {
  const entry = useUnsentWrite(id);
  const sheet = useSheet();
  if (!entry?.refusal) return null;
  return (
    <View className="flex-row items-center justify-between bg-bad-fill pl-5 pr-2">
      <Remark icon={CircleAlert} tone="bad" strong label={refusalReason(entry)} />
      <TextButton label={t("sync.review")} onPress={sheet.show} />
      <RefusalSheet {...sheet} entry={entry} />
    </View>
  );
}
