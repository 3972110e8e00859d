import { clsx } from "clsx";
import { type ReactNode, useId, useState } from "react";

import { Box } from "./elements";
import { Field, type FieldProps } from "./field";
import { Input, type InputProps } from "./input";

export type TextFieldProps = FieldProps & InputProps & { end?: ReactNode };

export function fieldBox(error: string | undefined, focused = false): string {
  return clsx(
    "min-h-[54px] flex-row items-center gap-2 rounded-field border px-4 web:motion-safe:transition-colors web:motion-safe:duration-[180ms]",
    focused ? "bg-tint" : "bg-field",
    error ? "border-bad" : focused ? "border-accent" : "border-field-edge",
  );
}

export function TextField({ label, error, end, onBlur, ...input }: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const errorId = useId();
  return (
    <Field label={label} error={error} errorId={errorId}>
      <Box className={fieldBox(error, focused)}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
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
