import { ScrollText } from "lucide-static";

import type { Section } from "./frame/context";
import { logPages } from "./pages/log.pages";

/** The console's navigation, in order. A line here also serves the section's pages, behind the sign-in. */
export const sections: [Section, ...Section[]] = [
  { path: "log", label: "Log", icon: ScrollText, pages: logPages },
];
