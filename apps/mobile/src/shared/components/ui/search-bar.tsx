import { limits } from "@placecard/domain";
import { clsx } from "clsx";
import Search from "lucide-react-native/icons/search";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import X from "lucide-react-native/icons/x";
import { type ReactNode, startTransition, useEffect, useState } from "react";

import { t } from "@/shared/lib/i18n/i18n";
import { afterPaint } from "@/shared/lib/navigation/after-paint";

import { IconButton } from "./button";
import { Box } from "./elements";
import { Icon } from "./icon";
import { Input } from "./input";
import { Touchable } from "./touchable";

type SearchBarProps = {
  label: string;
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
  /** Adds the filter button. `count` is how many filters are on. */
  filters?: { count: number; onPress(): void };
};

export function SearchBar({
  label,
  placeholder,
  value,
  autoFocus,
  onChange,
  filters,
}: SearchBarProps): ReactNode {
  const [focused, setFocused] = useState(false);
  // What has been typed and `value` does not have yet.
  const [ahead, setAhead] = useState<string>();
  const shown = ahead ?? value;

  // The key is painted first, and the screen around the bar follows when there is time.
  useEffect(() => {
    if (ahead === undefined) return;
    return afterPaint(() =>
      startTransition(() => {
        onChange(ahead);
        setAhead((latest) => (latest === ahead ? undefined : latest));
      }),
    );
  }, [ahead, onChange]);

  return (
    <Box className="flex-row gap-2">
      <Box
        className={clsx(
          "flex-1 flex-row items-center gap-2 rounded-field border bg-card pl-4",
          shown === "" ? "pr-3" : "pr-1",
          focused ? "border-accent" : "border-rule",
        )}
      >
        <Icon glyph={Search} tone="quiet" />
        <Input
          role="searchbox"
          aria-label={label}
          placeholder={placeholder}
          value={shown}
          autoFocus={autoFocus}
          onChangeText={setAhead}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          maxLength={limits.shortText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
        {shown !== "" && (
          <IconButton icon={X} label={t("list.clearSearch")} onPress={() => setAhead("")} />
        )}
      </Box>
      {filters && (
        <Touchable
          aria-label={t("list.filtersButton", { count: filters.count })}
          onPress={filters.onPress}
          className={clsx(
            "min-h-[54px] w-[54px] items-center justify-center rounded-field border",
            filters.count ? "border-accent bg-accent" : "border-rule bg-card",
          )}
        >
          <Icon glyph={SlidersHorizontal} tone={filters.count ? "on-accent" : "ink"} />
        </Touchable>
      )}
    </Box>
  );
}
