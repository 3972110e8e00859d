import { clsx } from "clsx";
import { type ReactNode, useState } from "react";

import { Box } from "./elements";
import { Field, type FieldProps } from "./field";
import { Input, type InputProps } from "./input";

export type TextFieldProps = FieldProps & InputProps & { end?: ReactNode };

export function fieldBox(error: string | undefined, focused = false): string {
  return clsx(
    "min-h-[54px] flex-row items-center gap-2 rounded-field border px-4 web:transition-colors web:duration-[180ms]",
    focused ? "bg-tint" : "bg-field",
    error ? "border-bad" : focused ? "border-accent" : "border-field-edge",
  );
}

export function TextField({ label, error, end, onBlur, ...input }: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error}>
      <Box className={fieldBox(error, focused)}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {end}
      </Box>
    </Field>
  );
}
