import { attachmentLimits, type Task } from "@placecard/domain";
import { openSettings } from "expo-linking";
import Camera from "lucide-react-native/icons/camera";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import Paperclip from "lucide-react-native/icons/paperclip";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconWell } from "@/shared/components/ui/avatar";
import { Button } from "@/shared/components/ui/button";
import { Row } from "@/shared/components/ui/row";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Sheet } from "@/shared/components/ui/sheet";
import { t } from "@/shared/lib/i18n/i18n";

import { useAttachedTo } from "../lib/attached";
import { sources } from "../lib/pick-files";
import { useAttaching } from "../lib/use-attaching";
import { AttachmentTile } from "./attachment-tile";

const sourceIcons = { camera: Camera, gallery: Images, files: FolderOpen };

export function TaskAttachments({ task }: { task: Task }): ReactNode {
  const attached = useAttachedTo(task.id);
  const most = attachmentLimits.perTask;
  const { sourceSheet, deniedSheet, preparing, choose } = useAttaching(
    task.id,
    most - attached.length,
  );

  return (
    <>
      <SectionTitle
        title={t("attachment.many")}
        note={t("attachment.countOf", { count: attached.length, most })}
        className="py-3"
      >
        <Button
          icon={Paperclip}
          label={t("attachment.attach")}
          busy={preparing}
          disabled={attached.length >= most}
          onPress={sourceSheet.show}
        />
      </SectionTitle>
      <View className="flex-row flex-wrap gap-2">
        {attached.map((attachment) => (
          <AttachmentTile key={attachment.id} attachment={attachment} />
        ))}
      </View>

      <Sheet {...sourceSheet} title={t("attachment.attach")}>
        <View>
          {sources.map((source) => (
            <Row
              key={source}
              start={<IconWell icon={sourceIcons[source]} />}
              title={t(`attachment.sources.${source}`)}
              note={t(`attachment.sourceNotes.${source}`)}
              wraps
              last={source === "files"}
              onPress={() => choose(source)}
            />
          ))}
        </View>
      </Sheet>
      <Sheet {...deniedSheet} title={t("attachment.deniedTitle")} note={t("attachment.deniedNote")}>
        <Button
          look="main"
          label={t("attachment.openSettings")}
          onPress={() => void openSettings().finally(deniedSheet.onClose)}
        />
      </Sheet>
    </>
  );
}
