import type { Queries } from "@placecard/database";
import { invalid, notFound, pathTo, type Profile, Refusal, teamPhoto } from "@placecard/domain";
import { fileTypeFromFile } from "file-type";

import type { Services } from "../../lib/services";
import { thumbnailOf } from "../../lib/thumbnail";
import { receiveUpload } from "../../lib/upload";
import { releaseFile, withNewFile } from "../files/loose-files";
import { lockRecord, updateRecord } from "../records/records.queries";
import { profileTable } from "./people.queries";

export const PHOTO_MEGABYTES = 10;

/** Each photo has an address and a file of its own, so a phone's saved copy is never stale. */
export function teamPhotoFile({
  org_id,
  team_photo_url,
}: Pick<Profile, "org_id" | "team_photo_url">): string {
  return `${org_id}/team/${team_photo_url?.split("=")[1]}`;
}

function notAPhoto(): Refusal {
  return new Refusal("unsupported_type", "The photo must be a JPEG or a PNG");
}

async function replaceTeamPhoto(
  { database, files, clock }: Services,
  org_id: string,
  userId: string,
  team_photo_url: string | null,
  keep?: (queries: Queries) => Promise<void>,
): Promise<void> {
  const previous = await database.inOrganization(org_id, async (queries) => {
    const profile = await lockRecord(queries, profileTable, userId);
    if (!profile) throw notFound("profile");
    const now = clock().toISOString();
    await updateRecord(queries, profileTable, { ...profile, team_photo_url }, now);
    if (profile.team_photo_url) await releaseFile(queries, teamPhotoFile(profile));
    await keep?.(queries);
    return profile;
  });
  if (previous.team_photo_url) await files.remove(teamPhotoFile(previous));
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
  const name = teamPhotoFile({ org_id, team_photo_url });
  await withNewFile(services, org_id, name, async (keep) => {
    await services.files.put(name, [photo]);
    await replaceTeamPhoto(services, org_id, userId, team_photo_url, keep);
  });
}

/** Sets the photo from a form's file, of which only the small copy is kept. */
export function receiveTeamPhoto(
  services: Services,
  org_id: string,
  userId: string,
  request: Request,
): Promise<void> {
  const { files } = services;
  const name = `${org_id}/team/upload-${crypto.randomUUID()}`;
  return withNewFile(services, org_id, name, async () => {
    const { bytes } = await receiveUpload(request, {
      files,
      name,
      maxBytes: PHOTO_MEGABYTES * 1024 * 1024,
      tooLarge: () => new Refusal("too_large", `The photo is larger than ${PHOTO_MEGABYTES} MB`),
    });
    if (bytes === 0) throw invalid({ file: "required" });
    // The decoder would also draw an SVG, which can pull in the files beside it.
    const type = await fileTypeFromFile(files.pathOf(name));
    if (type?.mime !== "image/jpeg" && type?.mime !== "image/png") throw notAPhoto();
    await setTeamPhoto(services, org_id, userId, files.pathOf(name));
  });
}

export function removeTeamPhoto(services: Services, org_id: string, userId: string): Promise<void> {
  return replaceTeamPhoto(services, org_id, userId, null);
}
