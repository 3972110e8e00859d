import { setImmediate as tick } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";

import { followUps, leads, tasks } from "@placecard/domain";
import fc from "fast-check";

import { redoable, sendable } from "@/shared/lib/sync/entry";

import type { Fault } from "../stand-in/network";
import type { Send } from "../support/exchange";
import { aLead, type Backend, inHours, openHotel } from "../support/hotel";
import { Phone } from "../support/phone";

/** A safeguard taken out, to show that the simulation notices. */
export type Sabotage = "no idempotency key" | "no wait for storage";

const KINDS = [leads, followUps, tasks];
const FAULTS: Fault[] = ["offline", "timeout", "lost-answer", "lost-answer", "portal", 401, 503];

/** Every write puts a mark of its own in this field, by which it is followed to the server. */
const markField = (kind) => (kind === tasks ? "description" : "notes");
const markOf = (values) => values?.notes ?? values?.description;

const never = () => new Promise<never>(() => {});

/**
 * Three phones make random writes on shared records while requests and answers are lost, and the
 * apps are killed at random awaits. Gives what was lost, doubled or shown wrongly in the end.
 */
export async function simulate(
  backend: Backend,
  seed: number,
  operations: number,
  sabotage?: Sabotage,
) {
  const dice = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 9973 });
  let thrown = 0;
  const roll = (sides: number) => dice[thrown++ % dice.length] % sides;
  const anyOf = (list) => list[roll(list.length || 1)];

  const calledSaved = new Set<string>();
  /** For each mark, the row versions that the server made for it. */
  const applied = new Map<string, Set<string>>();
  const stats = { operations, kills: 0, faults: 0, conflicts: 0 };
  let stormy = false;

  const send: Send = async (request) => {
    if (sabotage === "no idempotency key") delete request.headers["idempotency-key"];
    const answer = await backend.send(request);
    const mark = markOf(request.body);
    if (answer.status === 409) stats.conflicts += 1;
    if (mark && answer.status < 300)
      applied.set(
        mark,
        new Set(applied.get(mark)).add(`${answer.body.id} ${answer.body.updated_at}`),
      );
    return answer;
  };

  /** A phone whose app can die before or after any step in storage or on the network. */
  function mortalPhone(person) {
    const phone = new Phone(send);
    const { storage } = phone.device;
    let life = { over: false, end: () => {}, ended: Promise.resolve() };

    function mortal(step, own: typeof life) {
      const survives = async () => {
        if (!own.over && stormy && roll(150) === 0) own.end();
        if (own.over) await never();
      };
      return async (...args) => {
        await survives();
        const result = await step(...args);
        await survives();
        return result;
      };
    }

    async function revive() {
      const own = (life = { over: false, end: null, ended: null });
      own.ended = new Promise((resolve) => {
        own.end = () => {
          [own.over, stats.kills] = [true, stats.kills + 1];
          // At an app's very first step, `start` has yet to hand its session to the phone.
          // A moment later the phone may already run the next one.
          queueMicrotask(() => life === own && phone.session.stop());
          resolve(null);
        };
      });
      const steps = Object.fromEntries(
        Object.entries(storage).map(([name, step]) => [name, mortal(step, own)]),
      );
      const { setItem } = steps;
      if (sabotage === "no wait for storage")
        steps.setItem = async (...args) => void tick().then(() => setItem(...args));
      phone.network.fault = mortal(({ url }) => {
        const fault = stormy && roll(5) === 0 ? anyOf(FAULTS) : undefined;
        stats.faults += fault ? 1 : 0;
        return url === "/auth/login" ? undefined : fault;
      }, own);
      await phone.start({ ...phone.device, storage: steps });
    }

    /** Does something on the running, signed-in app, unless it dies first. */
    async function act(work: (workspace: Phone["workspace"]) => Promise<unknown>) {
      while (!phone.session || life.over || !phone.workspace) {
        const step = !phone.session || life.over ? revive() : phone.signIn(person);
        await Promise.race([step, life.ended]);
      }
      await Promise.race([work(phone.workspace), life.ended]);
    }
    return { phone, act };
  }

  const hotel = await openHotel(backend);
  const people = await Promise.all(["Mei", "Kofi", "Olga"].map((name) => hotel.hire(name)));
  const phones = people.map(mortalPhone);

  async function write({ writes, records, outbox }: Phone["workspace"], mark: string) {
    const kind = anyOf(KINDS);
    const values = { [markField(kind)]: mark };
    const record = roll(3) > 0 && anyOf(records.all(kind).slice(0, 8));
    const lead = anyOf(records.all(leads));
    const refused = record ? redoable(outbox.entries(), record.id) : [];

    if (refused.length > 0 && roll(3) > 0) {
      // The user types over their own refused text, so that text is no longer owed to the server.
      for (const { request } of refused)
        if (!applied.has(markOf(request.body))) calledSaved.delete(markOf(request.body));
      await writes.redo(kind, record, values);
    } else if (record) await writes.edit(kind, record, values);
    else if (kind === followUps && lead)
      await writes.create(kind, { ...values, lead_id: lead.id, next_at: inHours(9) });
    else if (kind === tasks) await writes.create(kind, { ...values, title: "Task" });
    else await writes.create(leads, aLead({ notes: mark }));
    calledSaved.add(mark);
  }

  stormy = true;
  for (let step = 0; step < operations; step++) {
    const { phone, act } = anyOf(phones);
    await act((workspace) => write(workspace, `mark ${step}`));
    // Reads and sending mostly run on, beside the next writes.
    if (roll(4) === 0) await act(async () => void phone.open(anyOf(KINDS)).catch(() => {}));
    if (roll(2) === 0) await act(async ({ sync }) => (roll(4) === 0 ? sync() : void sync()));
    if (roll(3) === 0) await tick();
  }

  stormy = false;
  for (const { act } of [...phones, ...phones, ...phones]) await act(({ sync }) => sync());
  const waiting = new Set<string>();
  const wrong: string[] = [];

  for (const { phone } of phones) {
    const { outbox, records, queryClient } = phone.workspace;
    if (sendable(outbox.entries()).length > 0)
      wrong.push("an entry is neither sent nor waiting for its user");
    for (const { request, subject } of outbox.entries()) {
      if (KINDS.some((kind) => records.lookup(kind, subject.id))) waiting.add(markOf(request.body));
    }

    // As on a return to the app: the lists are fetched again, and nothing else.
    await queryClient.cancelQueries();
    for (const kind of KINDS) {
      for (const record of await phone.open(kind, {}, Infinity)) {
        const pending = records.store
          .getState()
          .pending.some(({ after }) => after.id === record.id);
        if (!pending && !isDeepStrictEqual(records.lookup(kind, record.id), record))
          wrong.push(`${record.id} is shown wrongly`);
        if (!applied.get(markOf(record))?.has(`${record.id} ${record.updated_at}`))
          wrong.push(`${record.id} is nobody's write`);
      }
    }
    phone.session.stop();
  }

  const copies = (mark: string) => (applied.get(mark)?.size ?? 0) + Number(waiting.has(mark));
  const marks = [...calledSaved];
  return {
    ...stats,
    saved: marks.length,
    waiting: waiting.size,
    lost: marks.filter((mark) => copies(mark) === 0),
    doubled: marks.filter((mark) => copies(mark) > 1),
    wrong,
  };
}
