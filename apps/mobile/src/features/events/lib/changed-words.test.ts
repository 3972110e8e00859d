import { expect, test } from "vitest";

import { changedWords } from "./changed-words";

test.each([
  ["a b c d e 46 f g h i", "a b c d e 52 f g h i", ["…c d e 46 f g h…", "…c d e 52 f g h…"]],
  ["a b c d\ne", "a b c d\ne\nNo nuts", ["…c d e", "…c d e No nuts"]],
  ["no no", "no no no", ["no no", "no no no"]],
  ["", "No nuts", ["", "No nuts"]],
])("%j to %j is cut down to where it differs", (before, after, shown) => {
  expect(changedWords(before, after)).toEqual([shown]);
});

test("changes far apart are told one by one, without what lies between", () => {
  const menu = "Salmon with capers, then beef, then lemon tart. ".repeat(8);
  expect(
    changedWords(`For 300. ${menu}Two nut allergies.`, `For about 380. ${menu}Five nut allergies.`),
  ).toEqual([
    ["For 300. Salmon with capers,…", "For about 380. Salmon with capers,…"],
    ["…then lemon tart. Two nut allergies.", "…then lemon tart. Five nut allergies."],
  ]);
});

test("changes close together are one passage, and a new line break is none", () => {
  expect(changedWords("1 a b 2", "3 a b 4")).toEqual([["1 a b 2", "3 a b 4"]]);
  expect(changedWords("a b", "a\nb")).toEqual([]);
});
