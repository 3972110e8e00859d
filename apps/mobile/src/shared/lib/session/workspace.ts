import { type Identity, recordKinds } from "@placecard/domain";
import { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

import type { ApiClient } from "../api/api-client";
import type { Connection } from "../api/connection";
import { createLanding } from "../data/landing";
import { type Records, trackRecords } from "../data/records";
import { keepPages } from "../data/saved-pages";
import type { Device } from "../device/device";
import { makingRoom, openShelf, type Shelf } from "../device/shelf";
import { createDelivery, type Delivery } from "../sync/delivery";
import { type Drafts, openDrafts } from "../sync/drafts";
import type { OutboxEntry } from "../sync/entry";
import { openOutbox, type Outbox } from "../sync/outbox";
import { trackOwnVersions } from "../sync/own-versions";
import { type Sender, startSender } from "../sync/sender";
import { createWrites, type Writes } from "../sync/writes";

/** Everything that belongs to one signed-in user. The next user gets another, so nothing can cross. */
export type Workspace = {
  identity: StoreApi<Identity>;
  /** Without remember-me, pages stay in memory. */
  remembered: boolean;
  client: ApiClient;
  /** Whatever is put in its storage takes the saved pages' room, if it must. */
  device: Device;
  queryClient: QueryClient;
  records: Records;
  outbox: Outbox;
  uploading: Delivery["uploading"];
  unanswered: Delivery["unanswered"];
  drafts: Drafts;
  writes: Writes;
  /** Sends what waits, now. */
  sync(): Promise<void>;
  /** Writes what was just fetched to storage now, rather than shortly. */
  savePages(): Promise<void>;
  /** Stops all work and leaves storage as it is. */
  close(): void;
  /** Removes the copies of the server's data. Unsent work and drafts stay for the user's return. */
  forget(): Promise<void>;
};

type Options = Pick<Workspace, "identity" | "remembered" | "client" | "device"> & {
  address: string;
  connection: Connection;
};

export const PAGES_SHELF = "page";

const FRESH_FOR_MS = 10_000;

export async function openWorkspace({
  address,
  identity,
  remembered,
  client,
  connection,
  device,
}: Options): Promise<Workspace> {
  const { siblings, cabinet, newId } = device;
  const storage = makingRoom(device.storage, forget);
  const shelf = <T>(name: string, within = storage): Shelf<T> =>
    openShelf(within, name, address, identity.getState().profile.id);
  const closing = new AbortController();
  const stopped = closing.signal;

  const queryClient = new QueryClient({
    // The connection is ours to watch: the device can think itself online behind a Wi-Fi portal.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: FRESH_FOR_MS, gcTime: Infinity },
    },
  });
  const pages = remembered
    ? await keepPages(queryClient, shelf(PAGES_SHELF, device.storage))
    : null;

  async function forget(): Promise<void> {
    await Promise.all([pages?.clear(), cabinet.forgetDownloads()]);
  }

  const outboxShelf = shelf<OutboxEntry>("outbox");
  const outbox = await openOutbox({ shelf: outboxShelf, newId, dropFile: cabinet.drop });
  const records = trackRecords(queryClient, outbox);
  const drafts = await openDrafts(shelf("draft"), (id) =>
    recordKinds.some((kind) => records.lookup(kind, id)),
  );
  const ownVersions = trackOwnVersions(shelf("own-version"));
  if (outbox.entries().length === 0) void ownVersions.forgetOld();

  const landing = createLanding(queryClient, records, identity.getState);
  const { deliver, uploading, unanswered } = createDelivery({
    outbox,
    client,
    cabinet,
    ownVersions,
    stopped,
    async onAccepted(entry, answer) {
      await landing.accepted(entry, answer);
      await pages?.flush();
    },
    onRefused: landing.refused,
  });

  const startLane = (lane: "records" | "files"): Sender =>
    startSender({
      outbox,
      deliver,
      stopped,
      takes: ({ fileType }) => (fileType ? "files" : "records") === lane,
      exclusively: (work) => siblings.exclusively(outboxShelf.prefix + lane, work),
      // Without signal each fetch would only fail, and `catchUp` makes them all when it returns.
      onPause: () => connection.store.getState().offline || landing.settle(),
    });
  // Files have a lane of their own, so that a slow photo never holds up a tick.
  const lanes = { records: startLane("records"), files: startLane("files") };

  async function followSibling(): Promise<void> {
    const waiting = outbox.entries().length;
    await outbox.reload();
    if (outbox.entries().length < waiting) await queryClient.invalidateQueries();
  }

  async function catchUp(): Promise<void> {
    await lanes.records.paused();
    await queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  const stops = [
    () => closing.abort(),
    records.stop,
    () => pages?.stop(),
    () => queryClient.clear(),
    siblings.onChange(outboxShelf.prefix, () => void followSibling()),
    // A sender paces itself, so it hears of every reconnection, and before the refetch that waits for it.
    connection.store.subscribe(
      ({ offline }) => offline || Object.values(lanes).forEach((lane) => lane.nudge()),
    ),
    connection.onReconnect(() => void catchUp()),
  ];

  return {
    identity,
    remembered,
    client,
    device: { ...device, storage },
    queryClient,
    records,
    outbox,
    uploading,
    unanswered,
    drafts,
    writes: createWrites({ outbox, records, identity: identity.getState, newId }),
    async sync() {
      await lanes.records.flush();
      await lanes.files.flush();
    },
    savePages: async () => pages?.flush(),
    close: () => stops.forEach((stop) => stop()),
    forget,
  };
}
