import { limits, optionalText } from "../values/schemas";

/** What a deal's event sheet tells each department. */
export const noteFields = {
  kitchen_notes: optionalText(limits.longText),
  setup_notes: optionalText(limits.longText),
  billing_notes: optionalText(limits.longText),
};

export const noteNames = Object.keys(noteFields) as (keyof typeof noteFields)[];
