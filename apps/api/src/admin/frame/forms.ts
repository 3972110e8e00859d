import { type FieldProblems, id, limits, notFound, Refusal } from "@placecard/domain";
import type { Context } from "hono";
import { bodyLimit } from "hono/body-limit";

import { markRefused } from "../../middleware/refusals";

/** A form's fields as typed. A ticked box is "on", and an unticked one is missing. */
export type FormValues = Record<string, string | undefined>;

/** What a `Form` shows: its values and, after a refusal, what was wrong. */
export type FormState = { values: FormValues; problems?: FieldProblems; message?: string };

type Answer = Response | Promise<Response>;

const limitBody = bodyLimit({
  maxSize: limits.jsonBytes,
  onError() {
    throw new Refusal("too_large", `A form may have ${limits.jsonBytes / 1024} KB at most`);
  },
});

async function readForm(c: Context): Promise<FormValues> {
  await limitBody(c, async () => undefined);
  return Object.fromEntries(new URLSearchParams(await c.req.text()));
}

/** Runs `work`. If it is refused, `showAgain` draws the form with the reason and with `values`. */
export async function orShowAgain(
  c: Context,
  values: FormValues,
  work: () => Answer,
  showAgain: (form: FormState) => Answer,
): Promise<Response> {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    markRefused(c, error);
    const problems = error.details.fields;
    return showAgain(problems ? { values, problems } : { values, message: error.message });
  }
}

/** Handles a form without a file. For one with a file, call `receiveUpload` inside `orShowAgain`. */
export async function submit(
  c: Context,
  work: (values: FormValues) => Answer,
  showAgain: (form: FormState) => Answer,
): Promise<Response> {
  const values = await readForm(c);
  return orShowAgain(c, values, () => work(values), showAgain);
}

/** The `:id` of the path. Anything that is no id names nothing. */
export function pathId(c: Context): string {
  const parsed = id.safeParse(c.req.param("id"));
  if (!parsed.success) throw notFound("page");
  return parsed.data;
}
