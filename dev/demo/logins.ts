import type { Role } from "@placecard/domain";

export const DEMO_PASSWORD = "alderquay-demo";

export type DemoLogin = { name: string; email: string; job: string; role?: Role; admin?: boolean };

/** Everyone here is invented. The app's dev entry reads this file too, so it imports no code. */
export const demoLogins = {
  nadia: { name: "Nadia Haddad", email: "nadia@example.com", job: "Manager", role: "manager" },
  tomas: { name: "Tomás Reis", email: "tomas@example.com", job: "Sales", role: "staff" },
  mei: { name: "Mei Chow", email: "mei@example.com", job: "Sales", role: "staff" },
  olga: { name: "Olga Petrenko", email: "olga@example.com", job: "Operations", role: "staff" },
  arjun: { name: "Arjun Nair", email: "arjun@example.com", job: "Administrator", admin: true },
  freya: {
    name: "Freya Lund",
    email: "freya@example.com",
    job: "Empty hotel",
    role: "manager",
    admin: true,
  },
} satisfies Record<string, DemoLogin>;
