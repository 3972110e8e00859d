import type { Child, FC, PropsWithChildren } from "hono/jsx";
import { useRequestContext } from "hono/jsx-renderer";
import { ChevronLeft, LogOut } from "lucide-static";

import { assets } from "../frame/assets";
import type { ConfirmationEnv } from "../frame/confirmation";
import type { ConsoleEnv } from "../frame/context";
import { Button } from "./buttons";
import { Notice } from "./content";
import { Icon } from "./icon";

type DocumentProps = PropsWithChildren<{
  title: string;
  /** Loads the page again after this long, to show progress. */
  refreshSeconds?: number;
}>;

const Document: FC<DocumentProps> = ({ title, refreshSeconds, children }) => (
  <html lang="en">
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="robots" content="noindex" />
      {refreshSeconds !== undefined && (
        <meta http-equiv="refresh" content={String(refreshSeconds)} />
      )}
      <title>{`${title} · Placecard`}</title>
      <link rel="icon" href={assets.mark} />
      <link rel="stylesheet" href={assets.stylesheet} />
    </head>
    <body>{children}</body>
  </html>
);

const Rail: FC = () => {
  const c = useRequestContext<ConsoleEnv>();
  const { administrator, organization, sections } = c.var;
  const [, , current] = c.req.path.split("/");
  return (
    <header class="rail">
      <div class="brand">
        <img src={assets.mark} alt="" width={40} height={40} />
        <div>
          <strong>{organization.name}</strong>
          <p class="note">Placecard console</p>
        </div>
      </div>
      <nav aria-label="Console">
        {sections.map(({ path, label, icon }) => (
          <a href={`/admin/${path}`} aria-current={path === current ? "page" : undefined}>
            <Icon svg={icon} />
            {label}
          </a>
        ))}
      </nav>
      <form class="account" method="post" action="/admin/sign-out">
        <p class="note">{administrator.name}</p>
        <Button icon={LogOut}>Sign out</Button>
      </form>
    </header>
  );
};

type PageProps = DocumentProps & {
  /** The address of the page above this one. */
  back?: string;
  /** Stands at the right of the title. */
  action?: Child;
};

/** A page behind the sign-in. */
export const Page: FC<PageProps> = ({ title, refreshSeconds, back, action, children }) => {
  const { confirmation } = useRequestContext<ConfirmationEnv>().var;
  return (
    <Document title={title} refreshSeconds={refreshSeconds}>
      <a class="skip unseen" href="#content">
        Skip to the content
      </a>
      <div class="shell">
        <div class="side">
          <Rail />
        </div>
        <main id="content">
          <header>
            {back && (
              <a class="back" href={back} aria-label="Back">
                <Icon svg={ChevronLeft} />
              </a>
            )}
            <h1>{title}</h1>
            {action}
          </header>
          {confirmation && <Notice tone="good">{confirmation}</Notice>}
          {children}
        </main>
      </div>
    </Document>
  );
};

/** A narrow page for someone who is not signed in, with no navigation. */
export const PublicPage: FC<DocumentProps & { subtitle?: string }> = ({
  title,
  subtitle,
  children,
}) => (
  <Document title={title}>
    <main class="public">
      <img src={assets.mark} alt="Placecard" width={64} height={64} />
      <hgroup>
        <h1>{title}</h1>
        {subtitle && <p>{subtitle}</p>}
      </hgroup>
      {children}
    </main>
  </Document>
);
