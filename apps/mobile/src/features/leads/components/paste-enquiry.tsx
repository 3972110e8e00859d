import {
  type EnquiryReading,
  type LeadFields,
  leads,
  limits,
  readEnquiry,
} from "@placecard/domain";
import { getStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Info from "lucide-react-native/icons/info";
import { type ReactNode, useState } from "react";

import type { RecordForm } from "@/shared/components/form/use-record-form";
import { Remark } from "@/shared/components/ui/badge";
import { Button } from "@/shared/components/ui/button";
import { Box } from "@/shared/components/ui/elements";
import { Sheet, useSheet } from "@/shared/components/ui/sheet";
import { Text } from "@/shared/components/ui/text";
import { TextField } from "@/shared/components/ui/text-field";
import { useTeam } from "@/shared/lib/data/use-team";
import { haptics } from "@/shared/lib/device/haptics";
import { useHotelToday } from "@/shared/lib/format/use-today";
import { useValueText } from "@/shared/lib/format/use-value-text";
import { t } from "@/shared/lib/i18n/i18n";
import { fieldLabel } from "@/shared/lib/i18n/record-words";
import { useIdentity } from "@/shared/lib/session/use-session";

/** These stand further on in the form, so their values are shown here for checking. */
const OUT_OF_SIGHT = ["category", "event_date", "guests"] as const;

function FilledIn({ filled }: { filled: Partial<EnquiryReading> }): ReactNode {
  const valueText = useValueText(leads);
  const verdict =
    Object.keys(filled).length > 0
      ? { icon: Check, label: t("paste.filled") }
      : { icon: Info, label: t("paste.nothingFound") };
  return (
    <Box role="status" aria-live="polite" className="gap-1 rounded-field bg-well px-4 py-3">
      <Remark strong tone="ink" {...verdict} />
      {OUT_OF_SIGHT.filter((name) => name in filled).map((name) => (
        <Text key={name} variant="note">
          {`${fieldLabel("lead", name)}: ${valueText(name, filled[name])}`}
        </Text>
      ))}
      <Text variant="note" tone="quiet">
        {t("paste.inNotes")}
      </Text>
    </Box>
  );
}

/** Fills a new lead's empty fields from a copied message. What the user typed stays. */
export function PasteEnquiry({ form }: { form: RecordForm<LeadFields> }): ReactNode {
  const { organization } = useIdentity();
  const [team, today, valueText] = [useTeam(), useHotelToday(), useValueText(leads)];
  const sheet = useSheet();
  const [box, setBox] = useState<{ text: string; error?: string }>({ text: "" });
  const [filled, setFilled] = useState<Partial<EnquiryReading>>();

  function take(text: string): void {
    const values = form.getValues();
    const notes = values.notes?.includes(text)
      ? values.notes
      : [values.notes, text].filter(Boolean).join("\n\n");
    if (!text || notes.length > limits.longText) {
      setBox({
        text,
        error: text ? t("paste.tooLong", { most: limits.longText }) : t("paste.empty"),
      });
      sheet.show();
      return;
    }
    const ours = [organization.name, ...team.flatMap(({ full_name, email }) => [full_name, email])];
    const found: Partial<EnquiryReading> = Object.fromEntries(
      Object.entries(readEnquiry(text, { ...organization, today, ours })).filter(
        ([name, value]) => value !== null && !values[name as keyof EnquiryReading],
      ),
    );
    const phone = found.phone && { phone: valueText("phone", found.phone) };
    // The nulls, which a lead's required fields cannot hold, were filtered out.
    form.change({ ...(found as Partial<LeadFields>), ...phone, notes });
    // A second tap on the same message leaves the first one's outcome.
    if (notes !== values.notes || !filled) setFilled(found);
    setBox({ text: "" });
    sheet.onClose();
    haptics.success();
  }

  async function paste(): Promise<void> {
    // A browser that is refused the clipboard throws. iOS gives an empty text.
    const text = (await getStringAsync().catch(() => "")).trim();
    if (text) take(text);
    else sheet.show();
  }

  return (
    <>
      <Button icon={ClipboardPaste} label={t("paste.title")} onPress={() => void paste()} />
      {filled && <FilledIn filled={filled} />}
      <Sheet {...sheet} title={t("paste.title")} note={t("paste.how")}>
        <TextField
          multiline
          numberOfLines={6}
          label={t("paste.message")}
          value={box.text}
          error={box.error}
          onChangeText={(text) => setBox({ text })}
        />
        <Button look="main" label={t("paste.fillIn")} onPress={() => take(box.text.trim())} />
      </Sheet>
    </>
  );
}
