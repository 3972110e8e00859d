import { notifications, preferences } from "@placecard/domain";
import { beforeEach, expect, test } from "vitest";

import { describeContract } from "../support/backends";
import { aLead, inHours, openHotel, type Person, signIn } from "../support/hotel";

describeContract("notifications", (backend) => {
  let nadia: Person, mei: Person;
  beforeEach(async () => {
    const hotel = await openHotel(backend);
    [nadia, mei] = await Promise.all([hotel.hire("Nadia Haddad", "manager"), hotel.hire("Mei")]);
  });
  const assign = (title = "Floor plan") =>
    nadia.create("/tasks", { title, assignee_ids: [mei.id] });
  const feed = async (person) =>
    (await person.list("/notifications"))
      .map(({ kind, title, read }) => `${kind} ${title}${read ? " (read)" : ""}`)
      .sort();

  test("an assignment tells the assignee alone, once, also when it is sent twice", async () => {
    const send = () =>
      nadia.post("/leads", aLead({ assigned_to: mei.id }), { "idempotency-key": "one" });
    const { body: lead } = await send();
    await send();

    const entries = await mei.list("/notifications");
    expect(entries).toMatchObject([
      {
        kind: "assigned",
        entity: "lead",
        entity_id: lead.id,
        title: "Priya",
        actor_name: "Nadia Haddad",
        read: false,
      },
    ]);
    expect(notifications.record.parse(entries[0])).toEqual(entries[0]);
    expect(await nadia.list("/notifications", { q: "priya" })).toEqual([]);
    expect((await nadia.post(`/notifications/${entries[0].id}/read`)).status).toBe(404);
  });

  test("updates go to assignees and the creator, and collapse while unread", async () => {
    let task = await mei.edit("/tasks", await assign(), { title: "First" });
    await nadia.post(`/notifications/${(await nadia.list("/notifications"))[0].id}/read`);
    task = await mei.edit("/tasks", task, { title: "Second" });
    task = await mei.edit("/tasks", task, { title: "Third" });
    await nadia.edit("/tasks", task, { title: "Third" });

    expect(await feed(nadia)).toEqual(["updated First (read)", "updated Third"]);
    expect(await feed(mei)).toEqual(["assigned Floor plan"]);
  });

  test("marking all read spares what arrived after the user looked", async () => {
    backend.setNow(inHours(-1));
    await assign("Seen");
    backend.setNow(null);
    await assign("Unseen");

    await mei.post("/notifications/read", { until: inHours(-0.5) });

    expect(await feed(mei)).toEqual(["assigned Seen (read)", "assigned Unseen"]);
    expect(await mei.read("/notifications/summary")).toEqual({ unread: 1 });
  });

  test("an app that waits for news is answered by the next assignment", async () => {
    const { stamp } = await mei.read("/notifications/news");
    const waiting = mei.read("/notifications/news", { since: stamp });
    await assign();
    expect((await waiting).items).toMatchObject([{ title: "Floor plan" }]);
  });

  test("preferences are each user's own, leave the feed whole, and lose the push token at sign-out", async () => {
    await mei.put("/preferences", { notify_assigned: false, push_token: "abc" });
    expect((await mei.put("/preferences", { theme: "dark" })).body).toEqual({
      ...preferences.empty,
      theme: "dark",
      notify_assigned: false,
      push_token: "abc",
    });
    expect(await nadia.read("/preferences")).toEqual(preferences.empty);
    await assign();
    expect(await feed(mei)).toHaveLength(1);

    await (await signIn(backend, mei)).post("/auth/logout");
    expect((await mei.read("/preferences")).push_token).toBe("abc");
    await mei.post("/auth/logout");
    expect(await (await signIn(backend, mei)).read("/preferences")).toMatchObject({
      theme: "dark",
      push_token: null,
    });
  });
});
