import {
  type BaseFields,
  checkWrite,
  differences,
  formatPhone,
  type RecordKind,
  type TrackedRecord,
  type Values,
  valueTypeOf,
} from "@placecard/domain";
import { useRef, useState } from "react";
import {
  type DefaultValues,
  type Path,
  type PathValue,
  useForm,
  type UseFormReturn,
} from "react-hook-form";

import { haptics } from "@/shared/lib/device/haptics";
import { resolverFor } from "@/shared/lib/forms/resolver";
import { type LeaveGuard, useLeaveGuard } from "@/shared/lib/forms/use-leave-guard";
import { t } from "@/shared/lib/i18n/i18n";
import { problemText } from "@/shared/lib/i18n/record-words";
import { goBack } from "@/shared/lib/navigation/go-back";
import { openRecord } from "@/shared/lib/navigation/record-routes";
import { useWorkspace } from "@/shared/lib/session/use-session";
import type { OutboxEntry } from "@/shared/lib/sync/entry";
import { redoable } from "@/shared/lib/sync/writes";

import type { Action } from "../ui/button";
import { showFailure, showSuccess } from "../ui/toasts";

/** What the form's frame needs, whatever the kind. */
export type FormFlow = {
  guard: LeaveGuard;
  /** Goes up each time the form stops the user, so that the frame scrolls to the first error. */
  stops: number;
  /** The refused write that this form will take the place of. */
  redoing: OutboxEntry | undefined;
  save(): Promise<void>;
};

export type RecordForm<Fields extends BaseFields> = UseFormReturn<Fields> &
  FormFlow & {
    kind: RecordKind;
    /** The record as it was when the form opened. Null for a new one. */
    seen: TrackedRecord | null;
    /** Sets fields as the user would. */
    change(values: Partial<Fields>): void;
    /** Shows the problems of these fields, or of all, and tells whether there were none. */
    passes(names?: Path<Fields>[]): Promise<boolean>;
  };

type Options<R extends TrackedRecord, Fields extends BaseFields> = {
  kind: RecordKind<R, Fields>;
  record?: R;
  /** Values that a new record starts with, over its kind's defaults. */
  initial?: Partial<Fields>;
  /** For a new record that is more than a plain create. */
  create?(values: Values): Promise<R>;
  savedMessage: string;
  /** What the toast offers after a save. By default, to open a new record. */
  offer?(saved: R): Action | undefined;
};

function startingValues(kind: RecordKind, source: Values): Values {
  const values = Object.entries(kind.fields).map(([name, schema]) => {
    const value = source[name] ?? null;
    return [
      name,
      valueTypeOf(schema) === "phone" && typeof value === "string" ? formatPhone(value) : value,
    ];
  });
  return Object.fromEntries(values) as Values;
}

/** A form for one record: judged by the domain's rules, guarded against loss, and saved to the outbox. */
export function useRecordForm<R extends TrackedRecord, Fields extends BaseFields>({
  kind,
  record,
  initial,
  create,
  savedMessage,
  offer,
}: Options<R, Fields>): RecordForm<Fields> {
  const { writes, outbox } = useWorkspace();

  // Fixed when the form opens: a refetch must not move the base under the user's hands.
  const [{ seen, redoing, start }] = useState(() => {
    const source: Values = record ?? {
      archived: false,
      ...kind.defaults(writes.context(), initial ?? {}),
      ...initial,
    };
    return {
      seen: record ?? null,
      redoing: record && redoable(outbox.entries(), record.id)[0],
      start: startingValues(kind, source),
    };
  });
  const previous = redoing?.action === "create" ? null : seen;
  const given = (values: Fields): Values => (previous ? differences(start, values) : values);

  const form = useForm<Fields>({
    defaultValues: start as DefaultValues<Fields>,
    shouldFocusError: false,
    resolver: resolverFor(
      (values) => checkWrite(kind, previous, given(values), writes.context()).problems,
      (field, problem) => problemText(kind.entity, field, problem),
    ),
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const [stops, setStops] = useState(0);
  const saving = useRef(false);

  const { errors } = form.formState;
  function change(values: Partial<Fields>): void {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name as Path<Fields>, value as PathValue<Fields, Path<Fields>>, {
        shouldDirty: true,
      });
    }
    // An error goes as soon as it is put right, also by another field. None appears while typing.
    const shown = Object.keys(errors) as Path<Fields>[];
    if (shown.length > 0) void form.trigger(shown);
  }

  async function passes(names?: Path<Fields>[]): Promise<boolean> {
    if (await form.trigger(names)) return true;
    haptics.refusal();
    setStops((count) => count + 1);
    return false;
  }

  function store(values: Values): Promise<R> {
    if (!seen) return create ? create(values) : writes.create(kind, values);
    return redoing ? writes.redo(kind, seen, values) : writes.edit(kind, seen, values);
  }

  async function save(): Promise<void> {
    // Stays set after a success, so that a second tap while the screen leaves makes no twin.
    if (!(await passes()) || saving.current) return;
    saving.current = true;
    const saved = await store(given(form.getValues())).catch(showFailure);
    saving.current = Boolean(saved);
    if (!saved) return;
    guard.lift();
    goBack();
    const open = seen
      ? undefined
      : { label: t("common.open"), onPress: () => openRecord(kind.entity, saved.id) };
    showSuccess(savedMessage, offer ? offer(saved) : open);
  }

  return { ...form, kind, seen, guard, stops, redoing, change, passes, save };
}
