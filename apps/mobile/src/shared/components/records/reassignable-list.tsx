import { differences, type RecordKind, type TrackedRecord } from "@placecard/domain";
import UserRoundPen from "lucide-react-native/icons/user-round-pen";
import { createContext, type ReactNode, use, useState } from "react";

import { haptics } from "@/shared/lib/device/haptics";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity, useWorkspace } from "@/shared/lib/session/use-session";
import type { Writes } from "@/shared/lib/sync/writes";

import { TextButton } from "../ui/button";
import { CheckBox } from "../ui/check-box";
import { Box } from "../ui/elements";
import { Row } from "../ui/row";
import { useSheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { showFailure, showSuccess } from "../ui/toasts";
import { AssigneeSheet } from "./assignee-sheet";
import { ListScreen, type ListScreenProps, type RowProps } from "./list-screen";

/** How one kind of record changes hands. */
export type Handover<R extends TrackedRecord> = {
  kind: RecordKind<R>;
  /** Who has it now. */
  holders(record: R): string;
  valuesFor(colleagueId: string, record: R): Partial<R>;
  /** What will happen, where that is not plain. */
  note?: string;
};

type Selecting = { handover: Handover<TrackedRecord>; ids: Set<string>; toggle(id: string): void };
const SelectingContext = createContext<Selecting | null>(null);

function SelectableRow({ record, last }: RowProps<TrackedRecord>): ReactNode {
  const selecting = use(SelectingContext);
  if (!selecting) return null;
  const checked = selecting.ids.has(record.id);
  return (
    <Row
      role="checkbox"
      checked={checked}
      start={<CheckBox checked={checked} />}
      title={selecting.handover.kind.title(record)}
      note={selecting.handover.holders(record)}
      last={last}
      onPress={() => selecting.toggle(record.id)}
    />
  );
}

/** Each is an edit of its own, so a colleague's change to one record holds back no other. */
async function reassign<R extends TrackedRecord>(
  writes: Writes,
  handover: Handover<R>,
  records: R[],
  colleagueId: string,
): Promise<void> {
  const { kind } = handover;
  const undos = await Promise.all(
    records.map(async (record) => {
      const edited = await writes.edit(kind, record, handover.valuesFor(colleagueId, record));
      return () => writes.edit(kind, edited, differences(edited, record));
    }),
  );
  showSuccess(t("reassign.done", { count: records.length }), {
    label: t("common.undo"),
    onPress: () => void Promise.all(undos.map((undo) => undo())).catch(showFailure),
  });
}

/** A list in which a manager can select records and give them to one colleague. */
export function ReassignableList<R extends TrackedRecord>({
  handover,
  children,
  ...screen
}: ListScreenProps<R> & { handover: Handover<R> }): ReactNode {
  const { writes } = useWorkspace();
  const manages = useIdentity().profile.role === "manager";
  const sheet = useSheet();
  const [ids, setIds] = useState<Set<string> | null>(null);

  const { items, hasMore } = screen.list;
  // A record that a search or a filter has since hidden is never reassigned unseen.
  const chosen = ids ? items.filter(({ id }) => ids.has(id)) : [];
  const count = chosen.length;

  function toggle(id: string): void {
    haptics.selection();
    const next = new Set(ids);
    if (!next.delete(id)) next.add(id);
    setIds(next);
  }

  const whileSelecting = ids && {
    row: SelectableRow,
    create: undefined,
    floating:
      count > 0
        ? { label: t("reassign.some", { count }), icon: UserRoundPen, onPress: sheet.show }
        : undefined,
  };

  return (
    <SelectingContext value={ids && { handover, ids, toggle }}>
      <ListScreen<R>
        {...screen}
        {...whileSelecting}
        start={
          manages &&
          (ids !== null || items.length > 0) && (
            <TextButton
              label={t(ids ? "common.cancel" : "reassign.select")}
              onPress={() => setIds(ids ? null : new Set())}
            />
          )
        }
      >
        {children}
        {ids && (
          <Box className="-mb-2 -mr-3 flex-row flex-wrap items-center justify-between">
            <Text variant="label" tone="quiet" aria-live="polite">
              {t("reassign.selected", { count })}
            </Text>
            {count < items.length ? (
              <TextButton
                label={
                  hasMore
                    ? t("reassign.selectFirst", { count: items.length })
                    : t("reassign.selectAll")
                }
                onPress={() => setIds(new Set(items.map(({ id }) => id)))}
              />
            ) : (
              <TextButton label={t("reassign.selectNone")} onPress={() => setIds(new Set())} />
            )}
          </Box>
        )}
      </ListScreen>
      {manages && (
        <AssigneeSheet
          {...sheet}
          title={t("reassign.to")}
          note={handover.note}
          entity={handover.kind.entity}
          chosen={[]}
          kept={[]}
          onChoose={(id) => {
            setIds(null);
            if (count > 0) reassign(writes, handover, chosen, id).catch(showFailure);
          }}
        />
      )}
    </SelectingContext>
  );
}
