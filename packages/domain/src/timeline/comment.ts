import * as z from "zod";

import { profiles } from "../people/profile";
import {
  baseFields,
  baseFilters,
  type RecordKind,
  trackedColumns,
  type ValuesOf,
} from "../records/kind";
import { latestFirst } from "../records/order";
import { checkSoleLink } from "../records/sole-link";
import { id, instant, limits, requiredText } from "../values/schemas";
import { searchText } from "../values/search";

const links = {
  lead_id: "lead",
  follow_up_id: "follow_up",
  task_id: "task",
  deal_id: "deal",
  account_id: "account",
  contact_id: "contact",
} as const;

type Link = keyof typeof links;
export const commentLinks = Object.keys(links) as Link[];

const linkFields = Object.fromEntries(commentLinks.map((name) => [name, id.nullable()]));

const fields = {
  text: requiredText(limits.longText),
  ...(linkFields as Record<Link, z.ZodNullable<typeof id>>),
  ...baseFields,
};

/** `written_at` is when it was saved on the device, which offline is before `created_at`. */
const columns = { ...trackedColumns, ...fields, written_at: instant };
const record = z.object({ ...columns, author_name: z.string() }).meta({ id: "Comment" });
const filters = z.object({ ...baseFilters, record_id: id.optional() });

export type Comment = z.infer<typeof record>;
export type CommentFields = ValuesOf<typeof fields>;
export type CommentFilters = z.infer<typeof filters>;

const TITLE_CHARACTERS = 40;

/** The id of the one record that a comment is on. */
export function commentedId(comment: Pick<Comment, Link>): string | undefined {
  return commentLinks.map((name) => comment[name]).find((each) => each !== null);
}

export const comments: RecordKind<Comment, CommentFields, CommentFilters> = {
  entity: "comment",
  path: "/comments",
  fields,
  columns,
  record,
  filters,
  links,
  defaults: () => ({}),
  check(draft, previous, { profile }) {
    // A manager may archive a colleague's comment, but not put words in their mouth.
    const forged = previous && previous.created_by !== profile.id && draft.text !== previous.text;
    return { ...checkSoleLink(commentLinks, draft, previous), ...(forged && { text: "locked" }) };
  },
  derive: (_comment, previous, { savedAt }) => (previous ? {} : { written_at: savedAt }),
  mayEdit: (comment, { profile }) =>
    profile.role === "manager" || comment.created_by === profile.id,
  labels: (comment, lookup) => ({ author_name: lookup(profiles, comment.created_by)?.full_name }),
  assignees: () => [],
  title({ text }) {
    const letters = [...text.replace(/\s+/g, " ")];
    const start = letters.slice(0, TITLE_CHARACTERS).join("");
    return letters.length > TITLE_CHARACTERS ? `${start}…` : start;
  },
  searchText: (comment) => searchText([comment.text]),
  sortKey: (comment) => latestFirst(comment.written_at),
  matches: (comment, { record_id }) => !record_id || commentedId(comment) === record_id,
};
