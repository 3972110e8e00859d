import { type Attachment, attachments, profiles } from "@placecard/domain";
import { router, useLocalSearchParams } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ExternalLink from "lucide-react-native/icons/external-link";
import FileText from "lucide-react-native/icons/file-text";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { FallbackScreen, ReadFallback } from "@/shared/components/records/read-fallback";
import { RefusalStrip } from "@/shared/components/records/refusal-strip";
import { useQuickEdit } from "@/shared/components/records/use-quick-edit";
import { Footer } from "@/shared/components/shell/footer";
import { Screen } from "@/shared/components/shell/screen";
import { Button, IconButton } from "@/shared/components/ui/button";
import { useLateParts } from "@/shared/components/ui/late/use-late-parts";
import { Notice } from "@/shared/components/ui/notice";
import { Spinner } from "@/shared/components/ui/spinner";
import { Text } from "@/shared/components/ui/text";
import { showFailure } from "@/shared/components/ui/toasts";
import { localUriOf, useFile } from "@/shared/lib/data/use-file";
import { useRecord, useSavedRecord } from "@/shared/lib/data/use-record";
import { momentText } from "@/shared/lib/format/dates";
import { sizeText } from "@/shared/lib/format/numbers";
import { dotted } from "@/shared/lib/format/text";
import { useToday } from "@/shared/lib/format/use-today";
import { t } from "@/shared/lib/i18n/i18n";
import { goBack } from "@/shared/lib/navigation/go-back";
import { useIdentity, useWorkspace } from "@/shared/lib/session/use-session";
import { useUnsentWrite } from "@/shared/lib/sync/use-outbox";

import { AttachedPicture } from "../components/attached-picture";
import { contentOf, thumbnailOf, useAttachedTo } from "../lib/attached";

type Props = { attachment: Attachment };

function Preview({ attachment, retry }: Props & { retry(): void }): ReactNode {
  const thumbnail = useFile(thumbnailOf(attachment));
  const full = useFile(attachment.has_thumbnail ? contentOf(attachment) : null);
  const uri = full.uri ?? thumbnail.uri;
  const parts = useLateParts();
  if (!attachment.has_thumbnail) return <Notice icon={FileText} message={attachment.file_name} />;
  if (!uri || !parts)
    return full.failed ? (
      <ReadFallback state={{ loading: false, error: null, retry }} />
    ) : (
      <Spinner />
    );
  return (
    <parts.Zoomable>
      <AttachedPicture whole attachment={attachment} uri={uri} label={attachment.file_name} />
    </parts.Zoomable>
  );
}

function Caption({ attachment }: Props): ReactNode {
  const uploader = useSavedRecord(profiles, attachment.uploaded_by);
  const all = useAttachedTo(attachment.task_id);
  const index = all.findIndex(({ id }) => id === attachment.id);
  const step = (by: number) => (): void =>
    router.setParams({ id: all.at((index + by) % all.length)?.id });
  return (
    <View className="min-h-11 w-full max-w-form flex-row items-center self-center px-2">
      {all.length > 1 && (
        <IconButton icon={ChevronLeft} label={t("attachment.previous")} onPress={step(-1)} />
      )}
      <Text variant="note" tone="quiet" className="flex-1 text-center">
        {dotted(
          uploader?.full_name,
          momentText(new Date(attachment.created_at), useToday()),
          sizeText(attachment.size_bytes),
        )}
      </Text>
      {all.length > 1 && (
        <IconButton icon={ChevronRight} label={t("attachment.next")} onPress={step(1)} />
      )}
    </View>
  );
}

function Actions({ attachment }: Props): ReactNode {
  const workspace = useWorkspace();
  const identity = useIdentity();
  const mayRemove = attachments.mayEdit?.(attachment, identity);
  const unsent = useUnsentWrite(attachment.id);
  const quickEdit = useQuickEdit(attachments);
  const [opening, setOpening] = useState(false);

  async function open(): Promise<void> {
    const file = contentOf(attachment);
    setOpening(true);
    await localUriOf(workspace, file)
      .then((uri) => workspace.device.cabinet.open(uri, file))
      .catch(showFailure);
    setOpening(false);
  }

  async function remove(): Promise<void> {
    // The server never took this one, so there is nothing to archive.
    if (unsent?.fileType && unsent.refusal)
      return workspace.outbox.remove([unsent.key]).then(goBack, showFailure);
    if (
      await quickEdit(
        attachment,
        { archived: true },
        t("attachment.removed", { name: attachment.file_name }),
      )
    )
      goBack();
  }

  return (
    <Footer>
      {mayRemove && (
        <Button tall look="danger" label={t("attachment.remove")} onPress={() => void remove()} />
      )}
      <Button
        look="main"
        icon={ExternalLink}
        label={t("attachment.open")}
        busy={opening}
        onPress={() => void open()}
        className="flex-1"
      />
    </Footer>
  );
}

export function AttachmentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record, ...state } = useRecord(attachments, id);
  const [tries, setTries] = useState(0);
  if (!record) return <FallbackScreen title={t("attachment.one")} state={state} />;
  return (
    <Screen title={record.file_name}>
      <RefusalStrip id={id} />
      <View className="flex-1 justify-center overflow-hidden">
        <Preview key={`${id} ${tries}`} attachment={record} retry={() => setTries(tries + 1)} />
      </View>
      <Caption attachment={record} />
      <Actions attachment={record} />
    </Screen>
  );
}
