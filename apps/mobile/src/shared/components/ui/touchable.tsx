import { clsx } from "clsx";
import type { KeyboardEvent, ReactNode } from "react";
import { Platform, Pressable, type PressableProps } from "react-native";

type TouchableProps = Omit<PressableProps, "onPress"> & { onPress(): void };

/** In a browser only buttons answer the space bar by themselves. */
function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " ") return;
      event.preventDefault();
      onPress();
    },
  };
}

/** Anything that can be tapped: a button by default, with pressed and disabled looks. */
export function Touchable({
  role = "button",
  className,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      className={clsx("active:opacity-60", props.disabled && "opacity-50", className)}
      onPress={() => onPress()}
      {...(Platform.OS === "web" && role !== "button" && !props.disabled && pressOnSpace(onPress))}
      {...props}
    />
  );
}
