import type { ReactNode } from "react";

import { Remark, statusFills, type StatusTone } from "./badge";
import { type Action, TextButton } from "./button";
import { Box } from "./elements";
import type { Glyph } from "./icon";

type StripProps = { icon: Glyph; tone: StatusTone; message: string; action: Action };

/** A message across the top of a screen, with the one thing to do about it. */
export function Strip({ icon, tone, message, action }: StripProps): ReactNode {
  return (
    <Box className={statusFills[tone]}>
      <Box className="w-full max-w-page flex-row items-center justify-between self-center pl-5 pr-2">
        <Box role="status" aria-live="polite" className="shrink py-2">
          <Remark icon={icon} tone={tone} strong label={message} />
        </Box>
        <TextButton {...action} />
      </Box>
    </Box>
  );
}
