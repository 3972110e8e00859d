// A browser makes room for its keyboard itself. The libraries would follow nothing here, at a cost to every form.

import type { ReactNode } from "react";

export {
  TextInput as KeyboardAwareInput,
  ScrollView as KeyboardAwareScrollView,
} from "react-native";

function Unmoved({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export { Unmoved as KeyboardProvider, Unmoved as KeyboardStickyView };

/** A browser would drop the focus at any scroll, also one that typing causes. */
export const dismissKeyboardOnDrag = "none";
