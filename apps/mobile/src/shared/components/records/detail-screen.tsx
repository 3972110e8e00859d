import type { RecordKind, TrackedRecord } from "@placecard/domain";
import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";

import { useRecord } from "@/shared/lib/data/use-record";
import { t } from "@/shared/lib/i18n/i18n";
import { openRecordForm } from "@/shared/lib/navigation/record-routes";

import { Footer } from "../shell/footer";
import { useRefresher } from "../shell/refresh";
import { Page, Screen } from "../shell/screen";
import { Timeline } from "../timeline/timeline";
import { Badge } from "../ui/badge";
import { BelowTheFold } from "../ui/below-the-fold";
import { TextButton } from "../ui/button";
import { Box } from "../ui/elements";
import { Heading } from "../ui/section-title";
import { ArchiveButton } from "./archive-button";
import { FallbackScreen } from "./read-fallback";
import { RefusalStrip } from "./refusal-strip";
import { SyncBadge } from "./sync-badge";

type DetailScreenProps<R extends TrackedRecord> = {
  kind: RecordKind<R>;
  id: string;
  title: string;
  /** Buttons pinned at the foot. */
  footer?(record: R): ReactNode;
  /** The content has the timeline in a place of its own, rather than under it. */
  placesTimeline?: boolean;
  children(record: R): ReactNode;
};

/** The frame of every record's detail: loading it, Edit, a refused write, its timeline, and Archive. */
export function DetailScreen<R extends TrackedRecord>({
  kind,
  id,
  title,
  footer,
  placesTimeline,
  children,
}: DetailScreenProps<R>): ReactNode {
  const { record, ...state } = useRecord(kind, id);
  const refresher = useRefresher();
  if (!record) return <FallbackScreen title={title} state={state} />;

  return (
    <Screen
      title={title}
      actions={
        <TextButton label={t("common.edit")} onPress={() => openRecordForm(kind.entity, id)} />
      }
    >
      <RefusalStrip id={id} />
      <Page refreshControl={refresher.control}>
        {children(record)}
        {!placesTimeline && <Timeline kind={kind} id={id} />}
        <Box className="items-center pt-8">
          <BelowTheFold>
            <ArchiveButton kind={kind} record={record} />
          </BelowTheFold>
        </Box>
      </Page>
      {footer && <Footer>{footer(record)}</Footer>}
    </Screen>
  );
}

type DetailHeadingProps = {
  record: TrackedRecord;
  name: string;
  note?: string | null;
  start?: ReactNode;
  children?: ReactNode;
};

/** A record's name at the top of its detail. `children` are its badges. */
export function DetailHeading({
  record,
  name,
  note,
  start,
  children,
}: DetailHeadingProps): ReactNode {
  return (
    <Box className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 py-4">
      <Box className="max-w-full flex-row items-center gap-3">
        {start}
        <Box className="shrink">
          <Heading large title={name} note={note} />
        </Box>
      </Box>
      <Box className="max-w-full flex-row flex-wrap gap-1">
        {children}
        {record.archived && <Badge icon={Archive} label={t("record.archived")} />}
        <SyncBadge id={record.id} />
      </Box>
    </Box>
  );
}
