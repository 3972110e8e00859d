import { dashboard, tasks } from "@placecard/domain";
import { beforeEach, expect, test } from "vitest";

import { describeContract } from "../support/backends";
import { pdf, upload } from "../support/files";
import { aLead, type Hotel, inHours, openHotel, type Person } from "../support/hotel";

describeContract("tasks", (backend) => {
  let hotel: Hotel, mei: Person;
  beforeEach(async () => {
    hotel = await openHotel(backend);
    mei = await hotel.hire("Mei Chow");
  });
  const add = (values = {}) => mei.create("/tasks", { title: "Floor plan", ...values });
  const problems = async (values) =>
    (await mei.post("/tasks", { title: "Floor plan", ...values })).body.error?.fields;

  test("a task needs only a title, and starts on the hotel's today", async () => {
    backend.setNow("2026-03-09T19:00:00Z");
    const task = await add();

    expect(tasks.record.parse(task)).toEqual(task);
    expect(task).toMatchObject({
      status: "open",
      start_date: "2026-03-10",
      due_date: "2026-03-10",
      assignee_ids: [mei.id],
      assignee_names: ["Mei Chow"],
      attachments: [],
    });
    expect(await mei.list(`/tasks/${task.id}/assignees`)).toMatchObject([
      { task_id: task.id, user_id: mei.id, full_name: "Mei Chow" },
    ]);
  });

  test("it is due on or after its start, and has an assignee whom the caller may choose", async () => {
    expect(await problems({ start_date: "2027-03-10", due_date: "2027-03-09" })).toEqual({
      due_date: "before_start",
    });
    expect(await problems({ due_date: "2027-02-30" })).toEqual({ due_date: "invalid" });
    expect(await problems({ assignee_ids: [] })).toEqual({ assignee_ids: "required" });
    await expect(mei.edit("/tasks", await add(), { start_date: "2999-01-01" })).rejects.toThrow(
      "before_start",
    );
    await expect(
      add({ assignee_ids: [mei.id, (await hotel.addAccount("Kofi", "staff")).id] }),
    ).rejects.toThrow("forbidden");
  });

  test("closing sets closed_at to when it was saved, and reopening clears it", async () => {
    const saved_at = inHours(-2);
    const closed = await mei.edit("/tasks", await add(), { status: "closed", saved_at });
    const renamed = await mei.edit("/tasks", closed, { title: "Done" });

    expect([closed.closed_at, renamed.closed_at]).toEqual([saved_at, saved_at]);
    expect((await mei.edit("/tasks", renamed, { status: "in_progress" })).closed_at).toBeNull();
  });

  test("the list is grouped by type, and the summary counts each group", async () => {
    await add({ title: "later", type: "Sales", due_date: "2027-03-11" });
    await add({ title: "closed", type: "Sales", due_date: "2027-03-01", status: "closed" });
    await add({ title: "urgent", type: "Sales", due_date: "2027-03-11", priority: "urgent" });
    await add({ title: "invoice", type: "Billing" });

    expect((await mei.list("/tasks")).map(({ title }) => title)).toEqual([
      "invoice",
      "urgent",
      "later",
      "closed",
    ]);
    expect(await mei.read("/tasks/summary", { open: true })).toEqual({
      types: { Billing: 1, Sales: 2 },
    });
    expect(await mei.read("/tasks/summary", { q: "urg" })).toEqual({ types: { Sales: 1 } });
  });

  test("the dashboard's month turns at the hotel's midnight", async () => {
    const nadia = await hotel.addAccount("Nadia", "manager");
    await add({ due_date: "2026-02-28", status: "closed" });
    await add({ due_date: "2026-02-01", status: "in_progress" });
    await add({ due_date: "2026-03-01", assignee_ids: [nadia.id] });
    await add({ due_date: "2026-03-01", archived: true });

    backend.setNow("2026-02-28T18:20:00Z");
    expect(await mei.read("/dashboard")).toMatchObject({
      today: { open: 0, closed: 1, total: 1 },
      month: { open: 1, closed: 1, total: 2 },
    });
    backend.setNow("2026-02-28T18:40:00Z");
    expect(await mei.read("/dashboard")).toMatchObject({
      today: { open: 1, total: 1 },
      month: { total: 1 },
      mine: { month: { total: 0 } },
    });
  });

  test("the dashboard lists the caller's own work, from overdue to seven days ahead", async () => {
    backend.setNow("2026-03-01T06:00:00Z");
    const { id: lead_id } = await mei.create("/leads", aLead());
    for (const day of ["09", "17", "18"]) {
      await add({ title: day, due_date: `2026-03-${day}` });
      await mei.create("/follow-ups", {
        lead_id,
        notes: day,
        next_at: `2026-03-${day}T00:10:00+05:30`,
      });
    }
    backend.setNow("2026-03-10T06:00:00Z");

    const answer = await mei.read("/dashboard");
    expect(dashboard.answer.parse(answer)).toEqual(answer);
    expect(answer).toMatchObject({
      tasks: [{ title: "09" }, { title: "17" }],
      follow_ups: [{ notes: "09" }, { notes: "17" }],
      overdue: 2,
    });
  });

  test.each(["menu%20v2.pdf", "floor #3.pdf", "見積書.pdf"])(
    "%s uploads, keeps its name and opens",
    async (file_name) => {
      const task = await add();

      const attachment = await mei.create(`/tasks/${task.id}/attachments`, upload(file_name));

      expect(attachment).toMatchObject({
        file_name,
        mime_type: "application/pdf",
        size_bytes: 100,
        uploaded_by: mei.id,
      });
      expect(await mei.read(`/tasks/${task.id}`)).toEqual({ ...task, attachments: [attachment] });
      expect(await mei.read(`/attachments/${attachment.id}/content`)).toEqual(pdf());
    },
  );

  test("of twelve uploads at once ten get in, and removing one makes room", async () => {
    const url = `/tasks/${(await add()).id}/attachments`;
    const answers = await Promise.all(Array.from({ length: 12 }, () => mei.post(url, upload())));
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(10).fill(201), 422, 422]);

    const first = answers.find(({ status }) => status === 201).body;
    await expect(
      (await hotel.hire("Kofi")).edit("/attachments", first, { archived: true }),
    ).rejects.toThrow("forbidden");
    const removed = await (
      await hotel.hire("Nadia", "manager")
    ).edit("/attachments", first, { archived: true });

    expect((await mei.get(`/attachments/${first.id}/content`)).status).toBe(404);
    expect((await mei.post(url, upload())).status).toBe(201);
    await expect(mei.edit("/attachments", removed, { archived: false })).rejects.toThrow(
      "too_many_files",
    );
  });
});
