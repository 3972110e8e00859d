import { differences, Refusal, type Values } from "@placecard/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiAnswer, ApiClient } from "../api/api-client";
import type { Cabinet } from "../device/device";
import type { OutboxEntry } from "./entry";
import type { Outbox } from "./outbox";
import type { OwnVersions } from "./own-versions";

/** The file that is on its way, and how much of it has gone, from 0 to 1. */
export type Uploading = { key: string | null; share: number };

export type Delivery = {
  /** Takes one entry to the server. Throws when it should be tried again. */
  deliver(entry: OutboxEntry): Promise<void>;
  uploading: StoreApi<Uploading>;
  /** The entry that was sent last. While it is in the outbox and not refused, the server may or may not have it. */
  unanswered: StoreApi<{ key: string | null }>;
};

type Options = {
  outbox: Outbox;
  client: ApiClient;
  cabinet: Cabinet;
  ownVersions: OwnVersions;
  /** Runs before the entry leaves the outbox, so that its record is never missing from the screen. */
  onAccepted(entry: OutboxEntry, answer: ApiAnswer): Promise<void>;
  onRefused(entry: OutboxEntry, refusal: Refusal): Promise<void>;
  stopped: AbortSignal;
};

/** Sending it again unchanged cannot help. An ended session and a busy server pass by themselves. */
function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && ![401, 429, 500, 503].includes(error.status);
}

/** A colleague made the very same change, as when two people tick one task. */
function isAlreadySo(
  { request, fileType }: OutboxEntry,
  { details: { current } }: Refusal,
): boolean {
  return (
    Boolean(current) &&
    !fileType &&
    Object.keys(differences(current as object, request.body ?? {})).length === 0
  );
}

/** The records that the entry expected to make, where the answer links to one that was there already. */
function foundInstead(
  { effects }: OutboxEntry,
  { data, touched }: ApiAnswer,
): [guessed: string, real: string][] {
  return effects.flatMap(({ entity, id, before }) => {
    const real = (data as Values | undefined)?.[`${entity}_id`];
    return !before && typeof real === "string" && !touched.some((touch) => touch.id === id)
      ? [[id, real]]
      : [];
  });
}

export function createDelivery({
  outbox,
  client,
  cabinet,
  ownVersions,
  onAccepted,
  onRefused,
  stopped,
}: Options): Delivery {
  const unanswered = createStore(() => ({ key: null as string | null }));
  const uploading = createStore<Uploading>(() => ({ key: null, share: 0 }));

  async function send({
    key,
    request,
    subject,
    base,
    savedAt,
    fileType,
  }: OutboxEntry): Promise<ApiAnswer> {
    const common = { ...request, idempotencyKey: key, signal: stopped };
    if (!fileType) {
      const updated_at = base && (await ownVersions.advance(subject.id, base));
      return client.send({ ...common, body: { ...request.body, updated_at, saved_at: savedAt } });
    }

    const file = await cabinet.formPart(subject.id, fileType);
    if (!file) throw new Refusal("unreadable", "The file is no longer on this device");
    const body = new FormData();
    for (const [name, value] of Object.entries(request.body ?? {}))
      body.append(name, String(value));
    body.append("file", file);
    const onProgress = (share: number): void => uploading.setState({ key, share });
    return client
      .send({ ...common, body, onProgress })
      .finally(() => uploading.setState({ key: null }));
  }

  async function deliver(entry: OutboxEntry): Promise<void> {
    try {
      if (!entry.fileType) unanswered.setState({ key: entry.key });
      const answer = await send(entry);
      // After a kill anywhere below, the entry is sent again and gets the same answer.
      await ownVersions.note(entry, answer.touched).catch(() => {
        // The outbox has filled storage, and only its entries' leaving frees any.
      });
      await onAccepted(entry, answer);
      for (const [guessed, real] of foundInstead(entry, answer))
        await outbox.repoint(guessed, real, entry.key);
      await outbox.remove([entry.key]);
    } catch (error) {
      if (!isFinal(error)) throw error;
      // A notification that is gone has nothing left to mark, and nobody typed anything.
      if (entry.action === "read") return outbox.remove([entry.key]);
      await onRefused(entry, error);
      if (isAlreadySo(entry, error)) return outbox.remove([entry.key]);
      await outbox.setRefusal(entry.key, error.toJSON());
    }
  }

  return { deliver, uploading, unanswered };
}
