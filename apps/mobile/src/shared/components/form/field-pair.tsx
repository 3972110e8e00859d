import { Children, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Box } from "../ui/elements";

const NARROWEST = { even: 150, uneven: 108 };

type FieldPairProps = {
  /** The second is the shorter, as a time is beside its date. */
  uneven?: boolean;
  children: ReactNode;
};

/** Two short fields side by side, or one above the other where the text would not fit. */
export function FieldPair({ uneven, children }: FieldPairProps): ReactNode {
  const narrowest = uneven ? NARROWEST.uneven : NARROWEST.even;
  const minWidth = Math.min(270, narrowest * useWindowDimensions().fontScale);
  return (
    <Box className="flex-row flex-wrap gap-x-2 gap-y-4">
      {Children.map(children, (field, index) => (
        <Box className={uneven && index === 0 ? "flex-[3]" : "flex-[2]"} style={{ minWidth }}>
          {field}
        </Box>
      ))}
    </Box>
  );
}
