import { randomUUID } from "node:crypto";

import {
  type Credentials,
  invalidCredentials,
  notAuthorized,
  type Organization,
  type Profile,
  type Role,
  startingCategories,
  startingTaskTypes,
  unauthenticated,
} from "@placecard/domain";

import { Store } from "./store";

type Account = { id: string; email: string; password: string; store: Store };

/** The stand-in's organizations, accounts and sessions. */
export class Accounts {
  readonly stores = new Map<string, Store>();
  private readonly accounts: Account[] = [];
  /** By refresh token. */
  private readonly sessions = new Map<string, Account>();
  /** Each access token's refresh token. */
  private readonly accessTokens = new Map<string, string>();

  addOrganization(input: Pick<Organization, "name" | "time_zone" | "currency" | "region">) {
    const id = randomUUID();
    const lists = { categories: startingCategories, task_types: startingTaskTypes };
    this.stores.set(id, new Store({ ...input, ...lists, id, staff_assign_tasks: false }));
    return id;
  }

  addUser(user: {
    organization: string;
    email: string;
    name: string;
    password: string;
    role?: Role;
  }) {
    const { email, password, role } = user;
    const id = randomUUID();
    const store = this.stores.get(user.organization)!;
    this.accounts.push({ id, email, password, store });
    if (role) {
      const now = new Date().toISOString();
      const profile: Profile = {
        id,
        org_id: user.organization,
        full_name: user.name,
        email,
        role,
        team_photo_url: null,
        active: true,
        created_at: now,
        updated_at: now,
      };
      store.table("profile").set(id, profile);
    }
    return id;
  }

  deactivate(userId: string) {
    const account = this.accounts.find(({ id }) => id === userId)!;
    account.store
      .table("profile")
      .set(userId, { ...this.activeProfile(account)!, active: false } as Profile);
  }

  expireAccessTokens() {
    this.accessTokens.clear();
  }

  endSessions() {
    this.sessions.clear();
  }

  get openSessions() {
    return this.sessions.size;
  }

  private activeProfile(account: Account | undefined) {
    const profile = account?.store.table("profile").get(account.id) as Profile | undefined;
    return profile?.active ? profile : undefined;
  }

  private sessionOf(refreshToken: string | undefined) {
    const account = this.sessions.get(refreshToken ?? "");
    const profile = this.activeProfile(account);
    if (!account || !profile) throw unauthenticated();
    return {
      store: account.store,
      profile,
      organization: account.store.organization,
      refreshToken,
    };
  }

  signIn({ email, password }: Credentials) {
    const account = this.accounts.find(
      (each) => each.email === email && each.password === password,
    );
    if (!account) throw invalidCredentials();
    if (!this.activeProfile(account)) throw notAuthorized();
    const refreshToken = randomUUID();
    this.sessions.set(refreshToken, account);
    return this.renew(refreshToken);
  }

  renew(refreshToken: string) {
    const { profile, organization } = this.sessionOf(refreshToken);
    const accessToken = randomUUID();
    this.accessTokens.set(accessToken, refreshToken);
    return { access_token: accessToken, refresh_token: refreshToken, profile, organization };
  }

  signOut(token: string) {
    const refreshToken = this.accessTokens.get(token) ?? token;
    const account = this.sessions.get(refreshToken);
    if (account?.store.feed.pushSessions.get(account.id) === refreshToken)
      account.store.feed.choose(account.id, { push_token: null });
    this.sessions.delete(refreshToken);
  }

  authenticate(accessToken: string) {
    return this.sessionOf(this.accessTokens.get(accessToken));
  }
}
