// A browser makes room for its keyboard itself. The library would follow nothing here, at a cost to every form.

import type { ReactNode } from "react";

function Unmoved({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export { Unmoved as KeyboardProvider, Unmoved as KeyboardStickyView };
export { ScrollView as KeyboardAwareScrollView } from "react-native";
