import { parseOrRefuse } from "@placecard/domain";

import type { Mapping } from "../../../modules/imports/columns/targets";
import { type ImportOptions, importOptions } from "../../../modules/imports/options";
import type { FormValues } from "../../frame/forms";
import type { Option } from "../../ui";

export const encodings: Option[] = Object.entries({
  "utf-8": "Unicode",
  "windows-1252": "Western Europe and the Americas",
  macintosh: "Western, from an older Mac",
  "windows-1250": "Central Europe",
  "windows-1257": "Baltic",
  "windows-1251": "Cyrillic",
  "windows-1253": "Greek",
  "windows-1254": "Turkish",
  "windows-1255": "Hebrew",
  "windows-1256": "Arabic",
  "windows-874": "Thai",
  "windows-1258": "Vietnamese",
  gb18030: "Simplified Chinese",
  big5: "Traditional Chinese",
  shift_jis: "Japanese",
  "euc-kr": "Korean",
  "utf-16le": "Unicode, two bytes a letter",
}).map(([value, name]) => ({ value, label: `${name} (${value})` }));

export const columnField = (index: number): string => `column-${index}`;

export function formValuesOf(
  { columns: _, ...chosen }: ImportOptions,
  mapping: Mapping,
): FormValues {
  return {
    ...chosen,
    ...Object.fromEntries(mapping.map((target, index) => [columnField(index), target ?? ""])),
  };
}

export function optionsFrom(values: FormValues, before: ImportOptions): ImportOptions {
  const chosen = Object.fromEntries(Object.entries(values).filter(([, value]) => value));
  const columns = [];
  while (columnField(columns.length) in values)
    columns.push(chosen[columnField(columns.length)] ?? null);
  // Another sheet or encoding has other headers, so its columns are guessed anew.
  const sameTable = chosen.sheet === before.sheet && chosen.encoding === before.encoding;
  return parseOrRefuse(importOptions, {
    ...chosen,
    columns: sameTable && columns.length > 0 ? columns : undefined,
  });
}
