import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Page, Screen } from "@/shared/components/shell/screen";
import { Notice } from "@/shared/components/ui/notice";
import { SearchBar } from "@/shared/components/ui/search-bar";
import { useFiltering } from "@/shared/lib/data/use-filtering";
import { t } from "@/shared/lib/i18n/i18n";

import { SearchResults } from "../components/search-results";

export function SearchScreen(): ReactNode {
  const { typed, setTyped, filters } = useFiltering();
  return (
    <Screen title={t("search.title")}>
      <View className="w-full max-w-page self-center px-5 pb-2 pt-3">
        <SearchBar
          autoFocus
          label={t("search.everything")}
          placeholder={t("search.hint")}
          value={typed}
          onChange={setTyped}
        />
      </View>
      <Page keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
        {filters.q ? (
          <SearchResults q={filters.q} />
        ) : (
          <Notice icon={Search} message={t("search.invitation")} />
        )}
      </Page>
    </Screen>
  );
}
