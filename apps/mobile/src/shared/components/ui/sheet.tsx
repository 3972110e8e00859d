import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";

import { useLateParts } from "./late/use-late-parts";
import { SheetLineContext, useSheetTurn } from "./use-sheet-turn";

export type SheetState = { open: boolean; onClose(): void };

type SheetProps = SheetState & {
  title: string;
  note?: string;
  /** Keeps one height, for content that changes as the user searches. */
  tall?: boolean;
  /** Dragging its content does not move it, for content that is itself dragged. */
  steady?: boolean;
  /** Runs once the sheet is off the screen. iOS cannot show a system picker before that. */
  onHidden?(): void;
  children: ReactNode;
};

export type PanelProps = SheetProps & { onGone(): void };

export function useSheet(): SheetState & { show(): void } {
  const [open, setOpen] = useState(false);
  return { open, show: () => setOpen(true), onClose: () => setOpen(false) };
}

function PanelInTurn(props: PanelProps): ReactNode {
  const parts = useLateParts();
  const [within] = useState([]);
  // It waits while its screen is covered, as by a tap on an alert: iOS would leave it over the new screen.
  const wanted = useIsFocused() || !props.open;
  return (
    useSheetTurn(wanted) && (
      <SheetLineContext value={within}>{parts && <parts.SheetPanel {...props} />}</SheetLineContext>
    )
  );
}

/** Its content exists only while it is on screen, so a closed sheet costs nothing and opens fresh. */
export function Sheet(props: SheetProps): ReactNode {
  const [onScreen, setOnScreen] = useState(props.open);
  if (props.open && !onScreen) setOnScreen(true);
  const hidden = useEffectEvent(() => props.onHidden?.());
  useEffect(() => (onScreen ? () => hidden() : undefined), [onScreen]);
  return onScreen && <PanelInTurn {...props} onGone={() => setOnScreen(false)} />;
}
