import { Children, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Box } from "../ui/elements";

const NARROWEST = 150;

/** Two short fields side by side, or one above the other where the text would not fit. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const minWidth = Math.min(280, NARROWEST * useWindowDimensions().fontScale);
  return (
    <Box className="flex-row flex-wrap gap-x-2 gap-y-4">
      {Children.map(children, (field) => (
        <Box className="flex-1" style={{ minWidth }}>
          {field}
        </Box>
      ))}
    </Box>
  );
}
