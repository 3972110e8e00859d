import { readdir } from "node:fs/promises";

import { setTeamPhoto } from "@placecard/api";
import sharp from "sharp";
import { beforeEach, expect, test } from "vitest";

import { realServerForSuite } from "../support/backends";
import { pdf, picture, upload } from "../support/files";
import { type Hotel, openHotel, type Person } from "../support/hotel";

const server = realServerForSuite();
const TEN_MB = 10 * 1024 * 1024;

let hotel: Hotel, mei: Person, url: string;
beforeEach(async () => {
  hotel = await openHotel(server);
  mei = await hotel.hire("Mei");
  url = `/tasks/${(await mei.create("/tasks", { title: "Floor plan" })).id}/attachments`;
});
const storedFiles = (folder = "attachments") =>
  readdir(server.services.files.pathOf(`${hotel.id}/${folder}`)).catch(() => []);
const padded = (hex: string) => Buffer.concat([Buffer.from(hex, "hex"), Buffer.alloc(600)]);

test("each allowed sort of file is taken", async () => {
  const files = {
    "limit.PDF": pdf(TEN_MB),
    "IMG_1.heic": padded("000000186674797068656963000000006d69663168656963"),
    "old.doc": padded("d0cf11e0a1b11ae1"),
    "cars.csv": "BMW,3\nAudi,2\n",
    "excel.txt": Buffer.from("\ufeffName\tGuests", "utf16le"),
    "latin.csv": Buffer.from("Inés;Muñoz", "latin1"),
    "plan.png": await picture().png().toBuffer(),
  };
  for (const [name, content] of Object.entries(files)) {
    expect([name, (await mei.post(url, upload(name, content))).status]).toEqual([name, 201]);
  }
});

test("a refused upload leaves no file behind", async () => {
  const twoFiles = upload();
  twoFiles.append("file", new Blob([pdf()]), "second.pdf");
  const refused = [
    [upload("big.pdf", pdf(TEN_MB + 1)), 413],
    [upload("page.html", "<script>"), 415],
    [upload("photo.jpg", "<svg/>"), 415],
    [upload("report.docx", pdf()), 415],
    [upload("notes.txt", padded("4d5a")), 415],
    [upload("empty.txt", ""), 422],
    [upload(`${"x".repeat(200)}.pdf`), 422],
    [twoFiles, 422],
    [{ file: "as JSON" }, 415],
  ];
  const statuses = [];
  for (const [body] of refused) statuses.push((await mei.post(url, body)).status);

  expect(statuses).toEqual(refused.map(([, status]) => status));
  expect(await storedFiles()).toEqual([]);
});

test("an upload that is cut short is 400, and leaves no file behind", async () => {
  const headers = {
    authorization: `Bearer ${mei.session.access_token}`,
    "content-type": "multipart/form-data; boundary=b",
  };
  const body = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nhalf';

  expect(
    (await fetch(`${server.origin}/api${url}`, { method: "POST", headers, body })).status,
  ).toBe(400);
  expect(await storedFiles()).toEqual([]);
});

test("an upload sent again under its key is stored once", async () => {
  const answers = await Promise.all(
    [1, 2, 3].map(() => mei.post(url, upload(), { "idempotency-key": "one" })),
  );
  expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  expect(await storedFiles()).toHaveLength(1);
});

test("a photo turned by EXIF gets an upright thumbnail", async () => {
  const { id } = await mei.create(
    url,
    upload(
      "portrait.jpg",
      await picture(1600, 800).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    ),
  );
  expect(await sharp(await mei.read(`/attachments/${id}/thumbnail`)).metadata()).toMatchObject({
    width: 200,
    height: 400,
  });
});

test("a file is never served as a page", async () => {
  const { id } = await mei.create(url, upload("見積書.txt", "<script>alert(1)</script>"));

  expect((await mei.get(`/attachments/${id}/content`)).headers).toMatchObject({
    "content-type": "text/plain",
    "x-content-type-options": "nosniff",
    "content-disposition": `attachment; filename="___.txt"; filename*=UTF-8''${encodeURIComponent("見積書.txt")}`,
  });
});

test("a team photo is served at the profile's address, and a new one replaces it", async () => {
  for (const width of [100, 200])
    await setTeamPhoto(server.services, hotel.id, mei.id, await picture(width).png().toBuffer());

  const { team_photo_url } = await mei.read(`/profiles/${mei.id}`);
  expect(
    await sharp((await mei.get(team_photo_url.replace("/api", ""))).body).metadata(),
  ).toMatchObject({ format: "jpeg", width: 200 });
  expect(await storedFiles("team")).toHaveLength(1);
});
