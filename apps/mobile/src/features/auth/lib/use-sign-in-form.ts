import { type Credentials, credentialsSchema, tryParse, unauthenticated } from "@placecard/domain";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { haptics } from "@/shared/lib/device/haptics";
import { resolverFor } from "@/shared/lib/forms/resolver";
import { t } from "@/shared/lib/i18n/i18n";
import { useSessionControl } from "@/shared/lib/session/use-session";

type SignInForm = {
  form: UseFormReturn<Credentials>;
  /** Why the last try failed, or why the user is back here. */
  failure: unknown;
  submit(): void;
};

export function useSignInForm(): SignInForm {
  const session = useSessionControl();
  const [failure, setFailure] = useState<unknown>(() =>
    session.store.getState().expired ? unauthenticated() : null,
  );
  const form = useForm<Credentials>({
    defaultValues: { email: "", password: "", remember_me: true },
    resolver: resolverFor(
      (values) => tryParse(credentialsSchema, values).problems,
      (_field, problem) => t(`problem.${problem}`),
    ),
  });

  async function signIn(credentials: Credentials): Promise<void> {
    setFailure(null);
    await session.signIn(credentials).catch((error: unknown) => {
      haptics.refusal();
      setFailure(error);
    });
  }

  const { isSubmitting } = form.formState;
  return { form, failure, submit: () => void (isSubmitting || form.handleSubmit(signIn)()) };
}
