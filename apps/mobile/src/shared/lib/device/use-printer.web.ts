import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { PAGE_RULE, type Paper, type Printer } from "./paper";

const PRINT_STYLE = `
  ${PAGE_RULE}
  @media screen { #paper { display: none; } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light !important; }
    body > :not(#paper) { display: none !important; }
  }`;

/** While the screen is in view, the paper is what the page prints as, also from the browser's own menu. */
export function usePrinter({ title, html }: Paper): Printer {
  useFocusEffect(
    useCallback(() => {
      const style = Object.assign(document.createElement("style"), { textContent: PRINT_STYLE });
      const paper = Object.assign(document.createElement("div"), { id: "paper" });
      // A shadow root keeps the paper's styles and the app's apart.
      paper.attachShadow({ mode: "open" }).innerHTML = html;
      document.body.append(style, paper);
      // A saved PDF is named after the title.
      const appTitle = document.title;
      document.title = title;
      return () => {
        style.remove();
        paper.remove();
        document.title = appTitle;
      };
    }, [title, html]),
  );
  return { print: async () => window.print() };
}
