import type { FC, PropsWithChildren } from "hono/jsx";

import { Icon } from "./icon";

/** A page has one `main` button. */
type Look = PropsWithChildren<{
  kind?: "main" | "quiet" | "danger";
  icon?: string;
  "aria-label"?: string;
}>;

/** Sends its form. `name` and `value` tell several such buttons apart. */
export const Button: FC<
  Look & { name?: string; value?: string; form?: string; formaction?: string }
> = ({ kind = "quiet", icon, children, ...attributes }) => (
  <button class={`button ${kind}`} {...attributes}>
    {icon && <Icon svg={icon} />}
    {children}
  </button>
);

export const LinkButton: FC<Look & { href: string }> = ({
  kind = "quiet",
  icon,
  children,
  ...attributes
}) => (
  <a class={`button ${kind}`} {...attributes}>
    {icon && <Icon svg={icon} />}
    {children}
  </a>
);

/** A button that is a form of its own, with no fields. */
export const PostButton: FC<Look & { action: string }> = ({ action, ...look }) => (
  <form method="post" action={action}>
    <Button {...look} />
  </form>
);

/** A row of buttons or badges that wraps. */
export const Actions: FC<PropsWithChildren> = ({ children }) => (
  <div class="actions">{children}</div>
);
