import { markSvg } from "@placecard/brand";
import type { ReactNode } from "react";
import { SvgXml } from "react-native-svg";

export function Mark({ size }: { size: number }): ReactNode {
  return <SvgXml aria-hidden xml={markSvg()} width={size} height={size} />;
}
