import { expect, test } from "vitest";

import { changedWords } from "./changed-words";

test.each([
  ["a b c d e 46 f g h i", "a b c d e 52 f g h i", ["…c d e 46 f g h…", "…c d e 52 f g h…"]],
  ["a b c d\ne", "a b c d\ne\nNo nuts", ["…c d e", "…c d e No nuts"]],
  ["no no", "no no no", ["no no", "no no no"]],
  ["", "No nuts", ["", "No nuts"]],
])("%j to %j is cut down to where it differs", (before, after, shown) => {
  expect(changedWords(before, after)).toEqual(shown);
});
