import {
  type CodeCredentials,
  type CodeRequest,
  type Credentials,
  type Endpoint,
  health,
  type Identity,
  login,
  loginWithCode,
  type PasswordReset,
  requestCode,
  resetPassword,
  type Session,
} from "@placecard/domain";
import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

import {
  type ApiClient,
  call,
  type Connect,
  type TokenSource,
  Unreachable,
} from "../api/api-client";
import { type Connection, watchConnection } from "../api/connection";
import { createTokenSource } from "../api/token-source";
import type { Device } from "../device/device";
import { makingRoom, openShelf } from "../device/shelf";
import { trackOwedSignOut } from "./owed-sign-out";
import { openWorkspace, PAGES_SHELF, type Workspace } from "./workspace";

export type SessionState = {
  /** False until storage has been read. */
  started: boolean;
  address: string | null;
  workspace: Workspace | null;
  /** The server ended the last session, rather than its user. */
  expired: boolean;
};

export type SessionControl = {
  store: StoreApi<SessionState>;
  connection: Connection;
  chooseServer(address: string): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  requestCode(request: CodeRequest): Promise<void>;
  signInWithCode(credentials: CodeCredentials): Promise<void>;
  /** Also signs in. */
  resetPassword(reset: PasswordReset): Promise<void>;
  signOut(): Promise<void>;
  /** Ends all work, as when the app closes. */
  stop(): void;
};

type Options = { connect: Connect; device: Device; fixedAddress?: string };

type Entry = {
  address: string;
  identity: Identity;
  remembered: boolean;
  accessToken: string | null;
  refreshToken: string | null;
};

/** Opens the remembered session from storage alone, so that a start never waits for the network. */
export function startSession({ connect, device, fixedAddress }: Options): SessionControl {
  const servers = openShelf<string>(device.storage, "server");
  const remembered = openShelf<Identity>(device.storage, "remembered");
  const pages = openShelf(device.storage, PAGES_SHELF);
  const store = createStore<SessionState>(() => ({
    started: false,
    address: null,
    workspace: null,
    expired: false,
  }));
  let current: Entry | null = null;
  let stopped = false;

  const clientFor = (address: string, tokens?: TokenSource): ApiClient =>
    connect({ address, tokens, onReach: connection.report });
  const connection = watchConnection(async () => {
    const { address } = store.getState();
    if (address) await call(clientFor(address), health);
  });
  const owed = trackOwedSignOut(
    { ...device, storage: makingRoom(device.storage, pages.clear) },
    clientFor,
  );

  async function enter(entry: Entry): Promise<void> {
    const { address } = entry;
    const identity = createStore(() => entry.identity);
    const tokens = createTokenSource({
      ...entry,
      client: clientFor(address),
      userId: entry.identity.profile.id,
      onRenewed({ profile, organization }) {
        identity.setState((previous) => replaceEqualDeep(previous, { profile, organization }));
        if (entry.remembered && current === entry)
          remembered.put(address, identity.getState()).catch(() => undefined);
      },
      onEnded: () => void (current === entry && leave(true)),
    });
    current = entry;
    const workspace = await openWorkspace({
      ...entry,
      identity,
      client: clientFor(address, tokens),
      connection,
      device,
    });
    // Opening takes a while, in which the app may have closed, or another tab signed out.
    if (stopped || current !== entry) workspace.close();
    else store.setState({ workspace, expired: false });
  }

  async function isRemembered({ address, identity }: Entry): Promise<boolean> {
    return (await remembered.get(address))?.profile.id === identity.profile.id;
  }

  async function leave(expired: boolean): Promise<void> {
    const [entry, { workspace }] = [current, store.getState()];
    current = null;
    workspace?.close();
    store.setState({ workspace: null, expired });
    // Another tab may have signed someone else in, who stays remembered.
    if (entry && (await isRemembered(entry))) await remembered.clear();
    await workspace?.forget();
  }

  /** The app may have been killed as they left, before it had cleared up. */
  async function forgetLastUser(): Promise<void> {
    await Promise.all([remembered.clear(), pages.clear()]);
  }

  async function restore(): Promise<void> {
    const address = fixedAddress ?? (await servers.get("address")) ?? null;
    store.setState({ address });
    if (address && (await owed.isOwedTo(address))) await forgetLastUser();
    const identity = address && (await remembered.get(address));
    if (identity)
      await enter({
        address,
        identity,
        remembered: true,
        accessToken: null,
        refreshToken: await device.vault.read(),
      });
    // A session that was not remembered ended with the app, and could not clear up.
    else void Promise.all([owed.pay(), device.cabinet.forgetDownloads()]);
  }

  async function signInBy<Body extends { remember_me: boolean }>(
    route: Endpoint<Session, undefined, Body>,
    credentials: Body,
  ): Promise<void> {
    const address = store.getState().address ?? "";
    // Its answer clears the cookie, so it must not arrive after the new one is set.
    await owed.pay();
    if (await owed.isOwedTo(address)) throw new Unreachable();
    const { access_token, refresh_token, ...identity } = await call(clientFor(address), route, {
      body: credentials,
    });
    await owed.writeOff();
    await forgetLastUser();
    if (credentials.remember_me) {
      await device.vault.keep(refresh_token);
      await remembered.put(address, identity);
    }
    await enter({
      address,
      identity,
      remembered: credentials.remember_me,
      accessToken: access_token,
      refreshToken: refresh_token,
    });
  }

  async function followSibling(): Promise<void> {
    if (current?.remembered && !(await isRemembered(current))) await leave(false);
  }

  const stops = [
    () => (stopped = true),
    connection.stop,
    connection.onReconnect(() => void owed.pay()),
    device.siblings.onChange(remembered.prefix, () => void followSibling()),
    () => store.getState().workspace?.close(),
  ];
  void restore().finally(() => store.setState({ started: true }));

  return {
    store,
    connection,
    async chooseServer(address) {
      await servers.put("address", address);
      store.setState({ address });
    },
    signIn: (credentials) => signInBy(login, credentials),
    requestCode: (body) => call(clientFor(store.getState().address ?? ""), requestCode, { body }),
    signInWithCode: (credentials) => signInBy(loginWithCode, credentials),
    resetPassword: (reset) => signInBy(resetPassword, reset),
    async signOut() {
      if (!current) return;
      await owed.owe(current.address, current.refreshToken);
      await leave(false);
      void owed.pay();
    },
    stop: () => stops.forEach((stop) => stop()),
  };
}
