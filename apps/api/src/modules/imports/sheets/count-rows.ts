/** Counts a CSV's rows with two filled cells or more. It builds no cell, which is the parser's cost. */
export async function countFullRows(
  texts: AsyncIterable<string>,
  separator: string,
): Promise<number> {
  let [rows, cells, isFilled] = [0, 0, false];
  let place: "start" | "bare" | "quoted" | "after quote" = "start";

  function count(text: string): void {
    for (const character of text) {
      if (character === '"' && place !== "bare") {
        place = place === "quoted" ? "after quote" : "quoted";
      } else if (place !== "quoted" && character === separator) {
        place = "start";
        isFilled = false;
      } else if (place !== "quoted" && (character === "\n" || character === "\r")) {
        place = "start";
        isFilled = false;
        cells = 0;
      } else if (character > " ") {
        if (place !== "quoted") place = "bare";
        if (!isFilled && (cells += 1) === 2) rows += 1;
        isFilled = true;
      }
    }
  }

  for await (const text of texts) count(text);
  return rows;
}
