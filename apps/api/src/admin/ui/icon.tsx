import { raw } from "hono/html";
import type { FC } from "hono/jsx";

/** `svg` is an icon of lucide-static. Words beside it carry the meaning. */
export const Icon: FC<{ svg: string }> = ({ svg }) => (
  <span class="icon" aria-hidden="true">
    {raw(svg)}
  </span>
);
