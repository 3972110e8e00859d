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
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [
        navigation.addListener("focus", listener),
        store.subscribe(() => navigation.isFocused() && listener()),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  const slice = useSyncExternalStore(subscribe, () => select(store.getState()));

  const [, redraw] = useReducer((count: number) => count + 1, 0);
  // Not `useEffectEvent`, which within `memo` keeps its first values.
  const drawn = useRef({ select, slice });
  useEffect(() => {
    drawn.current = { select, slice };
  });
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(() => {
      if (navigation.isFocused()) return;
      timer ??= setTimeout(() => {
        timer = undefined;
        if (drawn.current.select(store.getState()) !== drawn.current.slice) startTransition(redraw);
      }, CATCH_UP_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, navigation]);

  return slice;
}
