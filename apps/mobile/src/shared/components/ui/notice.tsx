import type { ReactNode } from "react";

import { type Action, Button } from "./button";
import { Box } from "./elements";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

export type NoticeProps = { icon: Glyph; message: string; action?: Action; main?: boolean };

/** Stands in for content that is not there: an icon, one sentence, and what to do next. */
export function Notice({ icon, message, action, main }: NoticeProps): ReactNode {
  return (
    <Box className="items-center gap-4 px-5 py-12">
      <Box className="h-16 w-16 items-center justify-center rounded-field bg-well">
        <Icon glyph={icon} size={28} tone="quiet" />
      </Box>
      <Text variant="strong" className="text-center">
        {message}
      </Text>
      {action && <Button look={main ? "main" : "quiet"} tall={false} {...action} />}
    </Box>
  );
}
