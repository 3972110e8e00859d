import { type Attachment, extensionOf } from "@placecard/domain";
import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Bar } from "@/shared/components/ui/bar";
import { Icon } from "@/shared/components/ui/icon";
import { Text, type Tone } from "@/shared/components/ui/text";
import { Touchable } from "@/shared/components/ui/touchable";
import { useFile } from "@/shared/lib/data/use-file";
import { sizeText } from "@/shared/lib/format/numbers";
import { t } from "@/shared/lib/i18n/i18n";
import { useUnsentWrite, useUploadShare } from "@/shared/lib/sync/use-outbox";

import { thumbnailOf } from "../lib/attached";
import { openAttachment } from "../lib/open-attachment";
import { AttachedPicture } from "./attached-picture";

export function AttachmentTile({ attachment }: { attachment: Attachment }): ReactNode {
  const { id, file_name, mime_type, size_bytes } = attachment;
  const { uri } = useFile(thumbnailOf(attachment));
  const unsent = useUnsentWrite(id);
  const share = useUploadShare(unsent);

  function state(): [string, Tone] {
    if (!unsent) return [sizeText(size_bytes), "quiet"];
    if (unsent.refusal) return [t("sync.refused"), "bad"];
    return share === null
      ? [t("sync.pending"), "caution"]
      : [t("sync.uploading", { percent: Math.round(share * 100) }), "quiet"];
  }
  const [note, tone] = state();

  return (
    <Touchable onPress={() => openAttachment(id)} className="w-[81px] rounded-well">
      <View className="mb-1 h-[81px] items-center justify-center gap-1 overflow-hidden rounded-well border border-rule bg-well">
        <Icon glyph={mime_type.startsWith("image/") ? ImageIcon : FileText} />
        <Text aria-hidden variant="tag" allowFontScaling={false}>
          {extensionOf(file_name).toUpperCase()}
        </Text>
        {uri && <AttachedPicture attachment={attachment} uri={uri} />}
        {share !== null && (
          <View className="absolute inset-x-2 bottom-2">
            <Bar share={share} fill="bg-accent" />
          </View>
        )}
      </View>
      <Text variant="tag" numberOfLines={1}>
        {file_name}
      </Text>
      <Text variant="tag" tone={tone}>
        {note}
      </Text>
    </Touchable>
  );
}
