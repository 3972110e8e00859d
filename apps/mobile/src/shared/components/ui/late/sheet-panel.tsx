import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { radii } from "@placecard/brand";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { Keyboard, Modal, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "@/shared/lib/i18n/i18n";
import { usePalette } from "@/shared/lib/theme/theme";

import { IconButton } from "../button";
import { dismissKeyboardOnDrag } from "../keyboard";
import { useReducedMotion } from "../motion";
import { Heading } from "../section-title";
import type { PanelProps } from "../sheet";

const OPENING = { duration: 320 };
const CLOSING = { duration: 220 };
const WIDEST = 560;
const TALL = ["85%"];

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const style = [props.style, { backgroundColor: usePalette().backdrop }];
  return (
    <BottomSheetBackdrop
      {...props}
      style={style}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

export function SheetPanel({
  open,
  onClose,
  onGone,
  title,
  note,
  tall,
  steady,
  children,
}: PanelProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const { card, rule } = usePalette();
  const insets = useSafeAreaInsets();
  const margin = Math.max(insets.left, insets.right, (useWindowDimensions().width - WIDEST) / 2);
  const still = useReducedMotion();

  const leave = useEffectEvent(onGone);
  useEffect(() => {
    Keyboard.dismiss();
    if (open) return;
    sheet.current?.close(CLOSING);
    // By the clock: a sheet that is closed while still opening reports nothing.
    const timer = setTimeout(leave, still ? 0 : CLOSING.duration);
    return () => clearTimeout(timer);
  }, [open, still]);

  return (
    // The modal holds the focus, gives it back, and hears Escape and Android's back button.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={["portrait", "landscape"]}
    >
      <GestureHandlerRootView>
        <BottomSheet
          ref={sheet}
          onClose={open ? onClose : undefined}
          // Attached, its frame clips, and a browser scrolls that frame to reach the focus.
          detached
          enableOverDrag={false}
          enablePanDownToClose
          enableContentPanningGesture={!steady}
          enableDynamicSizing={!tall}
          snapPoints={tall ? TALL : undefined}
          animationConfigs={OPENING}
          topInset={insets.top + 24}
          keyboardBlurBehavior="restore"
          backdropComponent={Backdrop}
          backgroundComponent={null}
          handleComponent={Handle}
          style={{
            marginHorizontal: margin,
            backgroundColor: card,
            borderColor: rule,
            borderWidth: 1,
            borderBottomWidth: 0,
            borderTopLeftRadius: radii.card,
            borderTopRightRadius: radii.card,
          }}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={dismissKeyboardOnDrag}
          >
            <View className="gap-4 px-5 pt-1" style={{ paddingBottom: insets.bottom + 20 }}>
              <View className="flex-row">
                <View className="flex-1 pt-2.5">
                  <Heading title={title} note={note} />
                </View>
                <View className="-mr-3">
                  <IconButton icon={X} label={t("common.close")} onPress={onClose} />
                </View>
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Handle(): ReactNode {
  return <View className="mt-2 h-1 w-10 self-center rounded-full bg-rule" />;
}
