import { createContext, use } from "react";

import type { Connect } from "../api/api-client";

export type OfferedLogin = { label: string; email: string; password: string };

/** What an entry point hands to the app. */
export type AppServices = {
  connect: Connect;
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
