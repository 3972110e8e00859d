import { problemTexts } from "@placecard/domain";
import { type Child, createContext, type FC, type PropsWithChildren, useContext } from "hono/jsx";
import { Check, ChevronDown, CircleAlert } from "lucide-static";

import type { FormState } from "../frame/forms";
import { Notice } from "./content";
import { Icon } from "./icon";

const blank: FormState = { values: {} };
const FormContext = createContext(blank);

type FormProps = PropsWithChildren<{
  action: string;
  state?: FormState;
  withFile?: boolean;
  wide?: boolean;
}>;

/** Its fields take their values and problems from `state`, by name. Only the server judges them. */
export const Form: FC<FormProps> = ({ action, state = blank, withFile, wide, children }) => (
  <form
    class={wide ? "form wide" : "form"}
    method="post"
    action={action}
    enctype={withFile ? "multipart/form-data" : undefined}
    novalidate
  >
    {state.message && (
      // The focus scrolls to it, for a form far down its page.
      <div class="refusal" tabindex={-1} autofocus>
        <Notice tone="bad">{state.message}</Notice>
      </div>
    )}
    <FormContext.Provider value={state}>{children}</FormContext.Provider>
  </form>
);

type FieldProps = { name: string; label: string; hint?: string };

type Field = {
  value: string;
  /** What ties the control to its label, hint and problem. */
  attributes: Record<string, string | boolean | undefined>;
  remarks: Child;
};

function useField({ name, label, hint }: FieldProps): Field {
  const { values, problems = {} } = useContext(FormContext);
  const problem = problems[name];
  return {
    value: values[name] ?? "",
    attributes: {
      name,
      "aria-invalid": problem && "true",
      "aria-describedby": problem || hint ? `${name}-remarks` : undefined,
      // Brings the first problem into view.
      autofocus: Object.keys(problems)[0] === name,
    },
    remarks: (problem || hint) && (
      <div id={`${name}-remarks`}>
        {problem && (
          <p class="problem">
            <Icon svg={CircleAlert} />
            {`${label} ${problemTexts[problem]}`}
          </p>
        )}
        {hint && <p class="note">{hint}</p>}
      </div>
    ),
  };
}

const Labelled: FC<FieldProps & { control(field: Field): Child }> = ({ control, ...props }) => {
  const field = useField(props);
  return (
    <div class="field">
      <label for={props.name}>{props.label}</label>
      {control({ ...field, attributes: { ...field.attributes, id: props.name, class: "control" } })}
      {field.remarks}
    </div>
  );
};

type TextProps = FieldProps & {
  type?: "text" | "email" | "password" | "date";
  autocomplete?: "off" | "name" | "username" | "current-password" | "new-password";
  inputmode?: "numeric" | "decimal";
};

/** A password is never sent back to the browser. */
export const TextField: FC<TextProps> = ({
  type = "text",
  autocomplete = "off",
  inputmode,
  ...props
}) => (
  <Labelled
    {...props}
    control={({ value, attributes }) => (
      <input
        {...attributes}
        {...{ type, autocomplete, inputmode }}
        value={type === "password" ? undefined : value}
      />
    )}
  />
);

export const TextArea: FC<FieldProps & { rows: number }> = ({ rows, ...props }) => (
  <Labelled
    {...props}
    control={({ value, attributes }) => (
      <textarea {...attributes} rows={rows}>
        {value}
      </textarea>
    )}
  />
);

export const FileField: FC<FieldProps & { accept: string }> = ({ accept, ...props }) => (
  <Labelled
    {...props}
    control={({ attributes }) => <input {...attributes} type="file" accept={accept} />}
  />
);

export type Option = { value: string; label: string };

type ChoiceProps = FieldProps & { options: readonly Option[] };

export const SelectField: FC<ChoiceProps & { disabled?: boolean }> = ({
  options,
  disabled,
  ...props
}) => (
  <Labelled
    {...props}
    control={({ value, attributes }) => (
      <div class="select">
        <select {...attributes} disabled={disabled}>
          {options.map((option) => (
            <option value={option.value} selected={option.value === value}>
              {option.label}
            </option>
          ))}
        </select>
        <Icon svg={ChevronDown} />
      </div>
    )}
  />
);

/** One choice among a few, all in view. */
export const ChipsField: FC<ChoiceProps> = ({ options, ...props }) => {
  const { value, attributes, remarks } = useField(props);
  return (
    <fieldset class="field">
      <legend>{props.label}</legend>
      <div class="chips">
        {options.map((option) => (
          <label class="chip">
            <input
              {...attributes}
              type="radio"
              value={option.value}
              checked={option.value === value}
            />
            <Icon svg={Check} />
            {option.label}
          </label>
        ))}
      </div>
      {remarks}
    </fieldset>
  );
};

/** Ticked when its value is "on". */
export const CheckField: FC<FieldProps> = ({ name, label, hint }) => {
  const { value, attributes, remarks } = useField({ name, label });
  return (
    <div>
      <label class="check">
        <input {...attributes} type="checkbox" checked={value === "on"} />
        <span>
          <strong>{label}</strong>
          {hint && <span class="note">{hint}</span>}
        </span>
      </label>
      {remarks}
    </div>
  );
};
