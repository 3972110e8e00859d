import type { ReactNode } from "react";

import { useElapsed } from "@/shared/lib/format/use-elapsed";

import { Box } from "./elements";
import { Pulsing } from "./motion";
import { Spinner } from "./spinner";

const SLOW_AFTER_MS = 2000;

const shapes = {
  row: (
    <Box className="h-row flex-row items-center gap-3">
      <Box className="h-11 w-11 rounded-full bg-well" />
      <Box className="flex-1 gap-2">
        <Box className="h-3.5 w-1/2 rounded-full bg-well" />
        <Box className="h-3 w-3/4 rounded-full bg-well" />
      </Box>
    </Box>
  ),
  card: <Box className="mb-3 h-28 rounded-card bg-well" />,
};

export type SkeletonShape = keyof typeof shapes;

/** The shape of what is loading. When the server is slow, a spinner joins it. */
export function Skeleton({
  shape = "row",
  count = 5,
}: {
  shape?: SkeletonShape;
  count?: number;
}): ReactNode {
  const slow = useElapsed(SLOW_AFTER_MS);
  return (
    <Box aria-busy className="relative">
      <Pulsing>
        {Array.from({ length: count }, (_, index) => (
          <Box key={index}>{shapes[shape]}</Box>
        ))}
      </Pulsing>
      {slow && (
        <Box className="absolute inset-0 items-center justify-center">
          <Spinner />
        </Box>
      )}
    </Box>
  );
}
