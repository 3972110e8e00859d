import type { Siblings } from "./device";

export const siblings: Siblings = {
  exclusively: async (name, work) => navigator.locks.request(name, work),
  onChange(prefix, listener) {
    const hear = ({ key }: StorageEvent): void => {
      if (key?.startsWith(prefix)) listener();
    };
    window.addEventListener("storage", hear);
    return () => window.removeEventListener("storage", hear);
  },
};
