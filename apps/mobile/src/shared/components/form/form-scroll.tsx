import { createContext, type ReactNode, useCallback, useRef } from "react";
import { View } from "react-native";

import { RevealErrorContext } from "../ui/field";
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "../ui/keyboard";

/** The pinned main button, and some air, between the keyboard and the field being typed in. */
const ABOVE_KEYBOARD = 120;

/** Brings a part of the form to its top. It jumps, since in a browser a closing sheet cuts a glide short. */
export const ScrollToContext = createContext<((part: View) => void) | null>(null);

type FormScrollProps = {
  /** Each time this goes up, the first field in error is scrolled into view. */
  stops: number;
  children: ReactNode;
};

export function FormScroll({ stops, children }: FormScrollProps): ReactNode {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const handled = useRef(0);

  const scrollTo = useCallback((part: View, animated = false) => {
    if (content.current)
      part.measureLayout(content.current, (_x, y) =>
        scroller.current?.scrollTo({ y: y - 16, animated }),
      );
  }, []);

  const reveal = useCallback(
    (field: View) => {
      if (handled.current === stops) return;
      handled.current = stops;
      scrollTo(field, true);
    },
    [stops, scrollTo],
  );

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      // iOS's number pads have no key that closes them.
      keyboardDismissMode="interactive"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View
        ref={content}
        collapsable={false}
        className="w-full max-w-form grow gap-4 self-center px-5 py-4"
      >
        <ScrollToContext value={scrollTo}>
          <RevealErrorContext value={reveal}>{children}</RevealErrorContext>
        </ScrollToContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
