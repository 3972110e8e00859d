import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";

import { ColleagueAvatar } from "@/shared/components/records/colleague";
import { Page, Screen } from "@/shared/components/shell/screen";
import { IconWell } from "@/shared/components/ui/avatar";
import { Row } from "@/shared/components/ui/row";
import { dotted } from "@/shared/lib/format/text";
import { t } from "@/shared/lib/i18n/i18n";
import { useIdentity } from "@/shared/lib/session/use-session";

export function MoreScreen(): ReactNode {
  const { profile, organization } = useIdentity();
  return (
    <Screen title={t("shell.more")}>
      <Page>
        <Row
          start={<ColleagueAvatar id={profile.id} name={profile.full_name} />}
          title={profile.full_name}
          note={dotted(t(`roles.${profile.role}`), organization.name)}
          chevron
          onPress={() => router.navigate("/settings")}
        />
        <Row
          start={<IconWell icon={Settings} />}
          title={t("settings.title")}
          chevron
          last
          onPress={() => router.navigate("/settings")}
        />
      </Page>
    </Screen>
  );
}
