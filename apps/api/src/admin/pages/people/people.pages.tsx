import { Hono } from "hono";
import { UserPlus } from "lucide-static";

import type { Services } from "../../../lib/services";
import { listInvitations } from "../../../modules/invitations/invitations.service";
import { listMembers, type Member } from "../../../modules/members/members.queries";
import type { ConsoleEnv } from "../../frame/context";
import { type Column, LinkButton, Page, Table, Time } from "../../ui";
import { invitationPages, INVITATIONS, PendingInvitations } from "./invitations.pages";
import { AccessBadges, Avatar, PEOPLE } from "./parts";
import { personPages } from "./person.pages";
import { photoPages } from "./photo.pages";

const columns: Column<Member>[] = [
  {
    heading: "Name",
    cell: (member) => (
      <a class="identity" href={`${PEOPLE}/${member.id}`}>
        <Avatar member={member} />
        <span>
          <strong>{member.name}</strong>
          <span class="note">{member.email}</span>
        </span>
      </a>
    ),
  },
  { heading: "Access", cell: (member) => <AccessBadges of={member} /> },
  {
    heading: "Last sign-in",
    cell: ({ last_sign_in }) => (last_sign_in ? <Time instant={last_sign_in} /> : "Never"),
    end: true,
  },
];

export function peoplePages(services: Services): Hono<ConsoleEnv> {
  return new Hono<ConsoleEnv>()
    .get("/", async (c) => {
      const [members, invitations] = await Promise.all([
        c.var.inOrganization(listMembers),
        listInvitations(services, c.var.organization.id),
      ]);
      const invite = (
        <LinkButton kind="main" icon={UserPlus} href={INVITATIONS}>
          Invite
        </LinkButton>
      );
      return c.render(
        <Page title="People" action={invite}>
          <Table label="People" columns={columns} rows={members} />
          {invitations.length > 0 && <PendingInvitations invitations={invitations} />}
        </Page>,
      );
    })
    .route("/invitations", invitationPages(services))
    .route("/:id/photo", photoPages(services))
    .route("/:id", personPages(services));
}
