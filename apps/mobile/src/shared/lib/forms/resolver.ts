import type { FieldProblems, Problem } from "@placecard/domain";
import type { FieldErrors, FieldValues, Resolver } from "react-hook-form";

/** Lets react-hook-form judge by the domain's rules, and words what they find. */
export function resolverFor<Values extends FieldValues>(
  findProblems: (values: Values) => FieldProblems | undefined,
  word: (field: string, problem: Problem) => string,
): Resolver<Values> {
  return (values) => {
    const errors = Object.entries(findProblems(values) ?? {}).map(([field, type]) => [
      field,
      { type, message: word(field, type) },
    ]);
    return errors.length > 0
      ? { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> }
      : { values, errors: {} };
  };
}
