import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { FormScroll } from "@/shared/components/form/form-scroll";
import { Remark } from "@/shared/components/ui/badge";
import { TextButton } from "@/shared/components/ui/button";
import { Mark } from "@/shared/components/ui/mark";
import { Text } from "@/shared/components/ui/text";
import { showFailure } from "@/shared/components/ui/toasts";
import { hostOf } from "@/shared/lib/api/server-address";
import { t } from "@/shared/lib/i18n/i18n";
import { useServices } from "@/shared/lib/session/services";
import { useSessionControl } from "@/shared/lib/session/use-session";

import { CredentialsForm } from "../components/credentials-form";
import { ServerForm } from "../components/server-form";
import { ServerOffer } from "../components/server-offer";
import { useLinkedServer } from "../lib/use-linked-server";

export function SignInScreen(): ReactNode {
  const session = useSessionControl();
  const address = useStore(session.store, (state) => state.address);
  const serverIsFixed = useServices().address !== undefined;
  const [changing, setChanging] = useState(false);
  const { top, bottom } = useSafeAreaInsets();
  const linked = useLinkedServer();
  const offered = linked && !serverIsFixed && !(address && linked.address === address);
  const chosen = changing || offered ? null : address;

  function choose(next: string): void {
    session.chooseServer(next).then(() => {
      setChanging(false);
      linked?.dismiss();
    }, showFailure);
  }

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <FormScroll stops={0}>
        <View className="w-full max-w-[420px] grow justify-center gap-4 self-center">
          <View className="items-center pt-4">
            <Mark size={80} />
            <Text role="heading" aria-level={1} variant="figure" className="pt-4">
              {t("shell.appName")}
            </Text>
            <View className="min-h-11 max-w-full flex-row items-center">
              {chosen && <Remark icon={Lock} label={hostOf(chosen)} />}
              {chosen && !serverIsFixed && (
                <TextButton label={t("auth.changeServer")} onPress={() => setChanging(true)} />
              )}
            </View>
          </View>
          {offered && <ServerOffer {...linked} onChoose={choose} />}
          {chosen && <CredentialsForm />}
          {!offered && !chosen && <ServerForm address={address} onChoose={choose} />}
        </View>
        <Text variant="note" tone="quiet" className="py-4 text-center">
          {t("auth.askAdministrator")}
        </Text>
      </FormScroll>
    </View>
  );
}
