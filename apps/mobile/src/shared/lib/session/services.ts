import type { Notification } from "@placecard/domain";
import { createContext, use } from "react";

import type { Connect } from "../api/api-client";

export type OfferedLogin = { label: string; email: string; password: string };

/** For an operator's own push service. Without one, the open app still hears of everything. */
export type PushChannel = {
  /** Gives this device's token, or null when the user or the service refuses. */
  register(): Promise<string | null>;
  /** Gives the function that stops listening. */
  onMessage(listener: (message: Notification) => void): () => void;
};

/** What an entry point hands to the app. */
export type AppServices = {
  connect: Connect;
  push?: PushChannel;
  /** The server, where it is not the user's to choose. */
  address?: string;
  /** Accounts that the sign-in screen offers with one tap. */
  logins?: OfferedLogin[];
};

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("The app must be started through registerApp");
  return services;
}
