import * as z from "zod";

import { type FieldProblems, invalid, type Problem, problemTexts } from "../refusal";
import { onceEach } from "./once-each";

const MOST_PROBLEMS = 40;

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (Object.hasOwn(problemTexts, issue.message)) return issue.message as Problem;
  if (issue.input === undefined || issue.input === null || issue.input === "") return "required";
  return issue.code === "too_big" || issue.code === "too_small" ? "out_of_range" : "invalid";
}

/** The app may not make code at run time, and says so in zod's settings. */
const compiled = onceEach((schema: z.ZodType) => (z.config().jitless ? schema : z.compile(schema)));

export type Parsed<T> = { value: T; problems?: undefined } | { problems: FieldProblems };

/** Gives each field's first problem. One with the value as a whole is filed under `whole`. */
export function tryParse<T>(schema: z.ZodType<T>, input: unknown, whole = "body"): Parsed<T> {
  // Options make zod several times slower, so only a value that fails is parsed with them.
  const quick = (compiled(schema) as typeof schema).safeParse(input);
  const result = quick.success ? quick : schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };

  const found = result.error.issues.flatMap((issue): [string, Problem][] => {
    if (issue.code === "unrecognized_keys") return issue.keys.map((key) => [key, "unknown_field"]);
    const [name] = issue.path;
    return [[typeof name === "string" ? name : whole, problemOf(issue)]];
  });
  const problems = new Map<string, Problem>();
  for (const [name, problem] of found.slice(0, MOST_PROBLEMS)) {
    if (!problems.has(name)) problems.set(name, problem);
  }
  return { problems: Object.fromEntries(problems) };
}

export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown, whole?: string): T {
  const parsed = tryParse(schema, input, whole);
  if (parsed.problems) throw invalid(parsed.problems);
  return parsed.value;
}
