import {
  type BaseFields,
  checkWrite,
  differences,
  type FieldProblems,
  formatPhone,
  type RecordKind,
  type TrackedRecord,
  type Values,
  valueTypeOf,
} from "@placecard/domain";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { type Path, type PathValue, useForm, type UseFormReturn } from "react-hook-form";

import { haptics } from "@/shared/lib/device/haptics";
import { dotted } from "@/shared/lib/format/text";
import { resolverFor } from "@/shared/lib/forms/resolver";
import { type LeaveGuard, useLeaveGuard } from "@/shared/lib/forms/use-leave-guard";
import { t } from "@/shared/lib/i18n/i18n";
import { problemText } from "@/shared/lib/i18n/record-words";
import { goBack } from "@/shared/lib/navigation/go-back";
import { openRecord } from "@/shared/lib/navigation/record-routes";
import { useWorkspace } from "@/shared/lib/session/use-session";
import { useUnsentWrite } from "@/shared/lib/sync/use-outbox";

import type { Action } from "../ui/button";
import { showFailure, showSuccess } from "../ui/toasts";
import { useDraft } from "./use-draft";

/** What the form's frame needs, whatever the kind. */
export type FormFlow = {
  guard: LeaveGuard;
  /** Goes up each time the form stops the user, so that the frame scrolls to the first error. */
  stops: number;
  title: string;
  /** The record as it was when the user began to type. Null for a new one. */
  seen: TrackedRecord | null;
  touched: boolean;
  /** Given while the form shows a draft from earlier. */
  startAgain?(): void;
  save(): Promise<void>;
};

export type RecordForm<Fields extends BaseFields> = UseFormReturn<Fields> &
  FormFlow & {
    kind: RecordKind;
    /** The id that the record has, or will have. */
    recordId: string;
    /** Sets fields as the user would. */
    change(values: Partial<Fields>): void;
    /** Shows the problems of these fields, or of all, and tells whether there were none. */
    passes(names?: Path<Fields>[]): Promise<boolean>;
  };

type Options<R extends TrackedRecord, Fields extends BaseFields> = {
  kind: RecordKind<R, Fields>;
  title: string;
  record?: R;
  /** Values that a new record starts with, over its kind's defaults. */
  initial?: Partial<Fields>;
  /** Fields whose value on screen counts as chosen even when it is unchanged. */
  alwaysNamed?: (keyof Fields)[];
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

/** A form for one record: judged by the domain's rules, kept as a draft, and saved to the outbox. */
export function useRecordForm<R extends TrackedRecord, Fields extends BaseFields>({
  kind,
  title,
  record,
  initial,
  alwaysNamed = [],
  create,
  savedMessage,
  offer,
}: Options<R, Fields>): RecordForm<Fields> {
  const { writes } = useWorkspace();
  const draft = useDraft();
  const unsent = useUnsentWrite(record?.id ?? "");
  const redoing = unsent?.refusal && unsent;

  function openOn(seen: R | null): { seen: R | null; start: Values; refusedKey?: string } {
    const source = seen ?? {
      archived: false,
      ...kind.defaults(writes.context(), initial ?? {}),
      ...initial,
    };
    return { seen, start: startingValues(kind, source), refusedKey: redoing?.key };
  }
  const [{ seen, start, refusedKey }, setOpened] = useState(() =>
    openOn(((!redoing && draft.restored?.seen) || record || null) as R | null),
  );

  const previous = redoing && !redoing.base ? null : seen;
  function given(values: Fields): Values {
    if (!previous) return values;
    return {
      ...differences(start, values),
      ...Object.fromEntries(alwaysNamed.map((name) => [name, values[name]])),
    };
  }

  const problemsOf = (values: Fields): FieldProblems =>
    checkWrite(kind, previous, given(values), writes.context()).problems;

  const form = useForm<Fields>({
    values: start as Fields,
    resetOptions: { keepDirtyValues: true },
    shouldFocusError: false,
    resolver: resolverFor(problemsOf, (field, problem) => problemText(kind.entity, field, problem)),
  });
  const touched = Object.keys(form.formState.dirtyFields).length > 0;

  // The form follows the record until the user types. After that only a refusal, which shows them
  // the other version, moves its base.
  if (record && (refusedKey !== redoing?.key || (record !== seen && !touched && !draft.restored)))
    setOpened(openOn(record));

  const guard = useLeaveGuard(touched, draft.drop);
  const [stops, setStops] = useState(0);
  const saving = useRef(false);

  const { errors } = form.formState;
  function change(values: Partial<Fields>): void {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name as Path<Fields>, value as PathValue<Fields, Path<Fields>>, {
        shouldDirty: true,
      });
    }
    if (!saving.current)
      draft.keep({ title: dotted(title, seen && kind.title(seen)), seen, start }, form.getValues());
    // An error goes as soon as it is put right, also by another field. None appears while typing.
    const shown = Object.keys(errors) as Path<Fields>[];
    if (shown.length > 0) void form.trigger(shown);
  }

  const restore = useEffectEvent(
    () => draft.restored && change(draft.restored.values as Partial<Fields>),
  );
  useEffect(() => void restore(), []);

  function startAgain(): void {
    draft.renew();
    form.reset(start as Fields, { keepDirtyValues: false });
  }

  async function passes(names?: Path<Fields>[]): Promise<boolean> {
    // `trigger` draws the whole form again, even with nothing to show.
    if (Object.keys({ ...errors, ...problemsOf(form.getValues()) }).length === 0) return true;
    if (await form.trigger(names)) return true;
    haptics.refusal();
    setStops((count) => count + 1);
    return false;
  }

  function store(values: Values): Promise<R> {
    if (seen) return redoing ? writes.redo(kind, seen, values) : writes.edit(kind, seen, values);
    const identified = { ...values, id: draft.id };
    return create ? create(identified) : writes.create(kind, identified);
  }

  async function save(): Promise<void> {
    // Stays set after a success, so that a second tap while the screen leaves makes no twin.
    if (!(await passes()) || saving.current) return;
    saving.current = true;
    const saved = await store(given(form.getValues())).catch(showFailure);
    saving.current = Boolean(saved);
    if (!saved) return;
    draft.drop();
    guard.lift();
    goBack();
    const open = seen
      ? undefined
      : { label: t("common.open"), onPress: () => openRecord(kind.entity, saved.id) };
    showSuccess(savedMessage, offer ? offer(saved) : open);
  }

  return {
    ...form,
    kind,
    recordId: seen?.id ?? draft.id,
    title,
    seen,
    touched,
    guard,
    stops,
    startAgain: draft.restored && startAgain,
    change,
    passes,
    save,
  };
}
