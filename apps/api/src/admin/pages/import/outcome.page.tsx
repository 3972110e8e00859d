import type { FC } from "hono/jsx";
import { Download, Undo2 } from "lucide-static";

import type { Import } from "../../../modules/imports/imports.queries";
import { counted } from "../../../modules/imports/imports.service";
import { Actions, Figures, Group, LinkButton, Notice, Page, PostButton } from "../../ui";
import { importAddress } from "./address";

const Progress: FC<{ of: Import }> = ({ of: { created, duplicate, refused, total } }) => {
  const read = created + duplicate + refused;
  return (
    <Group
      title="Importing"
      note="You may leave this page. The records appear all at once, at the end."
    >
      <progress value={read} max={total} aria-label="Rows read" />
      <p role="status">
        {read.toLocaleString("en")} of {counted(total, "rows")}
      </p>
    </Group>
  );
};

/** An import that is running, done or undone. */
export const OutcomePage: FC<{ of: Import }> = ({ of }) => {
  const { kind, status, created, archived } = of;
  const address = importAddress(of.id);
  return (
    <Page
      title={of.file_name}
      back="/admin/import"
      refreshSeconds={status === "running" ? 1 : undefined}
    >
      {status === "running" && <Progress of={of} />}
      {status === "done" && (
        <Notice tone={created > 0 ? "good" : "caution"}>Imported {counted(created, kind)}.</Notice>
      )}
      {status === "undone" && (
        <Notice>
          Undone: {counted(archived, kind)} archived.
          {created > archived &&
            ` ${counted(created - archived, kind)} in use or already archived stayed unchanged.`}
        </Notice>
      )}
      <Figures
        counts={{ [`New ${kind}`]: created, Duplicates: of.duplicate, Refused: of.refused }}
      />
      {status !== "running" && of.refused > 0 && (
        <Group
          title="Refused rows"
          note="Each has its reason in the first column. Fix them and import that file."
        >
          <LinkButton href={`${address}/refused`} icon={Download}>
            Download refused rows
          </LinkButton>
        </Group>
      )}
      {status === "done" && created > 0 && (
        <Group
          title="Undo"
          note={`Archives the ${kind} of this import that nobody has touched since.`}
        >
          <LinkButton href={`${address}/undo`} icon={Undo2}>
            Undo import
          </LinkButton>
        </Group>
      )}
    </Page>
  );
};

export const UndoPage: FC<{ of: Import }> = ({ of: { id, kind, created, file_name } }) => (
  <Page title="Undo this import?" back={importAddress(id)}>
    <p>
      {file_name} added {counted(created, kind)}. Those that nobody has edited or linked to will be
      archived. They can still be found and restored in the app, one by one.
    </p>
    <Actions>
      <PostButton action={`${importAddress(id)}/undo`} kind="danger">
        Archive {kind}
      </PostButton>
      <LinkButton href={importAddress(id)}>Keep them</LinkButton>
    </Actions>
  </Page>
);
