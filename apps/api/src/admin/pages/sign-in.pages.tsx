import { credentialsSchema, parseOrRefuse } from "@placecard/domain";
import { Hono } from "hono";
import type { FC } from "hono/jsx";

import { type FormState, submit } from "../frame/forms";
import type { ConsoleSessions } from "../frame/sessions";
import { Button, Form, PublicPage, TextField } from "../ui";

const SignInPage: FC<{ form?: FormState }> = ({ form }) => (
  <PublicPage title="Sign in to the console" subtitle="For your hotel’s administrators">
    <Form action="/admin/sign-in" state={form}>
      <TextField name="email" label="Email" type="email" autocomplete="username" />
      <TextField name="password" label="Password" type="password" autocomplete="current-password" />
      <Button kind="main">Sign in</Button>
    </Form>
    <p class="note">
      Forgot your password? Another administrator can reset it, and so can whoever runs this server.
    </p>
  </PublicPage>
);

export function signInPages(sessions: ConsoleSessions): Hono {
  return new Hono()
    .get("/sign-in", (c) => c.render(<SignInPage />))
    .post("/sign-in", (c) =>
      submit(
        c,
        async ({ email, password }) => {
          await sessions.signIn(c, parseOrRefuse(credentialsSchema, { email, password }));
          return c.redirect("/admin", 303);
        },
        (form) => c.render(<SignInPage form={form} />),
      ),
    )
    .post("/sign-out", async (c) => {
      await sessions.signOut(c);
      return c.redirect("/admin/sign-in", 303);
    });
}
