import { type ReactNode, useState } from "react";

import { TextButton } from "@/shared/components/ui/button";
import { Box } from "@/shared/components/ui/elements";
import { Fact } from "@/shared/components/ui/fact";
import { Text } from "@/shared/components/ui/text";
import { t } from "@/shared/lib/i18n/i18n";

/** The first 30 words, where at least 15 more follow. */
const OPENING = /^(?:\S+\s+){30}(?=(?:\S+\s+){15})/;

/** A pasted mail can run to many screens, and the history stands under it. */
export function LeadNotes({ notes }: { notes: string }): ReactNode {
  const [whole, setWhole] = useState(false);
  const opening = whole ? undefined : OPENING.exec(notes)?.[0];
  return (
    <Fact label={t("lead.fields.notes")}>
      <Text selectable>{opening ? `${opening.trimEnd()}…` : notes}</Text>
      {opening && (
        <Box className="-mb-2 -ml-3 items-start">
          <TextButton label={t("lead.readAll")} onPress={() => setWhole(true)} />
        </Box>
      )}
    </Fact>
  );
}
