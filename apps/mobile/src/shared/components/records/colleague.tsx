import { profiles } from "@placecard/domain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useSavedRecord } from "@/shared/lib/data/use-record";

import { Avatar, type AvatarSize } from "../ui/avatar";
import { Text } from "../ui/text";

type ColleagueProps = { id: string; name: string };

export function ColleagueAvatar({
  id,
  name,
  size,
}: ColleagueProps & { size?: AvatarSize }): ReactNode {
  return <Avatar solid size={size} name={useSavedRecord(profiles, id)?.full_name ?? name} />;
}

/** A colleague's picture and name, on one line of text. */
export function ColleagueName({ id, name }: ColleagueProps): ReactNode {
  return (
    <View className="-my-[3px] flex-row items-center gap-2">
      <ColleagueAvatar id={id} name={name} size="small" />
      <Text className="shrink">{name}</Text>
    </View>
  );
}
