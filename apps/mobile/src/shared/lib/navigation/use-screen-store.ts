import { useNavigation } from "expo-router/react-navigation";
import { useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand/vanilla";

const CATCH_UP_MS = 250;

/**
 * Like `useStore`, but a covered screen hears of a change a moment later, or as it is uncovered.
 * A tap then waits only for the open screen to be drawn.
 */
export function useScreenStore<State, Slice>(
  store: StoreApi<State>,
  select: (state: State) => Slice,
): Slice {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tell(): void {
        clearTimeout(timer);
        timer = undefined;
        listener();
      }
      const stops = [
        () => clearTimeout(timer),
        navigation.addListener("focus", tell),
        store.subscribe(() => {
          if (navigation.isFocused()) tell();
          else timer ??= setTimeout(tell, CATCH_UP_MS);
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
