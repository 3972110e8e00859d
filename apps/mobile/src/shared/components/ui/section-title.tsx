import { clsx } from "clsx";
import type { ReactNode } from "react";

import { Box } from "./elements";
import { Text } from "./text";

type HeadingProps = { title: string; note?: string | null; large?: boolean };

/** A heading and its note, for the parent to lay out. */
export function Heading({ title, note, large }: HeadingProps): ReactNode {
  return (
    <>
      <Text
        role="heading"
        aria-level={2}
        variant={large ? "title" : "section"}
        selectable={large}
        className="shrink"
      >
        {title}
      </Text>
      {note ? (
        <Text variant="note" tone="quiet">
          {note}
        </Text>
      ) : null}
    </>
  );
}

/** `children` are a control on the right, which moves the note up beside the title. */
export function SectionTitle({
  className = "pb-1 pt-5",
  children,
  ...heading
}: HeadingProps & { className?: string; children?: ReactNode }): ReactNode {
  return (
    <Box
      className={clsx(
        "flex-row flex-wrap items-center gap-x-3",
        !children && "justify-between",
        className,
      )}
    >
      <Heading {...heading} />
      {children && <Box className="ml-auto">{children}</Box>}
    </Box>
  );
}
