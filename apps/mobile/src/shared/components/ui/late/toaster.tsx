import { createAnimations } from "@tamagui/animations-reanimated";
import { createTamagui, TamaguiProvider } from "@tamagui/core";
import { PortalProvider } from "@tamagui/portal";
import { Toast, toast, type ToastItemRenderProps } from "@tamagui/toast";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "@/shared/lib/i18n/i18n";
import { tabBar, useIsWide } from "@/shared/lib/theme/layout";

import type { Action } from "../button";
import { Box } from "../elements";
import { FLOATING_BUTTON_ROOM } from "../floating-button";
import { Text } from "../text";
import { Touchable } from "../touchable";

// The toast is all that Tamagui is here for, and our own components draw it.
const config = createTamagui({
  animations: createAnimations({ quick: { type: "timing", duration: 180 } }),
  tokens: { color: {}, space: { true: 0 }, size: { true: 0 }, radius: {}, zIndex: {} },
  themes: { plain: {} },
  settings: { addThemeClassName: false },
});

const UNDER_SHEETS = 100;

export function presentToast(message: string, action?: Action): void {
  toast.dismiss();
  toast(message, {
    duration: action || message.length > 40 ? 7000 : 3500,
    action: action && { label: action.label, onClick: action.onPress },
  });
}

/** Tamagui allows more kinds of title and action than `presentToast` gives it, hence the casts. */
function renderToast({ toast: item, index, handleClose }: ToastItemRenderProps): ReactNode {
  const { action } = item;
  // A line above an offer names its record, and a long name would fill the screen.
  const lines = (item.title as string).split("\n");
  return (
    <Toast.Item toast={item} index={index}>
      <View className="min-h-12 flex-row items-center rounded-field bg-ink pl-5 pr-2 web:mx-2">
        <View className="flex-1 py-3 pr-3">
          {lines.map((line, index) => (
            <Text
              key={index}
              variant="strong"
              tone="page"
              numberOfLines={action && index < lines.length - 1 ? 1 : undefined}
            >
              {line}
            </Text>
          ))}
        </View>
        {action && (
          <Touchable
            className="min-h-11 justify-center rounded-full px-3"
            onPress={() => {
              (action.onClick as Action["onPress"])();
              handleClose();
            }}
          >
            <Text variant="strong" tone="page" className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Toast.Item>
  );
}

/** Shows toasts above the tab bar and the floating button, where they cover no control. */
export function Toaster(): ReactNode {
  const tabs = useIsWide() ? tabBar.margin : tabBar.margin + tabBar.height;
  const bottom = useSafeAreaInsets().bottom + tabs + FLOATING_BUTTON_ROOM;
  const inBrowser = Platform.OS === "web";
  const toasts = (
    <Toast position="bottom-center" visibleToasts={1}>
      <Toast.Viewport
        role="group"
        label={t("common.messages")}
        offset={{ bottom }}
        portalToRoot={!inBrowser}
        portalZIndex={UNDER_SHEETS}
        zIndex={UNDER_SHEETS}
      >
        <Toast.List renderItem={renderToast} />
      </Toast.Viewport>
    </Toast>
  );
  return (
    <TamaguiProvider config={config} defaultTheme="plain">
      {inBrowser ? (
        // The viewport comes and goes with its toast, and a screen reader misses a region that is new.
        <Box role="log" aria-live="polite" aria-label={t("common.messages")}>
          {toasts}
        </Box>
      ) : (
        <PortalProvider>{toasts}</PortalProvider>
      )}
    </TamaguiProvider>
  );
}
