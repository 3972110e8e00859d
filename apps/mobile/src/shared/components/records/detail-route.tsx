import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";

/** A detail as a screen of its own, for the record that the route names. */
export function detailRoute(Detail: ComponentType<{ id: string }>): ComponentType {
  return function DetailRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <Detail key={id} id={id} />;
  };
}
