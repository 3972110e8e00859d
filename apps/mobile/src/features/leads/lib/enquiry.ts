import { useState } from "react";

import { useSpaces } from "@/features/diary/lib/use-diary";

/** What a client asks for. A lead passes it on to its deal. */
export const enquiryNames = ["event_date", "guests", "guest_rooms"] as const;

/** A hotel without spaces gets these fields too once one has a value, so that a pasted one can be put right. */
export function useShowsEnquiry(values: readonly unknown[]): boolean {
  const hasValue = values.some(Boolean);
  const [hadValue, setHadValue] = useState(hasValue);
  if (hasValue && !hadValue) setHadValue(true);
  return useSpaces().length > 0 || hadValue;
}
