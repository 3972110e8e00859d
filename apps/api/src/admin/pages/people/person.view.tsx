import type { FC } from "hono/jsx";
import { ArrowRightLeft, KeyRound, LogOut, Upload, UserCheck, UserX } from "lucide-static";

import { countOpenWork } from "../../../modules/handover/handover.queries";
import { canTakeOver, describeWork } from "../../../modules/handover/handover.service";
import { listMembers, type Member, requireMember } from "../../../modules/members/members.queries";
import { PHOTO_MEGABYTES } from "../../../modules/people/team-photos";
import type { ConsoleContext } from "../../frame/context";
import { type FormState, pathId } from "../../frame/forms";
import {
  Actions,
  Button,
  FileField,
  Form,
  Group,
  Notice,
  Page,
  PostButton,
  SelectField,
  TextField,
} from "../../ui";
import { AccessBadges, AccessFields, Avatar, PEOPLE } from "./parts";

type PartProps = { member: Member; form?: FormState };

const Details: FC<PartProps> = ({ member: { id, name, role, admin }, form }) => (
  <Group title="Details">
    <Form
      action={`${PEOPLE}/${id}`}
      state={form ?? { values: { name, role: role ?? "", admin: admin ? "on" : undefined } }}
    >
      <TextField name="name" label="Name" />
      <AccessFields hasProfile={role !== null} />
      <Button kind="main">Save</Button>
    </Form>
  </Group>
);

const Photo: FC<PartProps> = ({ member, form }) => (
  <Group title="Team photo">
    <Form action={`${PEOPLE}/${member.id}/photo`} state={form} withFile>
      <FileField
        name="file"
        label="Photo"
        accept="image/jpeg,image/png"
        hint={`JPEG or PNG, up to ${PHOTO_MEGABYTES} MB.`}
      />
      <Actions>
        <Button icon={Upload}>Upload</Button>
        {member.team_photo_url && <Button form="remove-photo">Remove photo</Button>}
      </Actions>
    </Form>
    <form id="remove-photo" method="post" action={`${PEOPLE}/${member.id}/photo/remove`} hidden />
  </Group>
);

const OpenWork: FC<PartProps & { work: string; colleagues: Member[] }> = ({
  member,
  form,
  work,
  colleagues,
}) => (
  <Group title="Open work">
    <p>{work || "None"}.</p>
    {work && colleagues.length === 0 && <p class="note">Invite a colleague to hand it to.</p>}
    {work && colleagues.length > 0 && (
      <Form action={`${PEOPLE}/${member.id}/hand-over`} state={form}>
        <SelectField
          name="colleague"
          label="Colleague"
          hint="Gets all of it at once, with no undo. Closed and archived records stay as they are."
          options={[
            { value: "", label: "Choose who takes over" },
            ...colleagues.map(({ id, name, email }) => ({
              value: id,
              label: `${name} (${email})`,
            })),
          ]}
        />
        <Button icon={ArrowRightLeft}>Hand over</Button>
      </Form>
    )}
  </Group>
);

const SignIn: FC<PartProps> = ({ member: { id, sessions } }) => (
  <Group title="Sign-in">
    <p>
      {sessions || "No"} open {sessions === 1 ? "session" : "sessions"}.
    </p>
    <Actions>
      <PostButton action={`${PEOPLE}/${id}/reset-password`} icon={KeyRound}>
        Reset password
      </PostButton>
      {sessions > 0 && (
        <PostButton action={`${PEOPLE}/${id}/end-sessions`} icon={LogOut}>
          End sessions
        </PostButton>
      )}
    </Actions>
  </Group>
);

const Activation: FC<PartProps> = ({ member: { id, active } }) =>
  active ? (
    <Group
      title="Leaving"
      note="Deactivating signs them out everywhere. Their records stay, and you can reactivate them."
    >
      <PostButton kind="danger" action={`${PEOPLE}/${id}/deactivate`} icon={UserX}>
        Deactivate
      </PostButton>
    </Group>
  ) : (
    <Group
      title="Coming back"
      note="Once reactivated, they sign in with the password that they had."
    >
      <PostButton action={`${PEOPLE}/${id}/reactivate`} icon={UserCheck}>
        Reactivate
      </PostButton>
    </Group>
  );

/** The one form of the page that was just refused. */
type Refused = Partial<Record<"details" | "photo" | "handover" | "button", FormState>>;

/** Draws the person that the path names. */
export async function showPerson(c: ConsoleContext, refused: Refused = {}): Promise<Response> {
  const id = pathId(c);
  const [member, everyone, work] = await c.var.inOrganization((queries) =>
    Promise.all([requireMember(queries, id), listMembers(queries), countOpenWork(queries, id)]),
  );
  const colleagues = everyone.filter((colleague) => canTakeOver(colleague, member));

  return c.render(
    <Page title={member.name} back={PEOPLE}>
      {refused.button && <Notice tone="bad">{refused.button.message}</Notice>}
      <div class="identity">
        <Avatar member={member} large />
        <div class="field">
          <p>{member.email}</p>
          <AccessBadges of={member} />
        </div>
      </div>
      <div class="columns">
        <div class="stack">
          <Details member={member} form={refused.details} />
          {member.role && <Photo member={member} form={refused.photo} />}
        </div>
        <div class="stack">
          {member.role && (
            <OpenWork
              member={member}
              form={refused.handover}
              work={describeWork(work)}
              colleagues={colleagues}
            />
          )}
          {member.active && <SignIn member={member} />}
          <Activation member={member} />
        </div>
      </div>
    </Page>,
  );
}
