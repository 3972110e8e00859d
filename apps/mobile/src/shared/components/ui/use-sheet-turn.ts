import { createContext, use, useEffect, useState } from "react";
import { Platform } from "react-native";

/** iOS is still taking a sheet's window down when React has let go of it. */
export const DISMISSAL_MS = 150;

/** The sheets that open over the same thing, the app or another sheet. The first is on screen. */
export const SheetLineContext = createContext<(() => void)[]>([]);

/** Whether a sheet may be drawn. iOS never shows one that opens beside another, so there it waits. */
export function useSheetTurn(wanted: boolean): boolean {
  const line = use(SheetLineContext);
  const [called, setCalled] = useState(false);
  const inLine = wanted && Platform.OS === "ios";

  useEffect(() => {
    if (!inLine) return;
    const call = (): void => setCalled(true);
    if (line.push(call) === 1) call();
    return () => {
      line.splice(line.indexOf(call), 1);
      setCalled(false);
      setTimeout(() => line[0]?.(), DISMISSAL_MS);
    };
  }, [line, inLine]);

  return inLine ? called : wanted;
}
