import { beforeAll, describe, expect, test } from "vitest";

import { describeContract } from "../support/backends";
import { aLead, inHours, openHotel, type Person } from "../support/hotel";

describeContract("lists", (backend) => {
  describe("search and filters", () => {
    let mei: Person;
    const found = async (query) =>
      (await mei.list("/leads", query)).map((lead) => lead.first_name).sort();

    beforeAll(async () => {
      mei = await (await openHotel(backend)).hire("Mei");
      for (const values of [
        { first_name: "Inés", last_name: "Muñoz", phone: "+918123456789", status: "qualified" },
        {
          first_name: "Percy",
          company_name: "100% Events",
          phone: "+447400123400",
          rating: "cold",
        },
        { first_name: "Mille", company_name: "1000 Events", phone: "+12015550123", source: "web" },
        {
          first_name: "Seán",
          last_name: "O’Brien",
          company_name: "a_b\\c",
          phone: "+34612340000",
          category: "Conference",
        },
        {
          first_name: "Søren",
          last_name: "Straße",
          company_name: "山田商事",
          phone: "+34612340001",
          assigned_to: null,
        },
      ]) {
        await mei.create("/leads", aLead(values));
      }
    });

    test.each([
      ["+91 81234 56789", ["Inés"]],
      ["918123456789", ["Inés"]],
      ["081234 56789", ["Inés"]],
      ["0091 81234-56789", ["Inés"]],
      ["०८१२३४", ["Inés"]],
      ["56789", ["Inés"]],
      ["(201) 555-0123", ["Mille"]],
      ["munoz", ["Inés"]],
      ["MUÑOZ", ["Inés"]],
      ["munoz ines", ["Inés"]],
      ["munoz percy", []],
      ["100%", ["Percy"]],
      ["events", ["Mille", "Percy"]],
      ["_", ["Seán"]],
      ["\\", ["Seán"]],
      ["o'brien", ["Seán"]],
      ["soren strasse", ["Søren"]],
      ["山田", ["Søren"]],
    ])("searching %s finds %j", async (q, names) => {
      expect(await found({ q })).toEqual(names);
    });

    test.each([
      [{ status: "qualified" }, ["Inés"]],
      [{ classification: "cold" }, ["Percy"]],
      [{ classification: "web" }, ["Mille"]],
      [{ classification: "Conference" }, ["Seán"]],
      [{ q: "events", rating: "hot", status: "", classification: "" }, ["Mille"]],
    ])("%j finds %j", async (query, names) => {
      expect(await found(query)).toEqual(names);
    });

    test("the assignee is a filter", async () => {
      expect(await found({ assigned_to: mei.id })).toEqual(["Inés", "Mille", "Percy", "Seán"]);
    });

    test.each(["status=tepid", "page=0", "page=x", "cursor=zz", "q=%00", `q=${"x".repeat(201)}`])(
      "?%s is refused",
      async (query) => {
        expect((await mei.get(`/leads?${query}`)).status).toBe(422);
      },
    );
  });

  test("95 leads of one instant page as 30, 30, 30 and 5, each once, while more arrive", async () => {
    const mei = await (await openHotel(backend)).hire("Mei");
    backend.setNow(inHours(-1));
    const made = await Promise.all(Array.from({ length: 95 }, () => mei.create("/leads", aLead())));
    backend.setNow(null);
    const fourthPage = await mei.read("/leads", { page: 4 });

    const pages = [await mei.read("/leads")];
    let newest;
    while (pages.at(-1).next_cursor) {
      newest = await mei.create("/leads", aLead({ first_name: "Latecomer" }));
      pages.push(await mei.read("/leads", { cursor: pages.at(-1).next_cursor }));
    }

    const ids = (records) => records.map(({ id }) => id).sort();
    expect(pages.map(({ items }) => items.length)).toEqual([30, 30, 30, 5]);
    expect(ids(pages.flatMap(({ items }) => items))).toEqual(ids(made));
    expect(pages[3]).toEqual(fourthPage);
    expect((await mei.list("/leads"))[0].created_at).toBe(newest.created_at);
  });
});
