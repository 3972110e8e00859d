import type { Parent } from "@placecard/domain";

/** Who is being reached, and the record that the talk belongs to. */
export type Party = {
  name: string;
  parent: Parent;
  /** The follow-up that the user started from. */
  followUpId?: string;
};

export type Reach = Party & { way: "call" | "whatsApp" | "visit" };

/** Runs `leave`, which opens the other app, with whatever must come before and after. */
type Escort = (reach: Reach, leave: () => Promise<unknown>) => Promise<void>;

let escort: Escort | null = null;

/** Lets a feature hear of every call, message and visit, from whichever screen. */
export function escortReaches(next: Escort): () => void {
  escort = next;
  return () => void (escort = null);
}

export async function reachOut(reach: Reach, leave: () => Promise<unknown>): Promise<void> {
  await (escort ? escort(reach, leave) : leave());
}
