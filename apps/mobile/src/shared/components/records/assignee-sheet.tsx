import { type Entity, mayAssign } from "@placecard/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTeam } from "@/shared/lib/data/use-team";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";

import { Button } from "../ui/button";
import { ChoiceRow } from "../ui/choice-row";
import { Sheet, type SheetState } from "../ui/sheet";
import { ColleagueAvatar } from "./colleague";

type AssigneeSheetProps = SheetState & {
  title: string;
  note?: string;
  entity: Entity;
  chosen: string[];
  /** Who has the record now. Anyone may leave it with them. */
  kept: string[];
  /** The sheet stays open, and each tap adds or removes one. */
  multiple?: boolean;
  onChoose(id: string): void;
};

function Colleagues({
  entity,
  multiple,
  chosen,
  kept,
  onChoose,
  onClose,
}: AssigneeSheetProps): ReactNode {
  const identity = useIdentity();
  const offered = useTeam().filter(
    (colleague) => kept.includes(colleague.id) || mayAssign(identity, entity, colleague),
  );
  return offered.map(({ id, full_name, role }, index) => (
    <ChoiceRow
      key={id}
      start={<ColleagueAvatar id={id} name={full_name} />}
      title={full_name}
      note={id === identity.profile.id ? t("common.you") : t(`roles.${role}`)}
      chosen={chosen.includes(id)}
      multiple={multiple}
      last={index === offered.length - 1}
      onPress={() => {
        onChoose(id);
        if (!multiple) onClose();
      }}
    />
  ));
}

/** Offers the colleagues whom the user may assign to. */
export function AssigneeSheet(props: AssigneeSheetProps): ReactNode {
  const { open, onClose, title, note, multiple } = props;
  return (
    <Sheet open={open} onClose={onClose} title={title} note={note}>
      <View role={multiple ? "group" : "radiogroup"} aria-label={title}>
        <Colleagues {...props} />
      </View>
      {multiple && <Button look="main" label={t("common.done")} onPress={onClose} />}
    </Sheet>
  );
}
