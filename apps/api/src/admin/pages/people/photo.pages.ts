import { invalid, Refusal } from "@placecard/domain";
import { fileTypeFromFile } from "file-type";
import { Hono } from "hono";

import { sendFile } from "../../../lib/send-file";
import type { Services } from "../../../lib/services";
import { receiveUpload } from "../../../lib/upload";
import { type Member, requireMember } from "../../../modules/members/members.queries";
import {
  notAPhoto,
  removeTeamPhoto,
  setTeamPhoto,
  teamPhotoFile,
} from "../../../modules/people/team-photos";
import { done } from "../../frame/confirmation";
import { type ConsoleContext, type ConsoleEnv, logChange } from "../../frame/context";
import { orShowAgain, pathId } from "../../frame/forms";
import { PEOPLE } from "./parts";
import { PHOTO_MEGABYTES, showPerson } from "./person.view";

const memberOf = (c: ConsoleContext): Promise<Member> =>
  c.var.inOrganization((queries) => requireMember(queries, pathId(c)));

export function photoPages(services: Services): Hono<ConsoleEnv> {
  const { files } = services;

  async function upload(c: ConsoleContext): Promise<Response> {
    const member = await memberOf(c);
    const name = `${c.var.organization.id}/team/upload-${crypto.randomUUID()}`;
    const { bytes } = await receiveUpload(c.req.raw, {
      files,
      name,
      maxBytes: PHOTO_MEGABYTES * 1024 * 1024,
      tooLarge: () => new Refusal("too_large", `The photo is larger than ${PHOTO_MEGABYTES} MB`),
    });
    try {
      if (bytes === 0) throw invalid({ file: "required" });
      // The decoder would also draw an SVG, which can pull in the files beside it.
      const type = await fileTypeFromFile(files.pathOf(name));
      if (type?.mime !== "image/jpeg" && type?.mime !== "image/png") throw notAPhoto();
      await setTeamPhoto(services, c.var.organization.id, member.id, files.pathOf(name));
    } finally {
      await files.remove(name);
    }
    await logChange(c, `Uploaded the team photo of ${member.name}`);
    return done(c, `${PEOPLE}/${member.id}`, "Photo saved");
  }

  return new Hono<ConsoleEnv>()
    .get("/", async (c) => {
      const file = teamPhotoFile({ ...(await memberOf(c)), org_id: c.var.organization.id });
      return sendFile(c, files.pathOf(file), "image/jpeg", "photo.jpg");
    })
    .post("/", (c) =>
      orShowAgain(
        c,
        {},
        () => upload(c),
        (photo) => showPerson(c, { photo }),
      ),
    )
    .post("/remove", async (c) => {
      const member = await memberOf(c);
      await removeTeamPhoto(services, c.var.organization.id, member.id);
      await logChange(c, `Removed the team photo of ${member.name}`);
      return done(c, `${PEOPLE}/${member.id}`, "Photo removed");
    });
}
