import type { Organization } from "./organization";
import type { Profile } from "./profile";

/** Who is reading or writing, and for which hotel. */
export type Caller = { profile: Pick<Profile, "id" | "role">; organization: Organization };
