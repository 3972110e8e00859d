import Printer from "lucide-react-native/icons/printer";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useRef } from "react";

import { IconButton } from "@/shared/components/ui/button";
import { showToast } from "@/shared/components/ui/toasts";
import { usePrinter } from "@/shared/lib/device/use-printer";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";

import { sheetHtml } from "../lib/sheet-html";
import type { EventSheet } from "../lib/use-event-sheet";

export function PrintButtons({ sheet }: { sheet: EventSheet }): ReactNode {
  const { organization } = useIdentity();
  const { print, share } = usePrinter({
    title: `${t("event.sheet")} – ${sheet.deal.name}`,
    html: sheetHtml(sheet, organization),
  });

  // The system refuses a second dialog, so a double tap counts once.
  const busy = useRef(false);
  function run(action: () => Promise<void>): void {
    if (busy.current) return;
    busy.current = true;
    void action()
      .catch(() => showToast(t("event.printFailed")))
      .finally(() => (busy.current = false));
  }

  return (
    <>
      <IconButton icon={Printer} label={t("event.print")} onPress={() => run(print)} />
      {share && <IconButton icon={Share} label={t("event.share")} onPress={() => run(share)} />}
    </>
  );
}
