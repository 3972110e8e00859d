import { useNavigation } from "expo-router/react-navigation";
import {
  startTransition,
  useCallback,
  useEffect,
  useReducer,
  useRef,
  useSyncExternalStore,
} from "react";
import type { StoreApi } from "zustand/vanilla";

const CATCH_UP_MS = 250;

/**
 * Like `useStore`, but a covered screen is drawn again a moment later, in a transition, or as it is
 * uncovered. A tap then waits only for the open screen to be drawn.
 */
export function useScreenStore<State, Slice>(
  store: StoreApi<State>,
  select: (state: State) => Slice,
): Slice {
  const navigation = useNavigation();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  // Not `useEffectEvent`, which within `memo` keeps its first values.
  const isBehind = useRef((): boolean => false);

  const subscribe = useCallback(
    (listener: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function catchUp(): void {
        timer = undefined;
        if (isBehind.current()) startTransition(redraw);
      }
      const stops = [
        navigation.addListener("focus", listener),
        store.subscribe(() => {
          if (navigation.isFocused()) listener();
          else timer ??= setTimeout(catchUp, CATCH_UP_MS);
        }),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );

  const slice = useSyncExternalStore(subscribe, () => select(store.getState()));
  useEffect(() => {
    isBehind.current = () => select(store.getState()) !== slice;
  });
  return slice;
}
