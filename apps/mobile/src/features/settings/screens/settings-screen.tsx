import { themes } from "@placecard/domain";
import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AlertSettings } from "@/features/notifications/components/alert-settings";
import { ColleagueAvatar } from "@/shared/components/records/colleague";
import { Page, Screen } from "@/shared/components/shell/screen";
import { Button } from "@/shared/components/ui/button";
import { Chips } from "@/shared/components/ui/chips";
import { Fact } from "@/shared/components/ui/fact";
import { SectionTitle } from "@/shared/components/ui/section-title";
import { Text } from "@/shared/components/ui/text";
import { showFailure } from "@/shared/components/ui/toasts";
import { hostOf } from "@/shared/lib/api/server-address";
import { choosePreferences } from "@/shared/lib/data/use-preferences";
import { languages, t } from "@/shared/lib/i18n/i18n";
import { chooseLanguage, type LanguageChoice, useSpokenLanguage } from "@/shared/lib/i18n/language";
import { useIdentity, useSessionControl, useWorkspace } from "@/shared/lib/session/use-session";
import { chooseTheme, useAppearance } from "@/shared/lib/theme/theme";

import { SignOutButton } from "../components/sign-out-button";

const themeIcons = { light: Sun, dark: Moon, system: Smartphone };

export function SettingsScreen(): ReactNode {
  const session = useSessionControl();
  const { profile, organization } = useIdentity();
  const workspace = useWorkspace();
  const language = useSpokenLanguage((state) => state.choice);
  const theme = useAppearance((state) => state.theme);

  return (
    <Screen title={t("settings.title")}>
      <Page>
        <View className="flex-row items-center gap-4 pt-5">
          <ColleagueAvatar id={profile.id} name={profile.full_name} size="large" />
          <View className="flex-1">
            <Text variant="title">{profile.full_name}</Text>
            <Text tone="quiet">{t(`roles.${profile.role}`)}</Text>
          </View>
        </View>

        <SectionTitle title={t("settings.theme")} className="pb-3 pt-6" />
        <Chips
          label={t("settings.theme")}
          columns={3}
          choices={themes.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
            icon: themeIcons[value],
          }))}
          value={theme}
          onChange={(value) =>
            void Promise.all([
              chooseTheme(value),
              choosePreferences(workspace, { theme: value }),
            ]).catch(showFailure)
          }
        />

        <SectionTitle title={t("settings.language")} className="pb-3 pt-6" />
        <Chips<LanguageChoice>
          label={t("settings.language")}
          columns={3}
          choices={[...languages, "device" as const].map((value) => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={language}
          onChange={(value) => void chooseLanguage(value).catch(showFailure)}
        />

        <AlertSettings />

        <SectionTitle title={t("settings.account")} />
        <Fact label={t("auth.email")}>{profile.email}</Fact>
        <Fact label={t("settings.organization")}>{organization.name}</Fact>
        <Fact label={t("settings.server")}>{hostOf(session.store.getState().address ?? "")}</Fact>
        <Button
          icon={KeyRound}
          label={t("auth.changePassword")}
          className="mt-6"
          onPress={() => router.navigate("/change-password")}
        />
        <SignOutButton />
      </Page>
    </Screen>
  );
}
