import { notFound, parseOrRefuse, Refusal } from "@placecard/domain";
import { Hono } from "hono";
import type { FC } from "hono/jsx";
import { Mail } from "lucide-static";

import type { Services } from "../../../lib/services";
import {
  type Invitation,
  invite,
  listInvitations,
  revokeInvitation,
} from "../../../modules/invitations/invitations.service";
import { describeNewcomer, newcomer } from "../../../modules/people/people.service";
import { done } from "../../frame/confirmation";
import { type ConsoleContext, type ConsoleEnv, logChange } from "../../frame/context";
import { type FormState, pathId, submit } from "../../frame/forms";
import {
  Actions,
  Button,
  type Column,
  Form,
  Group,
  Icon,
  Page,
  PostButton,
  Table,
  TextField,
  Time,
} from "../../ui";
import { AccessBadges, AccessFields, LinkPage, PEOPLE, readAccess } from "./parts";

export const INVITATIONS = `${PEOPLE}/invitations`;

const columns: Column<Invitation>[] = [
  {
    heading: "Name",
    cell: ({ name, email }) => (
      <div class="identity">
        <span class="avatar">
          <Icon svg={Mail} />
        </span>
        <span>
          <strong>{name}</strong>
          <span class="note">{email}</span>
        </span>
      </div>
    ),
  },
  { heading: "Access", cell: (invitation) => <AccessBadges of={invitation} /> },
  { heading: "Expires", cell: ({ expiresAt }) => <Time instant={expiresAt.toISOString()} /> },
  {
    heading: "Actions",
    cell: ({ id, name }) => (
      <Actions>
        <PostButton
          action={`${INVITATIONS}/${id}/renew`}
          aria-label={`Renew the invitation of ${name}`}
        >
          Renew
        </PostButton>
        <PostButton
          kind="danger"
          action={`${INVITATIONS}/${id}/revoke`}
          aria-label={`Revoke the invitation of ${name}`}
        >
          Revoke
        </PostButton>
      </Actions>
    ),
    end: true,
    unheaded: true,
  },
];

export const PendingInvitations: FC<{ invitations: Invitation[] }> = ({ invitations }) => (
  <Group title="Invited">
    <Table label="Invited" columns={columns} rows={invitations} />
  </Group>
);

const InvitePage: FC<{ form: FormState; byMail: boolean }> = ({ form, byMail }) => (
  <Page title="Invite someone" back={PEOPLE}>
    <Form action={INVITATIONS} state={form}>
      <TextField name="name" label="Name" />
      <TextField name="email" label="Email" type="email" />
      <AccessFields />
      <Button kind="main">{byMail ? "Send invitation" : "Make invitation link"}</Button>
    </Form>
  </Page>
);

export function invitationPages(services: Services): Hono<ConsoleEnv> {
  const byMail = Boolean(services.mailer);

  async function issue(c: ConsoleContext, input: object): Promise<Response> {
    const person = parseOrRefuse(newcomer, { ...input, organization: c.var.organization.id });
    if (!person.role && !person.admin)
      throw new Refusal("invalid", "Choose a role in the app, or tick Administrator");

    const issued = await invite(services, person);
    await logChange(c, `Invited ${describeNewcomer(person)}`);
    if (issued.link)
      return c.render(<LinkPage title="Invitation link" issued={issued} back={PEOPLE} />);
    return done(c, PEOPLE, `An invitation is on its way to ${issued.email}`);
  }

  return new Hono<ConsoleEnv>()
    .get("/", (c) => c.render(<InvitePage form={{ values: { role: "staff" } }} byMail={byMail} />))
    .post("/", (c) =>
      submit(
        c,
        (values) => issue(c, { ...values, ...readAccess(values) }),
        (form) => c.render(<InvitePage form={form} byMail={byMail} />),
      ),
    )
    .post("/:id/renew", async (c) => {
      const pending = await listInvitations(services, c.var.organization.id);
      const invitation = pending.find(({ id }) => id === pathId(c));
      if (!invitation) throw notFound("invitation");
      return issue(c, { ...invitation, role: invitation.role ?? undefined });
    })
    .post("/:id/revoke", async (c) => {
      const { name, email } = await revokeInvitation(services, c.var.organization.id, pathId(c));
      const outcome = `Revoked the invitation of ${name} (${email})`;
      await logChange(c, outcome);
      return done(c, PEOPLE, outcome);
    });
}
