import { codeRules, passwordLength, type Problem, tryParse } from "@placecard/domain";
import { useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type * as z from "zod";

import { haptics } from "@/shared/lib/device/haptics";
import { resolverFor } from "@/shared/lib/forms/resolver";
import { t } from "@/shared/lib/i18n/i18n";

export type AuthForm<Values extends FieldValues> = UseFormReturn<Values> & {
  /** The name of the last request, and why it failed if it did. */
  last: string | null;
  failure: unknown;
  /** The name of the request under way, so that its own button shows it. */
  busy: string | null;
  /** Makes a request, unless one is under way. */
  attempt(name: string, request: () => Promise<unknown>): void;
  /** Shows beside a field what only the server could find wrong with it. */
  refuse(field: Path<Values>, message: string): void;
};

function problemText(field: string, problem: Problem): string {
  if (field === "code") return t("auth.codeDigits", { digits: codeRules.digits });
  if (problem === "required" && field === "email") return t("auth.enterEmail");
  if (problem === "required" && field === "password") return t("auth.enterPassword");
  if (problem === "required" || problem === "too_short")
    return t("auth.passwordRule", { min: passwordLength.min });
  return t(`problem.${problem}`);
}

/** A form about the user's own account. Unlike a record's, it has to wait for the server. */
export function useAuthForm<Values extends FieldValues>(
  schema: z.ZodType,
  defaultValues: DefaultValues<Values>,
  firstFailure: unknown = null,
): AuthForm<Values> {
  const [failure, setFailure] = useState(firstFailure);
  const [last, setLast] = useState<string | null>(null);
  const [waiting, setWaiting] = useState(false);
  const form = useForm<Values>({
    defaultValues,
    resolver: resolverFor((values) => tryParse(schema, values).problems, problemText),
  });

  function attempt(name: string, request: () => Promise<unknown>): void {
    if (waiting) return;
    setWaiting(true);
    setLast(name);
    setFailure(null);
    void request()
      .catch((error: unknown) => {
        haptics.refusal();
        setFailure(error);
      })
      .finally(() => setWaiting(false));
  }

  function refuse(field: Path<Values>, message: string): void {
    haptics.refusal();
    form.setError(field, { message }, { shouldFocus: true });
  }

  return { ...form, last, failure, busy: waiting ? last : null, attempt, refuse };
}
