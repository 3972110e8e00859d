import { useEffect, useState } from "react";

import { useIdentity } from "../session/use-session";
import { openShelf } from "./shelf";
import { thisDevice } from "./this-device";

const shelf = openShelf<string>(thisDevice.storage, "choice");

/** A choice of view that this device remembers for the user. */
export function useRemembered<T extends string>(
  name: string,
  fallback: T,
): [T, (value: T) => void] {
  const key = `${useIdentity().profile.id} ${name}`;
  const [value, setValue] = useState<T>();
  useEffect(
    () => void shelf.get(key).then((stored) => setValue((chosen) => chosen ?? (stored as T))),
    [key],
  );

  function choose(chosen: T): void {
    setValue(chosen);
    shelf.put(key, chosen).catch(() => undefined);
  }
  return [value ?? fallback, choose];
}
