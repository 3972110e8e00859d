import type { Notification } from "@placecard/domain";

type Listener = (message: Notification) => void;

export type LocalPushChannel = {
  register(): Promise<string | null>;
  onMessage(listener: Listener): () => void;
  /** What a push service would do with a message for this token. */
  deliver(token: string | null, message: Notification): void;
};

/** A push channel that makes no network call. With a null token it refuses to register. */
export function createLocalPushChannel(
  ownToken: string | null = "local-push-token",
): LocalPushChannel {
  const listeners = new Set<Listener>();
  return {
    register: () => Promise.resolve(ownToken),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliver(token, message) {
      if (token && token === ownToken) listeners.forEach((listener) => listener(message));
    },
  };
}
