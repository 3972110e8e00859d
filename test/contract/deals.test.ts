import { deals } from "@placecard/domain";
import { beforeEach, expect, test } from "vitest";

import { describeContract } from "../support/backends";
import { aLead, type Hotel, openHotel, type Person } from "../support/hotel";

describeContract("deals, accounts and contacts", (backend) => {
  let hotel: Hotel, mei: Person;
  beforeEach(async () => {
    hotel = await openHotel(backend);
    mei = await hotel.hire("Mei Chow");
  });
  const add = (values = {}) => mei.create("/deals", { name: "Summit", amount: 20000, ...values });

  test("half a cent rounds up, and the total is the sum of the cards", async () => {
    const made = [
      await add({ amount: "1024.10", probability: 25 }),
      await add({ amount: 1030.35, stage: "proposal" }),
    ];
    await add({ stage: "won" });
    await add({ archived: true });

    expect(deals.record.parse(made[0])).toEqual(made[0]);
    expect(made.map((deal) => deal.expected_value)).toEqual(["256.03", "515.18"]);
    const { stages, ...open } = await mei.read("/deals/summary");
    expect(open).toEqual({ count: 2, amount: "2054.45", expected_value: "771.21" });
    expect(stages.map(({ stage, amount }) => `${stage} ${amount}`)).toEqual([
      "prospect 1024.10",
      "proposal 1030.35",
      "negotiation 0.00",
      "won 20000.00",
      "lost 0.00",
    ]);
  });

  test("the stage sets the probability where the user has no say or said nothing", async () => {
    let deal = await add({ probability: 40 });
    const seen = [];
    for (const changes of [
      { stage: "proposal" },
      { stage: "won" },
      { probability: 5 },
      { stage: "negotiation" },
      { stage: "lost", probability: 60 },
      { stage: "prospect", probability: 33 },
    ]) {
      deal = await mei.edit("/deals", deal, changes);
      seen.push(deal.probability);
    }
    expect(seen).toEqual([40, 100, 100, 75, 0, 33]);
  });

  test.each([
    { amount: -1 },
    { amount: "NaN" },
    { amount: "1,5" },
    { amount: 1e12 },
    { probability: 101 },
    { probability: 1.5 },
  ])("%j is refused", async (values) => {
    const { status, body } = await mei.post("/deals", { name: "Summit", ...values });
    expect([status, Object.keys(body.error.fields)]).toEqual([422, Object.keys(values)]);
  });

  test("converting makes a deal and a contact, and one account for a company's name", async () => {
    const leads = await Promise.all(
      ["Café Norte", "cafe  norte"].map((company_name) =>
        mei.create("/leads", aLead({ company_name })),
      ),
    );

    const made = await Promise.all(
      leads.map(({ id }) => mei.create(`/leads/${id}/convert`, { amount: 500 })),
    );

    const [account, ...twins] = await mei.list("/accounts");
    expect(twins).toEqual([]);
    expect(made[0]).toMatchObject({
      name: "Café Norte – Wedding",
      lead_id: leads[0].id,
      lead_name: "Priya",
      account_name: account.name,
      amount: "500.00",
    });
    expect(await mei.list("/contacts", { account_id: account.id, q: "56789" })).toMatchObject(
      Array(2).fill({ full_name: "Priya", account_name: account.name }),
    );
    expect(await mei.list("/leads", { open: true })).toEqual([]);
    expect((await mei.post(`/leads/${leads[0].id}/convert`, {})).body.error.code).toBe(
      "already_converted",
    );
  });

  test("a conversion that is refused leaves nothing behind", async () => {
    const lead = await mei.create("/leads", aLead({ company_name: "Norvanta" }));
    const kofi = await hotel.addAccount("Kofi", "staff");

    expect((await mei.post(`/leads/${lead.id}/convert`, { owner_id: kofi.id })).status).toBe(403);

    expect([
      await mei.list("/accounts"),
      await mei.list("/contacts"),
      await mei.list("/leads", { ids: lead.id }),
    ]).toEqual([[], [], [lead]]);
  });
});
