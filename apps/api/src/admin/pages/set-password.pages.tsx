import { passwordLength } from "@placecard/domain";
import type { Context, Hono } from "hono";
import type { FC } from "hono/jsx";
import { Globe, Settings, Smartphone } from "lucide-static";

import { clientAddress } from "../../lib/client-address";
import type { Services } from "../../lib/services";
import {
  type LinkHolder,
  readLink,
  setPasswordByLink,
} from "../../modules/invitations/set-password.service";
import { type FormState, submit } from "../frame/forms";
import { pageRouter } from "../frame/page-router";
import { Button, Form, LinkButton, Notice, PublicPage, TextField } from "../ui";

type LinkEnv = { Variables: { holder: LinkHolder } };

const PasswordPage: FC<{ holder: LinkHolder; path: string; form?: FormState }> = ({
  holder: { purpose, organization, email },
  path,
  form,
}) => (
  <PublicPage
    title={purpose === "invitation" ? `Join ${organization}` : "Choose a new password"}
    subtitle={`You will sign in as ${email}`}
  >
    <Form action={path} state={form}>
      {/* Tells a password manager whose password this is. */}
      <input hidden readonly autocomplete="username" value={email} />
      <TextField
        name="password"
        label="Password"
        type="password"
        autocomplete="new-password"
        hint={`${passwordLength.min} characters or more.${purpose === "reset" ? " Setting it signs you out everywhere." : ""}`}
      />
      <Button kind="main">Set password</Button>
    </Form>
  </PublicPage>
);

const ReadyPage: FC<{ holder: LinkHolder; publicUrl: string }> = ({
  holder: { email, hasProfile, admin },
  publicUrl,
}) => (
  <PublicPage title="Your password is set" subtitle={`Sign in as ${email}`}>
    {hasProfile && (
      <>
        <LinkButton kind="main" icon={Globe} href="/">
          Open the web app
        </LinkButton>
        <LinkButton
          icon={Smartphone}
          href={`placecard://sign-in?${new URLSearchParams({ server: publicUrl })}`}
        >
          Open the phone app
        </LinkButton>
      </>
    )}
    {admin && (
      <LinkButton kind={hasProfile ? "quiet" : "main"} icon={Settings} href="/admin">
        Open the console
      </LinkButton>
    )}
    <p class="note">
      {hasProfile
        ? `If the phone app asks for your server, it is ${new URL(publicUrl).host}.`
        : "To use the app, you need a role, which an administrator sets in the console."}
    </p>
  </PublicPage>
);

const DeadLinkPage: FC = () => (
  <PublicPage title="This link no longer works">
    <Notice tone="caution">
      It has been used, has expired or was replaced. Ask your administrator for a new one, or sign
      in if you have set your password.
    </Notice>
    <LinkButton href="/">Sign in</LinkButton>
  </PublicPage>
);

function deadLink(c: Context): Response | Promise<Response> {
  c.status(404);
  return c.render(<DeadLinkPage />);
}

/** Where an invitation or a reset link leads. The link is all that it asks for. */
export function setPasswordPages(services: Services): Hono<LinkEnv> {
  const { publicUrl, trustProxy } = services.settings;
  return pageRouter<LinkEnv>(services)
    .use("/:token", async (c, next) => {
      const holder = await readLink(services, c.req.param("token"));
      if (!holder) return deadLink(c);
      c.set("holder", holder);
      return next();
    })
    .get("/:token", (c) => c.render(<PasswordPage holder={c.var.holder} path={c.req.path} />))
    .post("/:token", (c) =>
      submit(
        c,
        async ({ password }) => {
          const address = clientAddress(c, trustProxy);
          const holder = await setPasswordByLink(services, c.req.param("token"), password, address);
          if (!holder) return deadLink(c);
          return c.render(<ReadyPage holder={holder} publicUrl={publicUrl} />);
        },
        (form) => c.render(<PasswordPage holder={c.var.holder} path={c.req.path} form={form} />),
      ),
    );
}
