import { randomUUID } from "node:crypto";

import { listQuery } from "@/shared/lib/data/queries";
import type { Device } from "@/shared/lib/device/device";
import { type SessionControl, startSession } from "@/shared/lib/session/session";

import { Network } from "../stand-in/network";
import type { Send } from "./exchange";
import { PASSWORD } from "./hotel";

/** The app without its screens: the real session, outbox and API client, over storage in memory. */
export class Phone {
  readonly stored = new Map<string, string>();
  readonly network: Network;
  secret: string | null = null;
  session: SessionControl;

  constructor(send: Send) {
    this.network = new Network(send);
  }

  readonly device: Device = {
    storage: {
      getItem: async (key) => this.stored.get(key) ?? null,
      setItem: async (key, value) => void this.stored.set(key, value),
      getAllKeys: async () => [...this.stored.keys()],
      multiGet: async (keys) => keys.map((key) => [key, this.stored.get(key) ?? null]),
      multiRemove: async (keys) => keys.forEach((key) => this.stored.delete(key)),
    },
    siblings: { exclusively: (_name, work) => work(), onChange: () => () => {} },
    vault: { read: async () => this.secret, keep: async (token) => void (this.secret = token) },
    cabinet: { forgetDownloads: async () => {} },
    newId: randomUUID,
  };

  get workspace() {
    return this.session.store.getState().workspace;
  }

  /** Opens the app, killing it first if it runs. */
  async start(device = this.device) {
    this.session?.stop();
    this.session = startSession({
      connect: this.network.connect,
      device,
      fixedAddress: "https://crm.example.com",
    });
    await new Promise((resolve) =>
      this.session.store.subscribe(({ started }) => started && resolve(null)),
    );
  }

  signIn({ email }, remember_me = true) {
    return this.session.signIn({ email, password: PASSWORD, remember_me });
  }

  /** Fetches a list, as its screen would. */
  async open(kind, filters = {}, pages = 1) {
    const { queryClient, client } = this.workspace;
    const data = await queryClient.fetchInfiniteQuery({
      ...listQuery(client, kind, filters),
      staleTime: 0,
      pages,
    });
    return data.pages.flatMap(({ items }) => items);
  }

  /** Ends every fault and sends what waits. */
  async reconnect() {
    await this.workspace.sync();
    this.network.always(undefined);
    await this.workspace.sync();
  }
}
