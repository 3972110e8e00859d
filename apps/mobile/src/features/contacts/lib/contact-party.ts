import type { Contact } from "@placecard/domain";

import type { Party } from "@/shared/lib/device/reaching";

/** A talk with a contact is recorded on their account. */
export function partyOf({ full_name, account_id }: Contact): Party | undefined {
  return account_id
    ? { name: full_name, parent: { entity: "account", id: account_id } }
    : undefined;
}
