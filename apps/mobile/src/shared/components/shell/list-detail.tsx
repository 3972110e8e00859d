import type { Entity } from "@placecard/domain";
import { type ComponentType, createContext, type ReactNode, use, useMemo, useState } from "react";

import { openRecord } from "@/shared/lib/navigation/record-routes";
import { useIsWide } from "@/shared/lib/theme/layout";

import { Box } from "../ui/elements";
import type { Glyph } from "../ui/icon";
import { Notice } from "../ui/notice";
import { BesideListContext } from "./screen";

const SelectionContext = createContext<{ id: string | null; select(id: string): void } | null>(
  null,
);

/** Gives a row what it needs to open its record: beside the list where there is room, or else on a screen of its own. */
export function useOpening(entity: Entity, id: string): { selected: boolean; onPress(): void } {
  const selection = use(SelectionContext);
  return {
    selected: selection?.id === id,
    onPress: () => (selection ? selection.select(id) : openRecord(entity, id)),
  };
}

type ListDetailProps = {
  list: ComponentType;
  detail: ComponentType<{ id: string }>;
  /** These two are shown until a row is chosen. */
  icon: Glyph;
  invitation: string;
};

export function ListDetail({
  list: List,
  detail: Detail,
  icon,
  invitation,
}: ListDetailProps): ReactNode {
  const wide = useIsWide();
  const [id, select] = useState<string | null>(null);
  const selection = useMemo(() => (wide ? { id, select } : null), [wide, id]);

  return (
    <Box className="flex-1 flex-row bg-page">
      <Box
        className={
          wide ? "w-[38%] min-w-[340px] max-w-[420px] border-r border-rule" : "flex-1 border-rule"
        }
      >
        <SelectionContext value={selection}>
          <List />
        </SelectionContext>
      </Box>
      {wide && (
        <Box key={id} className="flex-1 justify-center">
          <BesideListContext value>
            {id ? <Detail id={id} /> : <Notice icon={icon} message={invitation} />}
          </BesideListContext>
        </Box>
      )}
    </Box>
  );
}
