import { teamPhoto } from "@placecard/domain";

import type { Router } from "../lib/router";
import { sendFile } from "../lib/send-file";
import type { Services } from "../lib/services";
import { profileTable } from "../modules/people/people.queries";
import { teamPhotoFile } from "../modules/people/team-photos";
import { findRecord } from "../modules/records/records.service";
import { serveList } from "./records.routes";

export function servePeople(router: Router, { files }: Services): void {
  serveList(router, profileTable);
  router.handle(teamPhoto, async (c, { id }) => {
    const profile = await findRecord(c.var.database, profileTable, id);
    return sendFile(c, files.pathOf(teamPhotoFile(profile)), "image/jpeg", "photo.jpg");
  });
}
