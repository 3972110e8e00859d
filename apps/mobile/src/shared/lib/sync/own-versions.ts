import { DAY_MS, type Touch } from "@placecard/domain";

import type { Shelf } from "../device/shelf";
import type { OutboxEntry } from "./entry";

const KEPT_MS = 30 * DAY_MS;

/** A run of versions of one record in which every step was this user's own write. */
export type OwnRun = { earlier: string[]; latest: string };

/**
 * Keeps users from conflicting with themselves. Queued edits, open forms and drafts keep the base
 * that they saw, and it is moved past the user's own writes when the edit is sent.
 */
export type OwnVersions = {
  note(entry: OutboxEntry, touched: Touch[]): Promise<void>;
  advance(id: string, base: string): Promise<string>;
  forgetOld(): Promise<void>;
};

export function trackOwnVersions(shelf: Shelf<OwnRun>): OwnVersions {
  return {
    async note(entry, touched) {
      for (const { id, before, after } of touched) {
        const run = await shelf.get(id);
        if (run && (run.latest === after || run.earlier.includes(after))) continue;
        // Until the server has a new record, it carries the time when it was made on the device.
        const from =
          before ?? String(entry.effects.find((effect) => effect.id === id)?.patch.updated_at);
        await shelf.put(id, {
          earlier: run?.latest === from ? [...run.earlier, from] : [from],
          latest: after,
        });
      }
    },
    async advance(id, base) {
      const run = await shelf.get(id);
      return run?.earlier.includes(base) ? run.latest : base;
    },
    async forgetOld() {
      const old = (await shelf.read()).filter(
        ({ value }) => Date.parse(value.latest) < Date.now() - KEPT_MS,
      );
      await shelf.remove(old.map(({ name }) => name));
    },
  };
}
