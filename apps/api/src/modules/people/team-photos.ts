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

export function notAPhoto(): Refusal {
  return new Refusal("unsupported_type", "The photo must be a JPEG or a PNG");
}

async function replaceTeamPhoto(
  { database, files, clock }: Services,
  org_id: string,
  userId: string,
  team_photo_url: string | null,
): Promise<void> {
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

export async function setTeamPhoto(
  services: Services,
  org_id: string,
  userId: string,
  picture: string | Buffer,
): Promise<void> {
  const photo = await thumbnailOf(picture);
  if (!photo) throw notAPhoto();
  const team_photo_url = `/api${pathTo(teamPhoto, userId)}?v=${crypto.randomUUID()}`;
  await services.files.put(teamPhotoFile({ org_id, team_photo_url }), [photo]);
  await replaceTeamPhoto(services, org_id, userId, team_photo_url);
}

export function removeTeamPhoto(services: Services, org_id: string, userId: string): Promise<void> {
  return replaceTeamPhoto(services, org_id, userId, null);
}
