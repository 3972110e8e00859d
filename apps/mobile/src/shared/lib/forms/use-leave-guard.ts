import { useNavigation, useRoute } from "expo-router";
import {
  type NavigationAction,
  StackActions,
  usePreventRemove,
} from "expo-router/react-navigation";
import { useRef, useState } from "react";

export type LeaveGuard = {
  /** The user tried to leave, and has not answered yet. */
  asking: boolean;
  stay(): void;
  leave(): void;
  /** Lets the screen go from now on, once its work is saved. */
  lift(): void;
};

/** Holds a screen against Cancel, a swipe and Android's back button while it has unsaved work. */
export function useLeaveGuard(unsaved: boolean, onDiscard: () => void): LeaveGuard {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const lifted = useRef(false);

  function ask(action: NavigationAction): void {
    // The side rail also leaves a form that other screens cover. Its question is asked in sight of it.
    const routes = navigation.getState()?.routes ?? [];
    const covers = routes.length - 1 - routes.findIndex((route) => route.key === key);
    if (covers > 0) navigation.dispatch(StackActions.pop(covers));
    setHeld(action);
  }

  function lift(): void {
    lifted.current = true;
  }

  usePreventRemove(unsaved, ({ data }) =>
    lifted.current ? navigation.dispatch(data.action) : ask(data.action),
  );

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave() {
      onDiscard();
      lift();
      if (held) navigation.dispatch(held);
    },
    lift,
  };
}
