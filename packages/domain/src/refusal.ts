/** What can be wrong with one field. The API names the key; the app words it in the user's language. */
export const problemTexts = {
  required: "is required",
  invalid: "is not a valid value",
  too_long: "is too long",
  too_short: "is too short",
  out_of_range: "is out of range",
  invalid_email: "is not an email address",
  invalid_phone: "is not a possible phone number",
  not_in_future: "must be in the future",
  before_start: "is before the start date",
  wrong_content: "does not hold what its name says",
  empty_file: "is empty",
  file_too_large: "is larger than 10 MB",
  too_many_files: "would be one more than the 10 that a task may have",
  erased: "had its person erased after this was saved",
  not_bookable: "is lost or archived, and takes no bookings",
  locked: "cannot be changed",
  unknown_field: "is not a known field",
} as const;

export type Problem = keyof typeof problemTexts;
export type FieldProblems = Record<string, Problem>;

export const refusalStatuses = {
  unreadable: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  not_authorized: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  already_exists: 409,
  already_converted: 409,
  space_taken: 409,
  has_bookings: 409,
  too_large: 413,
  unsupported_type: 415,
  invalid: 422,
  no_mail: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof refusalStatuses;

/** The deal whose booking is in the way. */
type Holder = { deal_id: string; deal_name: string };

export type RefusalDetails = {
  held_by?: Holder;
  fields?: FieldProblems;
  /** The row as the server has it, when that is why the write was refused. */
  current?: unknown;
  retryAfterSeconds?: number;
};

export type RefusalBody = {
  error: { code: RefusalCode; message: string; fields?: FieldProblems; held_by?: Holder };
  current?: unknown;
};

/** A "no" with its reason. Rules throw it, the server sends it and the app's client throws it again. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.name = "Refusal";
    this.code = code;
    this.details = details;
  }

  get status(): (typeof refusalStatuses)[RefusalCode] {
    return refusalStatuses[this.code];
  }

  toJSON(): RefusalBody {
    const { fields, held_by, current } = this.details;
    return { error: { code: this.code, message: this.message, fields, held_by }, current };
  }
}

export function invalid(fields: FieldProblems): Refusal {
  const reasons = Object.entries(fields).map(
    ([name, problem]) => `${name} ${problemTexts[problem]}`,
  );
  return new Refusal("invalid", reasons.join("; "), { fields });
}

export function notFound(what: string): Refusal {
  return new Refusal("not_found", `No such ${what.replaceAll("_", "-")}`);
}

export function unauthenticated(): Refusal {
  return new Refusal("unauthenticated", "Sign in to continue");
}
