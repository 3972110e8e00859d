import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useBottomClearance } from "@/shared/lib/theme/layout";

import { type Action, Button } from "./button";

/** What a list leaves free at its end, so that its last row clears the button. */
export const FLOATING_BUTTON_ROOM = 80;

export function FloatingButton(action: Action): ReactNode {
  return (
    <View className="absolute right-5 max-w-[88%]" style={{ bottom: useBottomClearance() + 16 }}>
      <Button look="main" tall={false} icon={Plus} className="py-3" {...action} />
    </View>
  );
}
