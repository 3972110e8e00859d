import { leadRatings, leadSources } from "@placecard/domain";
import type { FC } from "hono/jsx";

import { importKinds } from "../../../modules/imports/import-kinds";
import type { Import } from "../../../modules/imports/imports.queries";
import { mappingOf } from "../../../modules/imports/plan";
import type { Preview } from "../../../modules/imports/preview";
import { ChoiceNeeded } from "../../../modules/imports/sheets/sheet";
import type { FormState } from "../../frame/forms";
import {
  Actions,
  Button,
  ChipsField,
  Form,
  Group,
  Notice,
  type Option,
  optionsAsListed,
  optionsInWords,
  Page,
  PostButton,
  SelectField,
} from "../../ui";
import { importAddress } from "./address";
import { encodings, formValuesOf } from "./choices";
import { ColumnFields } from "./column-fields";
import { TrialView } from "./trial";

const dateOrders = [
  { value: "day-first", label: "Day first: 31/01" },
  { value: "month-first", label: "Month first: 01/31" },
];

const decimalMarks = [
  { value: "point", label: "Point: 1,234.50" },
  { value: "comma", label: "Comma: 1.234,50" },
];

/** A question is asked only when the file raises it. */
const ReadingFields: FC<{ draft: Import; preview: Preview }> = ({
  draft,
  preview: { layout, problem },
}) => {
  const asks = (choice: "encoding" | "dateOrder" | "decimalMark"): boolean =>
    draft.options[choice] !== undefined ||
    (problem instanceof ChoiceNeeded && problem.choice === choice);
  const sheets = layout?.sheetNames ?? [];
  return (
    <>
      {asks("encoding") && <SelectField name="encoding" label="Encoding" options={encodings} />}
      {sheets.length > 1 && (
        <SelectField
          name="sheet"
          label="Sheet"
          options={sheets.map((name) => ({
            value: name === layout?.sheet.name ? (draft.options.sheet ?? "") : name,
            label: name,
          }))}
        />
      )}
      {asks("dateOrder") && <ChipsField name="dateOrder" label="Dates" options={dateOrders} />}
      {asks("decimalMark") && (
        <ChipsField name="decimalMark" label="Decimal mark" options={decimalMarks} />
      )}
    </>
  );
};

type DraftProps = {
  draft: Import;
  preview: Preview;
  team: Option[];
  categories: string[];
  refused?: FormState;
};

export const DraftPage: FC<DraftProps> = ({ draft, preview, team, categories, refused }) => {
  const { layout, trial, problem } = preview;
  const [kind, address] = [importKinds[draft.kind], importAddress(draft.id)];
  const mapping = layout ? mappingOf(kind, layout, draft.options) : [];
  const state = {
    values: formValuesOf(draft.options, mapping),
    problems: refused?.problems,
    message: problem?.message ?? refused?.message,
  };
  return (
    <Page
      title={draft.file_name}
      back="/admin/import"
      action={<PostButton action={`${address}/discard`}>Discard</PostButton>}
    >
      {draft.failure && <Notice tone="bad">Nothing was imported. {draft.failure}</Notice>}
      <Form action={address} state={state} wide>
        <ReadingFields draft={draft} preview={preview} />
        {trial && <TrialView kind={draft.kind} trial={trial} />}
        {layout && <ColumnFields kind={kind} layout={layout} />}
        {layout && kind.headers.owner && (
          <Group title="Missing values" note="For rows that do not give their own.">
            <div class="field-grid">
              <SelectField
                name="owner"
                label="Owner"
                options={[{ value: "", label: "Nobody" }, ...team]}
              />
              {draft.kind === "leads" && (
                <>
                  <SelectField name="source" label="Source" options={optionsInWords(leadSources)} />
                  <SelectField
                    name="category"
                    label="Category"
                    options={optionsAsListed(categories, draft.options.category)}
                  />
                  <SelectField name="rating" label="Rating" options={optionsInWords(leadRatings)} />
                </>
              )}
            </div>
          </Group>
        )}
        {layout || problem instanceof ChoiceNeeded ? (
          <div class="form-foot">
            <Actions>
              <Button kind={trial ? "quiet" : "main"}>Update preview</Button>
              {trial && (
                <Button kind="main" name="start" value="on">
                  Import {draft.kind}
                </Button>
              )}
            </Actions>
          </div>
        ) : (
          <Button kind="main" formaction={`${address}/discard`}>
            Choose another file
          </Button>
        )}
      </Form>
    </Page>
  );
};
