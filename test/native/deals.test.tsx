import { screen, waitFor } from "@testing-library/react-native";
import { disk } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { find, installApp, signIn, tap, type, wait } from "./support/app";

test("a change leads to its sheet, which is shared as a PDF, and Seen works without signal", async () => {
  const { standIn, hotel, mei, setSignal } = await installApp();
  const deal = await mei.create("/deals", {
    name: "Gala",
    stage: "won",
    kitchen_notes: "<b>No nuts",
  });
  const { org_id, created_at, updated_at } = deal;
  const change = {
    ...{ id: crypto.randomUUID(), org_id, created_at, updated_at },
    ...{ deal_id: deal.id, deal_name: "Gala", event_date: null, actor_name: "Tomás Reis" },
    lines: [{ what: "guests", part: null, before: "300", after: "380" }],
    seen_by: [],
    unseen_by: [mei.id],
  };
  standIn.accounts.stores.get(hotel.id).table("event_change").set(change.id, change);
  await signIn(mei, "Dashboard");
  await tap(/^Guests 300 → 380/);

  disk.set("file:///cache/Print/1.pdf", 900);
  printToFileAsync.mockResolvedValue({ uri: "file:///cache/Print/1.pdf" });
  await tap("Share as PDF");
  expect(printToFileAsync.mock.calls[0][0].html).toContain("&lt;b&gt;No nuts");
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([uri.split("/").at(-1), mimeType]).toEqual(["Event sheet – Gala.pdf", "application/pdf"]);
  expect([...disk]).toEqual([[uri, 900]]);

  printAsync
    .mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })
    .mockRejectedValueOnce(new Error());
  await tap("Print");
  expect(screen.queryByText(/could not be printed/)).toBeNull();
  await tap("Print");
  await screen.findByText(/could not be printed/);

  await setSignal(false);
  await tap("Seen");
  await find("heading", "Changes");
  await setSignal(true);
  await waitFor(async () =>
    expect(await mei.list("/event-changes")).toMatchObject([{ seen_by: [mei.id] }]),
  );
});

test("a deal moves to its next stage from its card", async () => {
  const { mei } = await installApp();
  await mei.create("/deals", { name: "Summit" });
  await signIn(mei, "More");
  await tap(/^Deals/);
  await tap("Move to Proposal: Summit");
  await wait(1000);

  expect(await mei.list("/deals")).toMatchObject([{ stage: "proposal", probability: 50 }]);
});

test("a free stretch becomes a booking that is only requested until there is signal", async () => {
  const { hotel, mei, setSignal } = await installApp();
  await hotel.addSpace({ name: "Hall" });
  await mei.create("/deals", { name: "Gala" });
  await signIn(mei, "More");
  await tap("Diary");
  await tap(/^Book Hall/);
  await tap(/^Deal:/);
  await tap(/Gala/, "radio");
  await setSignal(false);
  await tap("Confirmed", "radio");
  await tap("Save");
  expect(await screen.findByLabelText(/^Gala, Hall, Requested/)).toBeOnTheScreen();

  await setSignal(true);
  await waitFor(async () => expect(await mei.list("/bookings")).toHaveLength(1));
  expect(await screen.findByLabelText(/^Gala, Hall, Confirmed/)).toBeOnTheScreen();
});

test("typed targets outlive the app, and their draft goes with the save", async () => {
  const { hotel, mei, restart } = await installApp();
  await signIn(await hotel.hire("Nadia Haddad", "manager"), "More");
  await tap(/^Reports/);
  await tap("Set targets");
  await tap("Next month");
  await type("Mei Chow", "60000");
  await restart();
  await tap("Continue");
  expect(await screen.findByLabelText("Mei Chow")).toHaveDisplayValue("60000");
  await tap("Save");
  await wait(1000);

  expect(await mei.list("/targets")).toMatchObject([{ amount: "60000.00" }]);
  expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
});
