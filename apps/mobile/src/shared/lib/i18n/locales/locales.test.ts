import { expect, test } from "vitest";

import * as en from "./en";
import * as es from "./es";

/** Each text's key, with the values that it takes. */
const outline = (wording, path = "") =>
  Object.entries(wording).flatMap(([key, text]) =>
    typeof text === "string"
      ? `${path}${key} ${(text.match(/{{.*?}}/g) ?? []).sort()}`
      : outline(text, `${path}${key}.`),
  );

test("Spanish has every English text, with the same values in it", () => {
  expect(outline(es).sort()).toEqual(outline(en).sort());
});
