import type { BaseFields } from "@placecard/domain";
import type { ReactNode } from "react";
import type { Path } from "react-hook-form";

import type { InputProps } from "../ui/input";
import { TextField } from "../ui/text-field";
import { type FieldOf, useField } from "./use-field";

// These are other people's details, so the device must not offer the user's own.
const keyboards = {
  name: { autoCapitalize: "words", autoCorrect: false },
  sentence: { autoCapitalize: "sentences" },
  phone: { inputMode: "tel" },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  paragraph: {
    multiline: true,
    autoCapitalize: "sentences",
    enterKeyHint: "enter",
    submitBehavior: "newline",
  },
} satisfies Record<string, InputProps>;

type FormTextProps<Fields extends BaseFields> = FieldOf<Fields> & {
  as?: keyof typeof keyboards;
  /** Where the return key goes. */
  next?: Path<Fields>;
};

export function FormText<Fields extends BaseFields>({
  as = "name",
  next,
  ...field
}: FormTextProps<Fields>): ReactNode {
  const { value, onChange, inputRef, ...labels } = useField<string, Fields>(field);
  return (
    <TextField
      {...labels}
      ref={inputRef}
      value={value ?? ""}
      onChangeText={(text) => onChange(text || null)}
      autoComplete="off"
      enterKeyHint={next ? "next" : "done"}
      submitBehavior={next ? "submit" : "blurAndSubmit"}
      onSubmitEditing={next && (() => field.form.setFocus(next))}
      {...keyboards[as]}
    />
  );
}
