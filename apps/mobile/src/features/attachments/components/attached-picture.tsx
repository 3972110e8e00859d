import { palettes } from "@placecard/brand";
import type { Attachment } from "@placecard/domain";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { Photo } from "@/shared/components/ui/photo";

/** A PNG can be see-through, and a plan's black lines would vanish in the dark theme. */
const LIGHT_GROUND = { backgroundColor: palettes.light.page };

export function AttachedPicture({
  attachment,
  ...photo
}: ComponentProps<typeof Photo> & { attachment: Attachment }): ReactNode {
  return (
    <View className="absolute inset-0" style={attachment.mime_type === "image/png" && LIGHT_GROUND}>
      <Photo {...photo} />
    </View>
  );
}
