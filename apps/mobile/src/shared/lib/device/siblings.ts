import type { Siblings } from "./device";

/** A phone runs one copy of the app. */
export const siblings: Siblings = {
  exclusively: (_name, work) => work(),
  onChange: () => () => undefined,
};
