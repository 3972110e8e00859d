import { randomUUID } from "node:crypto";

import {
  alreadyExists,
  attachments,
  type BaseRecord,
  contactedLeadId,
  type CreateBody,
  createRecord,
  differences,
  editRecord,
  type Entity,
  type FollowUp,
  followUpKind,
  followUps,
  inOrder,
  kinds,
  leads,
  type ListedKind,
  type Lookup,
  newAssignees,
  notFound,
  type Organization,
  parentOf,
  profiles,
  type RecordKind,
  requireAssignable,
  requireRoomToAttach,
  type SalesTarget,
  type TimelineItem,
  type Touch,
  type TrackedRecord,
  type Values,
  withLabels,
  type WriteContext,
} from "@placecard/domain";

import { underDiaryRules } from "./diary";
import { Feed } from "./feed";

export type Write = WriteContext & { now: string; touched: Touch[] };

/** One organization's records, in memory. Every rule comes from the domain. */
export class Store {
  private tables = new Map<Entity, Map<string, BaseRecord>>();
  readonly organization: Organization;
  readonly feed = new Feed();
  targets: SalesTarget[] = [];
  readonly files = new Map<string, Blob>();
  history: { recordId: string; item: TimelineItem }[] = [];
  /** Whose request is being answered, for the feed is theirs alone. */
  viewerId = "";

  constructor(organization: Organization) {
    this.organization = organization;
  }

  /** Undoes all of `work` when a part of it is refused. */
  atomically<T>(work: () => T) {
    const tables = [...this.tables].map(([entity, rows]) => [entity, new Map(rows)] as const);
    const { entries } = this.feed;
    const history = [...this.history];
    try {
      return work();
    } catch (error) {
      this.tables = new Map(tables);
      this.feed.entries = entries;
      this.history = history;
      throw error;
    }
  }

  table(entity: Entity) {
    if (entity === "notification")
      return new Map(this.feed.of(this.viewerId).map((entry) => [entry.id, entry]));
    if (!this.tables.has(entity)) this.tables.set(entity, new Map());
    return this.tables.get(entity)!;
  }

  private readonly lookup = ((kind, id) => this.table(kind.entity).get(id ?? "")) as Lookup;

  private shown<R extends BaseRecord>(kind: ListedKind<R>, record: BaseRecord) {
    const labelled = "labels" in kind ? withLabels(kind, record, this.lookup) : record;
    return (
      kind.entity === "task" ? { ...labelled, attachments: this.attachedTo(record.id) } : labelled
    ) as R;
  }

  private attachedTo(taskId: string) {
    return inOrder(
      attachments,
      [...this.table("attachment").values()].filter(
        (each) => each.task_id === taskId && !each.archived,
      ),
    );
  }

  all<R extends BaseRecord>(kind: ListedKind<R>) {
    return [...this.table(kind.entity).values()].map((record) => this.shown(kind, record));
  }

  get<R extends BaseRecord>(kind: ListedKind<R>, id: string) {
    const record = this.lookup(kind, id);
    if (!record) throw notFound(kind.entity);
    return this.shown(kind, record);
  }

  create<R extends TrackedRecord>(
    write: Write,
    kind: RecordKind<R>,
    body: CreateBody,
    decided = {},
  ) {
    const record = createRecord(
      kind,
      { id: body.id ?? randomUUID(), created_at: write.now },
      body,
      write,
    );
    if (this.lookup(kind, record.id)) throw alreadyExists(this.get(kind, record.id));
    if (kind.entity === "follow_up") this.decideKind(record as unknown as FollowUp);
    return this.put(write, kind, { ...record, ...decided }, null);
  }

  change<R extends TrackedRecord>(write: Write, kind: RecordKind<R>, previous: R, values: Values) {
    const moment = Math.max(Date.parse(write.now), Date.parse(previous.updated_at) + 1);
    const record = {
      ...editRecord(kind, previous, values, write),
      updated_at: new Date(moment).toISOString(),
    };
    return this.put(write, kind, record, previous);
  }

  private decideKind(followUp: FollowUp) {
    const others = [...this.table(followUps.entity).values()] as FollowUp[];
    followUp.kind = followUpKind(
      others.some((other) => parentOf(other).id === parentOf(followUp).id),
    );
  }

  private noteFirstContact({ lead_id }: FollowUp) {
    if (!lead_id) return;
    const [first_contact_at = null] = [...this.table("follow_up").values()]
      .filter((each) => each.lead_id === lead_id && each.done_at && !each.archived)
      .map(({ done_at }) => done_at)
      .sort();
    this.table("lead").set(lead_id, { ...this.table("lead").get(lead_id), first_contact_at });
  }

  private remember(kind: RecordKind, previous: TrackedRecord, record: TrackedRecord) {
    const changed = differences(previous, record);
    const changes = Object.keys(kind.fields)
      .filter((field) => field in changed)
      .map((field) => ({ field, before: previous[field], after: record[field] }));
    const { id: recordId, updated_at: at, updated_by: actor_id } = record;
    if (changes.length > 0)
      this.history.push({
        recordId,
        item: { type: "changed", id: randomUUID(), at, actor_id, changes },
      });
  }

  private put<R extends TrackedRecord>(
    write: Write,
    kind: RecordKind<R>,
    record: R,
    previous: R | null,
  ) {
    requireAssignable(
      write,
      kind.entity,
      newAssignees(kind, previous, record, write),
      this.all(profiles),
    );
    for (const [field, entity] of Object.entries(kind.links ?? {})) {
      const linked = (record as Values)[field];
      if (typeof linked === "string") this.get(kinds[entity], linked);
    }
    if (kind.entity === "attachment" && !record.archived && (previous?.archived ?? true)) {
      requireRoomToAttach(this.attachedTo(record.task_id).length);
    }
    record = underDiaryRules(this, write, kind.entity, record, previous);
    this.table(kind.entity).set(record.id, record);
    if (kind.entity === "follow_up") this.noteFirstContact(record as unknown as FollowUp);
    if (previous) this.remember(kind, previous, record);
    write.touched.push({
      id: record.id,
      before: previous?.updated_at ?? null,
      after: record.updated_at,
    });
    const shown = this.shown(kind, record);
    if (kind.entity === "follow_up") {
      const lead = this.lookup(leads, contactedLeadId(record, previous));
      if (lead?.status === "new") this.change(write, leads, lead, { status: "contacted" });
    }
    this.feed.notify(write, kind, shown, previous);
    return shown;
  }
}
