import { Hono } from "hono";

import { sendFile } from "../../../lib/send-file";
import type { Services } from "../../../lib/services";
import { type Member, requireMember } from "../../../modules/members/members.queries";
import {
  receiveTeamPhoto,
  removeTeamPhoto,
  teamPhotoFile,
} from "../../../modules/people/team-photos";
import { done } from "../../frame/confirmation";
import { type ConsoleContext, type ConsoleEnv, logChange } from "../../frame/context";
import { orShowAgain, pathId } from "../../frame/forms";
import { PEOPLE } from "./parts";
import { showPerson } from "./person.view";

const memberOf = (c: ConsoleContext): Promise<Member> =>
  c.var.inOrganization((queries) => requireMember(queries, pathId(c)));

export function photoPages(services: Services): Hono<ConsoleEnv> {
  const { files } = services;

  async function upload(c: ConsoleContext): Promise<Response> {
    const member = await memberOf(c);
    await receiveTeamPhoto(services, c.var.organization.id, member.id, c.req.raw);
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
