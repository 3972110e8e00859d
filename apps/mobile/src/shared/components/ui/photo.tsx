import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

type PhotoProps = { uri: string; label?: string; whole?: boolean };

/** A picture from the device, filling its parent. It is not cached, so none outlives a sign-out. */
export function Photo({ uri, label = "", whole }: PhotoProps): ReactNode {
  return (
    <Image
      source={uri}
      accessible={label !== ""}
      accessibilityLabel={label}
      cachePolicy="none"
      contentFit={whole ? "contain" : "cover"}
      style={StyleSheet.absoluteFill}
    />
  );
}
