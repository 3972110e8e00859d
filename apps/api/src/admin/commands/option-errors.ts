import { limits, notFound, passwordLength, problemTexts, Refusal } from "@placecard/domain";

const ORGANIZATION_CURE = "give an id that list-organizations prints";

/** By field: the option that it came from, and what to do about it. */
const cures: Record<string, [option: string, cure: string]> = {
  name: [
    "--name",
    `give up to ${limits.name} characters for a person or a space, or ${limits.shortText} for a hotel`,
  ],
  time_zone: ["--time-zone", "give a zone's name, such as Asia/Kolkata"],
  currency: ["--currency", "give a three-letter currency code, such as INR"],
  region: ["--region", "give a two-letter country code, such as IN"],
  organization: ["--organization", ORGANIZATION_CURE],
  capacity: ["--capacity", "give a number of guests, such as 300"],
  part_ids: ["--parts", "give ids that add-space printed, with commas between them"],
  setup_minutes: ["--setup", "give 0 to 1440 minutes"],
  cleardown_minutes: ["--cleardown", "give 0 to 1440 minutes"],
  email: ["--email", "give one such as mei@example.com"],
  password: [
    "--password-stdin",
    `send ${passwordLength.min} to ${passwordLength.max} characters on standard input`,
  ],
};

/** Throws the error again. A service's refusal names fields, where a command's user typed options. */
export function inTermsOfOptions(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  if (error.message === notFound("organization").message)
    throw new Refusal(error.code, `--organization names no organization: ${ORGANIZATION_CURE}.`);
  if (error.code === "already_exists")
    throw new Refusal(
      error.code,
      `--email ${error.message}: give another address, or run set-password.`,
    );

  const lines = Object.entries(error.details.fields ?? {}).map(([field, problem]) => {
    const [option, cure] = cures[field] ?? [];
    if (!option) throw error;
    return `${option} ${problemTexts[problem]}: ${cure}.`;
  });
  throw lines.length > 0 ? new Refusal(error.code, lines.join("\n")) : error;
}
