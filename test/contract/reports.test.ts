import { expect, test } from "vitest";

import { describeContract } from "../support/backends";
import { aLead, openHotel } from "../support/hotel";

const march = { from: "2026-03-01", to: "2026-03-31" };

describeContract("reports", (backend) => {
  test("a call counts when it was made, not when it was due, and is its lead's first contact", async () => {
    const mei = await (await openHotel(backend)).hire("Mei");
    backend.setNow("2026-02-26T06:00:00Z");
    const lead = await mei.create("/leads", aLead());
    const due = await mei.create("/follow-ups", {
      lead_id: lead.id,
      next_at: "2026-02-27T06:00:00Z",
    });
    backend.setNow("2026-03-02T06:00:00Z");
    const done = await mei.edit("/follow-ups", due, { status: "done" });
    backend.setNow("2026-04-02T06:00:00Z");
    const noted = await mei.edit("/follow-ups", done, { notes: "Spoke" });

    expect((await mei.read("/reports", march)).activity).toMatchObject([{ calls: 1 }]);
    expect(await mei.read(`/leads/${lead.id}`)).toEqual({
      ...lead,
      first_contact_at: "2026-03-02T06:00:00.000Z",
    });

    await mei.edit("/follow-ups", noted, { archived: true });
    expect((await mei.read("/reports", march)).activity).toEqual([]);
    expect(await mei.read(`/leads/${lead.id}`)).toEqual(lead);
  });

  test("only a manager sets targets, and staff see only their own", async () => {
    const hotel = await openHotel(backend);
    const [nadia, mei] = [await hotel.hire("Nadia", "manager"), await hotel.hire("Mei")];
    const stranger = await (await openHotel(backend)).hire("Stranger", "manager");
    const setting = (...items) => ({
      month: "2026-03",
      items: items.map(([{ id }, amount]) => ({ user_id: id, amount })),
    });

    await nadia.put("/targets", setting([mei, 1], [nadia, 500]));
    await nadia.put("/targets", setting([mei, 2], [mei, "40000.1"]));
    expect((await mei.put("/targets", setting([mei, 5]))).status).toBe(403);
    expect((await stranger.put("/targets", setting([mei, 5]))).status).toBe(404);
    expect((await nadia.put("/targets", setting([mei, -5]))).status).toBe(422);

    const hers = [{ month: "2026-03", user_id: mei.id, amount: "40000.10" }];
    expect(await mei.list("/targets")).toEqual(hers);
    expect(await nadia.list("/targets")).toHaveLength(2);
    expect(await stranger.list("/targets")).toEqual([]);
    expect((await nadia.put("/targets", setting([nadia, 0]))).body.items).toEqual(hers);
  });

  test("a period runs forwards, for a year at most", async () => {
    const mei = await (await openHotel(backend)).hire("Mei");
    const problemsOf = async (to) =>
      (await mei.get(`/reports?from=2024-01-01&to=${to}`)).body.error?.fields;
    expect(await problemsOf("2024-12-31")).toBeUndefined();
    expect(await problemsOf("2025-01-01")).toEqual({ to: "out_of_range" });
    expect(await problemsOf("2023-12-31")).toEqual({ to: "before_start" });
    expect(await problemsOf("soon")).toEqual({ to: "invalid" });
  });
});
