import { profiles } from "@placecard/domain";
import type { ReactNode } from "react";

import { useFile } from "@/shared/lib/data/use-file";
import { useSavedRecord } from "@/shared/lib/data/use-record";

import { Avatar, type AvatarSize } from "../ui/avatar";
import { Box } from "../ui/elements";
import { Photo } from "../ui/photo";
import { Text } from "../ui/text";

type ColleagueProps = { id: string; name: string };

export function ColleagueAvatar({
  id,
  name,
  size,
}: ColleagueProps & { size?: AvatarSize }): ReactNode {
  const profile = useSavedRecord(profiles, id);
  const photo = profile?.team_photo_url;
  const { uri } = useFile(
    photo ? { key: photo.replace("/api", ""), name: "photo.jpg", type: "image/jpeg" } : null,
  );
  return (
    <Avatar solid size={size} name={profile?.full_name ?? name}>
      {uri && <Photo uri={uri} />}
    </Avatar>
  );
}

/** A colleague's picture and name, on one line of text. */
export function ColleagueName({ id, name }: ColleagueProps): ReactNode {
  return (
    <Box className="-my-[3px] flex-row items-center gap-2">
      <ColleagueAvatar id={id} name={name} size="small" />
      <Text numberOfLines={2} className="shrink">
        {name}
      </Text>
    </Box>
  );
}
