import { type Lead, leads } from "@placecard/domain";
import type { ReactNode } from "react";

import { AssigneeSheet } from "@/shared/components/records/assignee-sheet";
import { ColleagueName } from "@/shared/components/records/colleague";
import { FieldFacts } from "@/shared/components/records/field-facts";
import { useQuickEdit } from "@/shared/components/records/use-quick-edit";
import { Box } from "@/shared/components/ui/elements";
import { Fact } from "@/shared/components/ui/fact";
import { useSheet } from "@/shared/components/ui/sheet";
import { Text } from "@/shared/components/ui/text";
import { useValueText } from "@/shared/lib/format/use-value-text";
import { t } from "@/shared/lib/i18n/i18n";

import { enquiryNames } from "../lib/enquiry";
import { leadSections } from "../lib/lead-sections";
import { LeadNotes } from "./lead-notes";

export function LeadFacts({ lead }: { lead: Lead }): ReactNode {
  const valueText = useValueText(leads);
  const quickEdit = useQuickEdit(leads);
  const sheet = useSheet();
  const assignees = leads.assignees(lead);

  return (
    <Box>
      <FieldFacts kind={leads} record={lead} fields={[...enquiryNames]} />
      {leadSections.map(({ name, fields }) => {
        const [first, ...rest] = fields
          .filter((field) => lead[field])
          .map((field) => valueText(field, lead[field]));
        return (
          <Fact key={name} label={t(`lead.sections.${name}`)}>
            <Text selectable tone={first ? "ink" : "quiet"}>
              {first ?? t("lead.notGiven")}
            </Text>
            {rest.length > 0 && (
              <Text selectable variant="note" tone="quiet">
                {rest.join(" · ")}
              </Text>
            )}
          </Fact>
        );
      })}
      <FieldFacts kind={leads} record={lead} fields={["lost_reason"]} />
      {lead.notes && <LeadNotes notes={lead.notes} />}
      <Fact label={t("lead.fields.assigned_to")} onPress={sheet.show}>
        {lead.assigned_to ? (
          <ColleagueName id={lead.assigned_to} name={lead.assigned_to_name ?? ""} />
        ) : (
          t("record.unassigned")
        )}
      </Fact>
      <AssigneeSheet
        {...sheet}
        title={t("lead.fields.assigned_to")}
        entity="lead"
        chosen={assignees}
        kept={assignees}
        onChoose={(id) =>
          id !== lead.assigned_to &&
          void quickEdit(lead, { assigned_to: id }, t("record.assignedToast"))
        }
      />
    </Box>
  );
}
