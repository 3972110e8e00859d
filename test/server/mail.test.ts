import { deliverMail, invite, mailUnreadEntries, remindOfDueWork } from "@placecard/api";
import { expect, onTestFinished, test } from "vitest";

import { createSmtpMailer } from "../../apps/api/src/modules/mail/smtp-mailer";
import { aLead, clientOf, inHours, openHotel, signIn } from "../support/hotel";
import { mailingServerForSuite } from "../support/mailing-server";
import { serveDatabase } from "../support/real-server";

const { server, mail, queued, drained } = await mailingServerForSuite();

const subjects = ({ email }) => mail.to(email).map(({ subject }) => subject);
const refuseWith = (responseCode: number, text: string) =>
  mail.answerRecipients(() => Promise.reject(Object.assign(new Error(text), { responseCode })));

async function inviteTo(email: string) {
  await invite(server.services, { organization: (await openHotel(server)).id, email, name: "Mei" });
}

/** Waits until the one queued mail has failed and is due again in so many seconds. */
const postponedBy = (seconds: number) =>
  expect
    .poll(async () => (await queued())[0].due_at - server.services.clock(), { timeout: 20_000 })
    .toBe(seconds * 1000);

async function runJobsAt(instant: string, servers = [server]) {
  for (const each of servers) each.setNow(instant);
  for (const job of [remindOfDueWork, mailUnreadEntries, deliverMail])
    await Promise.all(servers.map(({ services }) => job(services)));
  await drained();
}

test("a request is answered while the mail server stalls", async () => {
  const { email } = await (await openHotel(server)).addAccount("Mei", "staff");
  let release;
  const held = new Promise<void>((resolve) => (release = resolve));
  mail.answerRecipients(() => held);

  expect((await clientOf(server.send).post("/auth/code", { email })).status).toBe(204);

  expect(mail.to(email)).toEqual([]);
  release();
  await drained();
  expect(mail.to(email)).toHaveLength(1);
});

test("a refused mail is tried again, ever later, and arrives once", async () => {
  server.setNow("2037-01-01T00:00:00Z");
  refuseWith(451, "Try again later");
  await inviteTo("patient@example.com");
  await postponedBy(10);
  server.setNow("2037-01-01T00:00:10Z");
  await deliverMail(server.services);
  await postponedBy(20);

  mail.answerRecipients();
  await runJobsAt("2037-01-01T00:00:30Z");

  expect(mail.to("patient@example.com")).toHaveLength(1);
});

test("a mail is given up when its mailbox does not exist, or its link has expired", async () => {
  server.setNow(inHours(0));
  refuseWith(550, "5.1.1 No such user");
  await inviteTo("typo@example.com");
  await drained();

  refuseWith(550, "5.7.1 Relaying denied");
  await inviteTo("late@example.com");
  await postponedBy(10);
  mail.answerRecipients();
  await runJobsAt(inHours(7 * 24));

  expect([...mail.to("typo@example.com"), ...mail.to("late@example.com")]).toEqual([]);
});

test("a login is not given to a mail server that cannot encrypt", async () => {
  const smtp = { ...mail.settings.smtp, url: mail.env.SMTP_URL.replace("//", "//user:secret@") };
  const mailer = createSmtpMailer({ ...server.services.settings, smtp });
  const sending = mailer.send({ id: "1", to: "a@example.com", subject: "", text: "", html: "" });
  await expect(sending).rejects.toThrow("STARTTLS");
});

test("assignments unread after 10 minutes go in one mail, to those who want it", async () => {
  server.setNow("2037-02-02T10:00:00Z");
  const hotel = await openHotel(server);
  const nadia = await hotel.hire("Nadia", "manager");
  const [away, reader, quiet, leaver, single] = await Promise.all(
    ["Away", "Reader", "Quiet", "Leaver", "Single"].map((name) => hotel.hire(name)),
  );
  await quiet.put("/preferences", { notify_assigned: false });
  const title = "<i>Café</i>\r\nBcc: x@example.com";
  const assignee_ids = [away, reader, quiet, leaver, single].map(({ id }) => id);
  const task = await nadia.create("/tasks", { title, assignee_ids, due_date: "2040-01-01" });
  const lead = await nadia.create("/leads", aLead({ assigned_to: away.id }));
  await reader.post("/notifications/read", {});
  await server.deactivate(leaver.id);

  await runJobsAt("2037-02-02T10:09:59Z");
  expect(subjects(away)).toEqual([]);
  await runJobsAt("2037-02-02T10:10:00Z");
  await runJobsAt("2037-02-02T11:00:00Z");

  expect([away, reader, quiet, leaver, nadia].map(subjects)).toEqual([
    ["2 new assignments"],
    [],
    [],
    [],
    [],
  ]);
  const [{ text, html }] = mail.to(away.email);
  expect(text).toContain(`Task · from Nadia\nhttps://crm.example.com/tasks/${task.id}`);
  expect(text).toContain(`Priya\nLead · from Nadia\nhttps://crm.example.com/leads/${lead.id}`);
  expect(html).toContain("&lt;i&gt;Café");
  expect(mail.to(single.email)).toMatchObject([
    { subject: "Assigned to you: <i>Café</i> Bcc: x@example.com", recipients: [single.email] },
  ]);
});

test("two servers on one database: one set of 08:00 entries, each mail once, and one wakes the other's client", async () => {
  const other = await serveDatabase(server.database.url, mail.settings);
  onTestFinished(other.stop);
  const both = [server, other];
  await runJobsAt("2037-03-02T07:55:00+05:30", both);
  const hotel = await openHotel(server);
  const nadia = await hotel.hire("Nadia", "manager");
  const mei = await signIn(other, await hotel.addAccount("Mei", "staff"));
  const rest = await Promise.all(
    ["A", "B", "C", "D"].map((name) => hotel.addAccount(name, "staff")),
  );
  await nadia.put("/preferences", { notify_due: false });
  const { stamp } = await mei.read("/notifications/news");
  const signalled = other.services.signals.next(mei.id, new AbortController().signal);
  const news = mei.list("/notifications/news", { since: stamp });

  const assignee_ids = [nadia, mei, ...rest].map(({ id }) => id);
  await nadia.create("/tasks", { title: "Quote", due_date: "2037-03-02", assignee_ids });
  await signalled;
  expect(await news).toMatchObject([{ kind: "assigned", title: "Quote" }]);

  await mei.create("/tasks", { title: "Menu", start_date: "2037-02-01", due_date: "2037-03-01" });
  const lead = await mei.create("/leads", aLead());
  await mei.create("/follow-ups", { lead_id: lead.id, next_at: "2037-03-02T15:30:00+05:30" });
  for (const time of ["08:00", "08:05", "08:06"])
    await runJobsAt(`2037-03-02T${time}:00+05:30`, both);

  const feed = (await mei.list("/notifications")).map(({ kind, title }) => `${kind} ${title}`);
  expect(feed).toEqual(["overdue Menu", "due Quote", "due Priya", "assigned Quote"]);
  expect(subjects(mei)).toEqual(["Today: 2 due, 1 overdue", "Assigned to you: Quote"]);
  expect(mail.to(mei.email)[0].text.match(/.* · .*/g)).toEqual([
    "Task · due today",
    "Follow-up · today at 15:30",
    "Task · overdue since 1 Mar",
  ]);
  for (const each of rest)
    expect(subjects(each)).toEqual(["Today: 1 due", "Assigned to you: Quote"]);
  expect(subjects(nadia)).toEqual([]);
});
