import { notFound, pathTo, type Profile, Refusal, teamPhoto } from "@placecard/domain";

import type { Services } from "../../lib/services";
import { thumbnailOf } from "../../lib/thumbnail";
import { lockRecord, updateRecord } from "../records/records.queries";
import { profileTable } from "./people.queries";

/** Each photo has an address and a file of its own, so a phone's saved copy is never stale. */
export function teamPhotoFile({
  org_id,
  team_photo_url,
}: Pick<Profile, "org_id" | "team_photo_url">): string {
  return `${org_id}/team/${team_photo_url?.split("=")[1]}`;
}

export async function setTeamPhoto(
  { database, files, clock }: Services,
  org_id: string,
  userId: string,
  picture: string | Buffer,
): Promise<void> {
  const photo = await thumbnailOf(picture);
  if (!photo) throw new Refusal("unsupported_type", "The photo must be a JPEG or a PNG");
  const team_photo_url = `/api${pathTo(teamPhoto, userId)}?v=${crypto.randomUUID()}`;
  await files.put(teamPhotoFile({ org_id, team_photo_url }), [photo]);

  const previous = await database.inOrganization(org_id, async (queries) => {
    const profile = await lockRecord(queries, profileTable, userId);
    if (profile)
      await updateRecord(
        queries,
        profileTable,
        { ...profile, team_photo_url },
        clock().toISOString(),
      );
    return profile;
  });
  await files.remove(teamPhotoFile(previous ?? { org_id, team_photo_url }));
  if (!previous) throw notFound("profile");
}
