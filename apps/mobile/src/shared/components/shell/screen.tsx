import { clsx } from "clsx";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { createContext, type ReactNode, use } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "@/shared/lib/i18n/i18n";
import { goBack } from "@/shared/lib/navigation/go-back";
import { hasLargeText, InTabsContext, useBottomClearance } from "@/shared/lib/theme/layout";

import { IconButton } from "../ui/button";
import { Box } from "../ui/elements";
import { dismissKeyboardOnDrag } from "../ui/keyboard";
import { Text } from "../ui/text";
import { Bell } from "./bell";
import { SyncBanner } from "./sync-banner";

/** True for a detail that stands beside its list, and so has nothing to go back to. */
export const BesideListContext = createContext(false);

type ScreenProps = {
  title: string;
  /** On the header's left, where there is no back button. */
  start?: ReactNode;
  actions?: ReactNode;
  onBack?(): void;
  children: ReactNode;
};

/** The frame of every signed-in screen: its header, and the offline banner under it. */
export function Screen({
  title,
  start,
  actions,
  onBack = goBack,
  children,
}: ScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const besideList = use(BesideListContext);
  const inTabs = use(InTabsContext);
  const canGoBack = !inTabs && !besideList;
  return (
    <Box className="relative flex-1 bg-page" style={{ paddingTop: Math.max(top, 8) }}>
      <Box className="min-h-11 flex-row items-center border-b border-rule px-2">
        <Box className="min-w-11 flex-1 flex-row web:min-w-max">
          {canGoBack ? (
            <IconButton icon={ChevronLeft} label={t("common.goBack")} onPress={onBack} />
          ) : (
            start
          )}
        </Box>
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {title}
        </Text>
        <Box
          className={clsx(
            "flex-1 flex-row justify-end web:min-w-max",
            hasLargeText() ? "min-w-28" : "min-w-[88px]",
          )}
        >
          {actions}
          {inTabs && !besideList && <Bell />}
        </Box>
      </Box>
      {!besideList && <SyncBanner />}
      {children}
    </Box>
  );
}

type PageProps = Pick<
  ScrollViewProps,
  | "refreshControl"
  | "onScroll"
  | "scrollEventThrottle"
  | "keyboardShouldPersistTaps"
  | "automaticallyAdjustKeyboardInsets"
  | "children"
>;

/** A screen's scrolling content, within the gutters and clear of the foot. */
export function Page({ children, ...scroll }: PageProps): ReactNode {
  return (
    <ScrollView keyboardDismissMode={dismissKeyboardOnDrag} {...scroll}>
      <Box
        className="w-full max-w-page self-center px-5"
        style={{ paddingBottom: useBottomClearance() + 24 }}
      >
        {children}
      </Box>
    </ScrollView>
  );
}
