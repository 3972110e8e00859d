import * as z from "zod";

import { accounts } from "../accounts/account";
import { contacts } from "../accounts/contact";
import { type Change, changesTo, recount, type View, view } from "../contract/view";
import { deals } from "../deals/deal";
import { type FollowUp, followUps } from "../follow-ups/follow-up";
import { parentEntities, parentOf } from "../follow-ups/parent";
import { leads } from "../leads/lead";
import type { BaseRecord, Entity, RecordKind, TrackedRecord } from "../records/kind";
import { tasks } from "../tasks/task";
import { id, instant } from "../values/schemas";
import { type Comment, commentedId, comments } from "./comment";

const fieldChange = z.object({ field: z.string(), before: z.unknown(), after: z.unknown() });

/** An import, and an administrator without a profile, leave no actor. */
const common = z.object({ id, at: instant, actor_id: id.nullable() });

const item = z.discriminatedUnion("type", [
  common.extend({ type: z.literal("created") }),
  common.extend({ type: z.literal("changed"), changes: z.array(fieldChange) }),
  common.extend({ type: z.literal("erased") }),
  common.extend({ type: z.literal("comment"), comment: comments.record }),
  common.extend({ type: z.literal("follow_up"), follow_up: followUps.record }),
]);

const page = z
  .object({ items: z.array(item), next_cursor: z.string().nullable(), follow_up_count: z.int() })
  .meta({ id: "Timeline" });

export type FieldChange = z.infer<typeof fieldChange>;
export type TimelineItem = z.infer<typeof item>;
export type TimelinePage = z.infer<typeof page>;
/** `id` is the record's, from the path. */
export type TimelineQuery = { id?: string; cursor?: string };
export type TimelineView = View<TimelinePage, TimelineQuery>;

/**
 * Items run in falling order of this, and a page's cursor is that of its last. The creation always
 * ends the timeline, though a call or an offline comment can be dated before it.
 */
export function timelinePlace({ type, at, id: itemId }: TimelineItem): string {
  return type === "created" ? "" : `${at}_${itemId}`;
}

const cursorParts = z.tuple([instant, id]);
const cursor = z.string().refine((text) => cursorParts.safeParse(text.split("_")).success);

export function readTimelineCursor(text: string): [at: string, id: string] {
  return cursorParts.parse(text.split("_"));
}

export function hasFollowUps(entity: Entity): boolean {
  return parentEntities.some((parent) => parent === entity);
}

const dated = (record: TrackedRecord, at: string): z.infer<typeof common> => ({
  id: record.id,
  at,
  actor_id: record.created_by,
});

/** What a record adds to the timeline of the one with this id, if anything. */
function itemOf({ entity, after }: Change, recordId: string | undefined): TimelineItem | null {
  const record = after as TrackedRecord;
  if (record.id === recordId) return { type: "created", ...dated(record, record.created_at) };
  if (record.archived) return null;
  const [comment, follow_up] = [record as Comment, record as FollowUp];
  if (entity === "comment" && commentedId(comment) === recordId)
    return { type: "comment", ...dated(comment, comment.written_at), comment };
  if (entity === "follow_up" && parentOf(follow_up).id === recordId)
    return { type: "follow_up", ...dated(follow_up, follow_up.next_at), follow_up };
  return null;
}

function applyToTimeline(
  answer: TimelinePage,
  changes: Change[],
  query: TimelineQuery,
): TimelinePage {
  const onThisPage = (place: string): boolean =>
    (!query.cursor || place < query.cursor) && place >= (answer.next_cursor ?? "");

  const items = new Map(answer.items.map((each) => [each.id, each]));
  for (const change of changes) {
    const changed = itemOf(change, query.id);
    if (changed && onThisPage(timelinePlace(changed))) items.set(changed.id, changed);
    else items.delete(change.after.id);
  }
  return {
    ...answer,
    items: [...items.values()].sort((a, b) => (timelinePlace(a) < timelinePlace(b) ? 1 : -1)),
    follow_up_count: recount(
      answer.follow_up_count,
      changesTo(followUps, changes),
      (followUp) => !followUp.archived && parentOf(followUp).id === query.id,
    ),
  };
}

function timelineView({ entity, path }: RecordKind): TimelineView {
  return view<TimelinePage, TimelineQuery>({
    path: `${path}/{id}/history`,
    summary: `Get one ${entity.replace("_", "-")}'s timeline, latest first`,
    query: z.object({ cursor: cursor.optional() }),
    answer: page,
    reads: hasFollowUps(entity) ? [entity, "comment", "follow_up"] : [entity, "comment"],
    empty: { items: [], next_cursor: null, follow_up_count: 0 },
    finds: true,
    holds: ({ items }, wanted) =>
      items.flatMap((each): BaseRecord[] => {
        if (each.type !== wanted) return [];
        return [each.type === "comment" ? each.comment : each.follow_up];
      }),
    apply: applyToTimeline,
  });
}

const timelineKinds: RecordKind[] = [leads, followUps, tasks, deals, accounts, contacts];

/** The kinds that have a timeline, each with its view. */
export const timelines = new Map(timelineKinds.map((kind) => [kind.entity, timelineView(kind)]));
