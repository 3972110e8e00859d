import {
  Building2,
  DoorOpen,
  Download,
  Eraser,
  ListChecks,
  ScrollText,
  Upload,
  Users,
} from "lucide-static";

import type { Section } from "./frame/context";
import { checklistPages } from "./pages/checklists.pages";
import { erasePages } from "./pages/erase/erase.pages";
import { exportPages } from "./pages/export.pages";
import { importPages } from "./pages/import/import.pages";
import { logPages } from "./pages/log.pages";
import { organizationPages } from "./pages/organization.pages";
import { peoplePages } from "./pages/people/people.pages";
import { spacePages } from "./pages/spaces/spaces.pages";

/** The console's navigation, in order. A line here also serves the section's pages, behind the sign-in. */
export const sections: [Section, ...Section[]] = [
  { path: "people", label: "People", icon: Users, pages: peoplePages },
  { path: "organization", label: "Organization", icon: Building2, pages: organizationPages },
  { path: "spaces", label: "Spaces", icon: DoorOpen, pages: spacePages },
  {
    path: "checklists",
    label: "Checklists",
    icon: ListChecks,
    pages: checklistPages,
    needsSpaces: true,
  },
  { path: "import", label: "Import", icon: Upload, pages: importPages },
  { path: "export", label: "Export", icon: Download, pages: exportPages },
  { path: "erase", label: "Erase", icon: Eraser, pages: erasePages },
  { path: "log", label: "Log", icon: ScrollText, pages: logPages },
];
