import { Children, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

const NARROWEST = 150;

/** Two short fields side by side, or one above the other where the text would not fit. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const minWidth = Math.min(280, NARROWEST * useWindowDimensions().fontScale);
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-4">
      {Children.map(children, (field) => (
        <View className="flex-1" style={{ minWidth }}>
          {field}
        </View>
      ))}
    </View>
  );
}
