import { focusManager } from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { holdSession } from "./held-session";
import { useServices } from "./services";
import type { SessionControl } from "./session";

/** Runs the session for as long as the app is mounted, and tells it what the device notices. Null until it has started. */
export function useRunningSession(): SessionControl | null {
  const { connect, address } = useServices();
  const [running, setRunning] = useState<SessionControl | null>(null);

  useEffect(() => {
    const { session, started, release } = holdSession({ connect, address });
    let held = true;
    void started.then(() => held && setRunning(session));
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) session.connection.report(false);
      else session.connection.check();
    });
    const foreground = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      if (state === "active") void session.store.getState().workspace?.sync();
    });
    return () => {
      held = false;
      network.remove();
      foreground.remove();
      release();
    };
  }, [connect, address]);

  return running;
}
