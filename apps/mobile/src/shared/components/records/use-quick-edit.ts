import {
  differences,
  mayAssign,
  newAssignees,
  profiles,
  type RecordKind,
  type TrackedRecord,
} from "@placecard/domain";

import { t } from "@/shared/lib/i18n/i18n";
import { useWorkspace } from "@/shared/lib/session/use-session";

import { showFailure, showSuccess } from "../ui/toasts";

/** Gives the edited record, or nothing when the edit failed and the user has been told. */
type QuickEdit<R> = (record: R, values: Partial<R>, message: string) => Promise<R | undefined>;

/** An edit made with one tap, outside any form. Its toast offers Undo. */
export function useQuickEdit<R extends TrackedRecord>(kind: RecordKind<R>): QuickEdit<R> {
  const { writes, records, identity } = useWorkspace();

  /** Staff may take a colleague's record, but not hand it back. */
  function mayUndo(record: R, edited: R): boolean {
    const caller = identity.getState();
    return newAssignees(kind, edited, record, caller).every((id) => {
      const colleague = records.lookup(profiles, id);
      return colleague && mayAssign(caller, kind.entity, colleague);
    });
  }

  return async (record, values, message) => {
    try {
      const edited = await writes.edit(kind, record, values);
      const undo = (): void =>
        void writes.edit(kind, edited, differences(edited, record)).catch(showFailure);
      showSuccess(
        message,
        mayUndo(record, edited) ? { label: t("common.undo"), onPress: undo } : undefined,
      );
      return edited;
    } catch (error) {
      showFailure(error);
      return undefined;
    }
  };
}
