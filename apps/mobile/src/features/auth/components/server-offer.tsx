import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/shared/components/ui/button";
import { ErrorText } from "@/shared/components/ui/field";
import { Icon } from "@/shared/components/ui/icon";
import { Text } from "@/shared/components/ui/text";
import { hostOf } from "@/shared/lib/api/server-address";
import { t } from "@/shared/lib/i18n/i18n";

import type { LinkedServer } from "../lib/use-linked-server";

type ServerOfferProps = LinkedServer & { onChoose(address: string): void };

export function ServerOffer({ address, dismiss, onChoose }: ServerOfferProps): ReactNode {
  if (!address) {
    return (
      <>
        <ErrorText message={t("auth.linkRefused")} />
        <Button look="main" label={t("auth.continue")} onPress={dismiss} />
      </>
    );
  }
  return (
    <>
      <Text role="heading" aria-level={2} variant="section" className="text-center">
        {t("auth.linkQuestion")}
      </Text>
      <View className="flex-row items-center justify-center gap-2 rounded-well bg-well p-4">
        <Icon glyph={Lock} />
        {/* Never cut short: a look-alike host gives itself away at its end. */}
        <Text variant="strong" className="shrink">
          {hostOf(address)}
        </Text>
      </View>
      <Text tone="quiet" className="text-center">
        {t("auth.linkNote")}
      </Text>
      <View className="gap-2">
        <Button look="main" label={t("auth.useServer")} onPress={() => onChoose(address)} />
        <Button label={t("common.cancel")} onPress={dismiss} />
      </View>
    </>
  );
}
