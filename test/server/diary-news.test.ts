import { remindOfDueWork } from "@placecard/api";
import { expect, test } from "vitest";

import { realServerForSuite } from "../support/backends";
import { at, openVenue } from "../support/diary";

const server = realServerForSuite();

test("an option's owner hears that it was passed, and those who waited hear when the date is free", async () => {
  const { a, b, c, ab, mei, tomas, nadia } = await openVenue(server);
  const lose = async (name, values) =>
    tomas.deal(name, {
      stage: "lost",
      lost_reason: "date_not_free",
      event_date: "2090-03-14",
      ...values,
    });
  await mei.book(await mei.deal("First"), a, 10, 14);
  await tomas.book(await tomas.deal("Second"), a, 10, 14);
  await mei.book(await mei.deal("Elsewhere"), c, 10, 14);
  const gala = await nadia.deal("Gala");
  await nadia.book(gala, ab, 9, 12, "confirmed");
  await nadia.book(gala, ab, 12, 15, "confirmed");
  await nadia.book(await nadia.deal("Evening"), b, 18, 22, "confirmed");
  await mei.book(await mei.deal("Still barred"), b, 14, 20);
  await lose("Turned away");
  await lose("Too dear", { lost_reason: "price" });
  await lose("Too large", { guests: 900 });
  await lose("Another day", { event_date: "2090-03-15" });
  expect(await mei.news()).toEqual(["passed_over First · A"]);

  await nadia.edit("/deals", gala, { stage: "lost" });
  expect(await mei.news()).toEqual(["date_free First · A"]);
  expect(await tomas.news()).toEqual(["date_free Turned away", "moved_up Second · A"]);
});

test("moving a booking frees what it leaves, and a change that frees nothing tells nobody", async () => {
  const { a, mei, tomas } = await openVenue(server);
  let { body: held } = await mei.book(await mei.deal("Gala"), a, 10, 14, "confirmed");
  await tomas.book(await tomas.deal("Forum"), a, 10, 12);
  await tomas.deal("Turned away", {
    stage: "lost",
    lost_reason: "date_not_free",
    event_date: "2090-03-14",
  });
  held = (await mei.change(held, { starts_at: at(11), guests: 80 })).body;
  expect(await tomas.news()).toEqual([]);
  await mei.change(held, { starts_at: at(34), ends_at: at(38) });
  expect(await tomas.news()).toEqual(["date_free Forum · A", "date_free Turned away"]);
});

test("a decision date that arrives puts the option in its owner's due list, until it is decided", async () => {
  server.setNow("2027-03-01T09:00:00+05:30");
  const { a, b, mei, nadia } = await openVenue(server);
  const gala = await mei.deal("Gala");
  const { body: option } = await nadia.book(gala, a, 10, 14, "option", {
    decision_date: "2027-03-01",
  });
  expect((await mei.book(gala, b, 10, 14)).body.decision_date).toBe("2027-03-15");

  await remindOfDueWork(server.services);
  expect([await mei.news(), await nadia.news()]).toEqual([["due Gala · A"], []]);
  await mei.change(option, { status: "confirmed" });
  expect(await mei.news()).toEqual([]);
});
