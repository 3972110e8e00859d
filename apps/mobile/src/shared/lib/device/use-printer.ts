import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { useIdentity } from "../session/use-session";
import { cabinet } from "./cabinet";
import { MARGIN_POINTS as margin, PAGE_RULE, type Paper, type Printer } from "./paper";

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = ["US", "CA", "MX", "PH", "CL", "CO"];

export function usePrinter({ title, html }: Paper): Printer {
  const { region } = useIdentity().organization;
  const page = {
    html: `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${PAGE_RULE}</style></head><body>${html}</body></html>`,
    ...(LETTER_REGIONS.includes(region) ? LETTER : A4),
    // iOS takes its margins from here, and Android from the page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };

  return {
    print: () =>
      printAsync(page).catch((error: { code?: string }) => {
        // This is how iOS says that the user closed the dialog.
        if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
      }),
    async share() {
      const made = new File((await printToFileAsync(page)).uri);
      const name = `${title}.pdf`;
      const pdf = { key: randomUUID(), name, type: "application/pdf" };
      // In the cabinet it has a name that means something, and goes when its user signs out.
      const uri = await cabinet
        .download(pdf, () => made.arrayBuffer())
        .finally(() => made.delete());
      await shareAsync(uri, { mimeType: pdf.type, dialogTitle: name });
    },
  };
}
