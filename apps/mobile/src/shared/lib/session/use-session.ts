import type { Identity } from "@placecard/domain";
import { createContext, use } from "react";
import { useStore } from "zustand";

import type { SessionControl } from "./session";
import type { Workspace } from "./workspace";

export const SessionContext = createContext<SessionControl | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useSessionControl(): SessionControl {
  const session = use(SessionContext);
  if (!session) throw new Error("There is no session outside the root layout");
  return session;
}

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error("There is no workspace outside the signed-in routes");
  return workspace;
}

export function useIdentity(): Identity {
  return useStore(useWorkspace().identity);
}

export function useOffline(): boolean {
  return useStore(useSessionControl().connection.store, (state) => state.offline);
}
