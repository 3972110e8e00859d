import { initialsOf, type Role, roles } from "@placecard/domain";
import type { FC } from "hono/jsx";

import type { IssuedLink } from "../../../modules/invitations/invitations.service";
import type { Member } from "../../../modules/members/members.queries";
import type { FormValues } from "../../frame/forms";
import {
  Actions,
  Badge,
  CheckField,
  ChipsField,
  Copyable,
  LinkButton,
  Notice,
  Page,
  Time,
} from "../../ui";

export const PEOPLE = "/admin/people";

const roleLabels: Record<Role, string> = { staff: "Staff", manager: "Manager" };

export const Avatar: FC<{ member: Member; large?: boolean }> = ({ member, large }) => {
  const look = large ? "avatar large" : "avatar";
  return member.team_photo_url ? (
    <img class={look} src={`${PEOPLE}/${member.id}/photo`} alt="" loading="lazy" />
  ) : (
    <span class={look} aria-hidden="true">
      {initialsOf(member.name)}
    </span>
  );
};

type Access = { role: Role | null; admin: boolean; active?: boolean };

export const AccessBadges: FC<{ of: Access }> = ({ of: { role, admin, active = true } }) => (
  <Actions>
    {role && <Badge>{roleLabels[role]}</Badge>}
    {admin && <Badge>Administrator</Badge>}
    {!role && !admin && <Badge tone="caution">No access</Badge>}
    {!active && <Badge tone="bad">Deactivated</Badge>}
  </Actions>
);

export const AccessFields: FC<{ hasProfile?: boolean }> = ({ hasProfile }) => (
  <>
    <ChipsField
      name="role"
      label="Role in the app"
      hint="Managers assign work to anyone. Staff assign it to themselves or to a manager."
      options={[
        ...roles.map((role) => ({ value: role, label: roleLabels[role] })),
        ...(hasProfile ? [] : [{ value: "", label: "Console only" }]),
      ]}
    />
    <CheckField
      name="admin"
      label="Administrator"
      hint="Can use this console, and export every record."
    />
  </>
);

export function readAccess(values: FormValues): { role?: string; admin: boolean } {
  return { role: values.role || undefined, admin: values.admin === "on" };
}

/** Shown in place of an e-mail when the server has no mail server. */
export const LinkPage: FC<{ title: string; issued: IssuedLink; back: string }> = ({
  title,
  issued,
  back,
}) => (
  <Page title={title} back={back}>
    <div class="form">
      <p>
        This server sends no email, so pass this link on to <strong>{issued.name}</strong> yourself.
      </p>
      <Copyable text={issued.link ?? ""} />
      <Notice tone="caution">
        Copy it now: it is not shown again. Whoever opens it chooses the password for {issued.email}
        . It works once, until <Time instant={issued.expiresAt.toISOString()} />.
      </Notice>
      <LinkButton kind="main" href={back}>
        Done
      </LinkButton>
    </div>
  </Page>
);
