import { randomUUID } from "node:crypto";

import {
  alreadyExists,
  type BaseRecord,
  type CreateBody,
  createRecord,
  editRecord,
  type Entity,
  type FollowUp,
  followUpKind,
  followUps,
  kinds,
  type ListedKind,
  type Lookup,
  newAssignees,
  notFound,
  type Organization,
  profiles,
  type RecordKind,
  requireAssignable,
  type Touch,
  type TrackedRecord,
  type Values,
  withLabels,
  type WriteContext,
} from "@placecard/domain";

export type Write = WriteContext & { now: string; touched: Touch[] };

/** One organization's records, in memory. Every rule comes from the domain. */
export class Store {
  private readonly tables = new Map<Entity, Map<string, BaseRecord>>();
  readonly organization: Organization;

  constructor(organization: Organization) {
    this.organization = organization;
  }

  table(entity: Entity) {
    if (!this.tables.has(entity)) this.tables.set(entity, new Map());
    return this.tables.get(entity)!;
  }

  private readonly lookup = ((kind, id) => this.table(kind.entity).get(id ?? "")) as Lookup;

  private shown<R extends BaseRecord>(kind: ListedKind<R>, record: BaseRecord) {
    return ("labels" in kind ? withLabels(kind, record, this.lookup) : record) as R;
  }

  all<R extends BaseRecord>(kind: ListedKind<R>) {
    return [...this.table(kind.entity).values()].map((record) => this.shown(kind, record));
  }

  get<R extends BaseRecord>(kind: ListedKind<R>, id: string) {
    const record = this.lookup(kind, id);
    if (!record) throw notFound(kind.entity);
    return this.shown(kind, record);
  }

  create<R extends TrackedRecord>(write: Write, kind: RecordKind<R>, body: CreateBody) {
    const record = createRecord(
      kind,
      { id: body.id ?? randomUUID(), created_at: write.now },
      body,
      write,
    );
    if (this.lookup(kind, record.id)) throw alreadyExists(this.get(kind, record.id));
    if (kind.entity === "follow_up") this.decideKind(record as unknown as FollowUp);
    return this.put(write, kind, record, null);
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
    followUp.kind = followUpKind(others.some((other) => other.lead_id === followUp.lead_id));
  }

  private put<R extends TrackedRecord>(
    write: Write,
    kind: RecordKind<R>,
    record: R,
    previous: R | null,
  ) {
    requireAssignable(write, newAssignees(kind, previous, record, write), this.all(profiles));
    for (const [field, entity] of Object.entries(kind.links ?? {})) {
      const linked = (record as Values)[field];
      if (typeof linked === "string") this.get(kinds[entity], linked);
    }
    this.table(kind.entity).set(record.id, record);
    write.touched.push({
      id: record.id,
      before: previous?.updated_at ?? null,
      after: record.updated_at,
    });
    return this.shown(kind, record);
  }
}
