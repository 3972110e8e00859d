import type { Identity } from "@placecard/domain";
import { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";

import type { ApiClient } from "../api/api-client";
import type { Connection } from "../api/connection";
import { createLanding } from "../data/landing";
import { type Records, trackRecords } from "../data/records";
import { keepPages } from "../data/saved-pages";
import type { Device } from "../device/device";
import { openShelf, type Shelf } from "../device/shelf";
import type { OutboxEntry } from "../sync/entry";
import { openOutbox, type Outbox } from "../sync/outbox";
import { trackOwnVersions } from "../sync/own-versions";
import { startSender } from "../sync/sender";
import { createWrites, type Writes } from "../sync/writes";

/** Everything that belongs to one signed-in user. The next user gets another, so nothing can cross. */
export type Workspace = {
  identity: StoreApi<Identity>;
  client: ApiClient;
  queryClient: QueryClient;
  records: Records;
  outbox: Outbox;
  writes: Writes;
  /** Sends what waits, now. */
  sync(): Promise<void>;
  /** Stops all work and leaves storage as it is. */
  close(): void;
  /** Removes the copies of the server's data. Unsent work stays for the user's return. */
  forget(): Promise<void>;
};

type Options = {
  address: string;
  identity: StoreApi<Identity>;
  /** Without remember-me, pages stay in memory. */
  remembered: boolean;
  client: ApiClient;
  connection: Connection;
  device: Device;
};

const FRESH_FOR_MS = 10_000;

export async function openWorkspace({
  address,
  identity,
  remembered,
  client,
  connection,
  device,
}: Options): Promise<Workspace> {
  const { storage, siblings, newId } = device;
  const shelf = <T>(name: string): Shelf<T> =>
    openShelf(storage, name, address, identity.getState().profile.id);

  const queryClient = new QueryClient({
    // The connection is ours to watch: the device can think itself online behind a Wi-Fi portal.
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: FRESH_FOR_MS, gcTime: Infinity },
    },
  });
  const pages = remembered ? await keepPages(queryClient, shelf("page")) : null;
  const forget = async (): Promise<void> => pages?.clear();

  const outboxShelf = shelf<OutboxEntry>("outbox");
  const outbox = await openOutbox({ shelf: outboxShelf, newId, makeRoom: forget });
  const ownVersions = trackOwnVersions(shelf("own-version"));
  if (outbox.entries().length === 0) void ownVersions.forgetOld();

  const records = trackRecords(queryClient, outbox);
  const landing = createLanding(queryClient, records, identity.getState);
  const sender = startSender({
    outbox,
    client,
    ownVersions,
    exclusively: (work) => siblings.exclusively(outboxShelf.prefix, work),
    async onAccepted(entry, answer) {
      await landing.accepted(entry, answer);
      await pages?.flush();
    },
    onRefused: landing.refused,
    onPause: landing.settle,
  });

  async function followSibling(): Promise<void> {
    const waiting = outbox.entries().length;
    await outbox.reload();
    if (outbox.entries().length < waiting) await queryClient.invalidateQueries();
  }

  const stops = [
    sender.stop,
    records.stop,
    () => pages?.stop(),
    () => queryClient.clear(),
    siblings.onChange(outboxShelf.prefix, () => void followSibling()),
    connection.onReconnect(() => {
      void sender
        .flush()
        .then(() => queryClient.invalidateQueries(undefined, { cancelRefetch: false }));
    }),
  ];

  return {
    identity,
    client,
    queryClient,
    records,
    outbox,
    writes: createWrites({ outbox, records, identity: identity.getState, newId }),
    sync: sender.flush,
    close: () => stops.forEach((stop) => stop()),
    forget,
  };
}
