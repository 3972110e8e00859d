import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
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
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const lifted = useRef(false);

  usePreventRemove(unsaved, ({ data }) =>
    lifted.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    asking: held !== null,
    stay: () => setHeld(null),
    leave() {
      onDiscard();
      if (held) navigation.dispatch(held);
    },
    lift() {
      lifted.current = true;
    },
  };
}
