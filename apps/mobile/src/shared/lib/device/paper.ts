/** A document to print: its name, and the HTML of its body. */
export type Paper = { title: string; html: string };

export type Printer = {
  print(): Promise<void>;
  /** A browser has none: its print dialog saves the PDF. */
  share?(): Promise<void>;
};

export const MARGIN_POINTS = 42;
export const PAGE_RULE = `@page { margin: ${MARGIN_POINTS}pt; }`;
