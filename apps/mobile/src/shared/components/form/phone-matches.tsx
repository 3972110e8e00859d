import {
  type BaseFields,
  type Contact,
  type Found,
  kinds,
  type Lead,
  normalizePhone,
  phoneMatches,
} from "@placecard/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { type Path, useWatch } from "react-hook-form";

import { useView } from "@/shared/lib/data/use-view";
import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";
import { openRecord } from "@/shared/lib/navigation/record-routes";
import { useIdentity } from "@/shared/lib/session/use-session";

import { Remark } from "../ui/badge";
import { Box } from "../ui/elements";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import type { RecordForm } from "./use-record-form";

function noteOn({ entity, record }: Found): string {
  if (entity === "contact") return dotted(t("contact.one"), (record as Contact).account_name);
  const { status, assigned_to_name: name } = record as Lead;
  return dotted(
    t("lead.one"),
    t(`lead.choices.status.${status}`),
    name ? t("matches.with", { name }) : t("record.unassigned"),
  );
}

function Holders({ phone, ownId }: { phone: string; ownId: string }): ReactNode {
  const holders = useView(phoneMatches, { phone }).answer?.items.filter(({ id }) => id !== ownId);
  if (!holders?.length) return null;
  return (
    <Box
      role="status"
      aria-live="polite"
      className="-mt-2 rounded-field bg-caution-fill px-4 pb-2 pt-3"
    >
      <Remark strong icon={TriangleAlert} tone="caution" label={t("matches.known")} />
      {holders.map((found) => {
        const name = kinds[found.entity].title(found.record);
        return (
          <Touchable
            key={found.id}
            onPress={() => openRecord(found.entity, found.id)}
            className="min-h-11 flex-row items-center gap-3 rounded-small py-1"
          >
            <Box className="flex-1">
              <Text variant="strong" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="note">{noteOn(found)}</Text>
            </Box>
            <Text variant="strong">{t("common.open")}</Text>
          </Touchable>
        );
      })}
    </Box>
  );
}

type PhoneMatchesProps<Fields extends BaseFields> = {
  form: RecordForm<Fields>;
  name: Path<Fields>;
  /** A field that has its own warning, which the same number need not repeat. */
  besides?: Path<Fields>;
};

/** Under a phone field: who else has the number just entered. It never stops a save. */
export function PhoneMatches<Fields extends BaseFields>({
  form,
  name,
  besides,
}: PhoneMatchesProps<Fields>): ReactNode {
  const { region } = useIdentity().organization;
  const names: Path<Fields>[] = besides ? [name, besides] : [name];
  const typed: unknown[] = useWatch({ control: form.control, name: names });
  const [phone, warnedOf] = typed.map(
    (each) => typeof each === "string" && normalizePhone(each, region),
  );
  const unchanged = Object.values(form.seen ?? {}).includes(phone ?? "");
  return phone && phone !== warnedOf && !unchanged ? (
    <Holders phone={phone} ownId={form.recordId} />
  ) : null;
}
