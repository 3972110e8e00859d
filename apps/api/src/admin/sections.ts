import { Download, ScrollText, Upload } from "lucide-static";

import type { Section } from "./frame/context";
import { exportPages } from "./pages/export.pages";
import { importPages } from "./pages/import/import.pages";
import { logPages } from "./pages/log.pages";

/** The console's navigation, in order. A line here also serves the section's pages, behind the sign-in. */
export const sections: [Section, ...Section[]] = [
  { path: "import", label: "Import", icon: Upload, pages: importPages },
  { path: "export", label: "Export", icon: Download, pages: exportPages },
  { path: "log", label: "Log", icon: ScrollText, pages: logPages },
];
