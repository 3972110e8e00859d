import type { RecordKind, TrackedRecord } from "@placecard/domain";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";

import { useRecord } from "@/shared/lib/data/use-record";

import { FallbackScreen } from "../records/read-fallback";

type FormRouteProps<R extends TrackedRecord> = {
  kind: RecordKind<R>;
  title: string;
  form: ComponentType<{ record?: R }>;
};

/** Opens a form on the record that the route's `id` names, or empty when it names none. */
export function FormRoute<R extends TrackedRecord>({
  kind,
  title,
  form: Form,
}: FormRouteProps<R>): ReactNode {
  const { id = null } = useLocalSearchParams<{ id?: string }>();
  const { record, ...state } = useRecord(kind, id);
  return id && !record ? (
    <FallbackScreen title={title} state={state} />
  ) : (
    <Form key={id} record={record} />
  );
}
