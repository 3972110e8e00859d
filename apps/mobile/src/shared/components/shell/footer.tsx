import type { ReactNode } from "react";

import { useBottomClearance } from "@/shared/lib/theme/layout";

import { Box } from "../ui/elements";
import { KeyboardStickyView } from "../ui/keyboard";

/** Pins a screen's main buttons at its foot, above the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const bottom = useBottomClearance();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Box className="bg-page" style={{ paddingBottom: bottom + 16 }}>
        <Box className="w-full max-w-form flex-row flex-wrap gap-2 self-center px-5 pt-2">
          {children}
        </Box>
      </Box>
    </KeyboardStickyView>
  );
}
