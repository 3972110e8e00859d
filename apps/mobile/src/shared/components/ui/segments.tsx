import { clsx } from "clsx";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { haptics } from "@/shared/lib/device/haptics";
import { t } from "@/shared/lib/i18n/i18n";
import { useWidth } from "@/shared/lib/theme/use-width";

import { IconButton } from "./button";
import type { ChoiceProps } from "./chips";
import { Box } from "./elements";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** So many mostly fit a small phone, and wrap where they do not. */
const MOST_FIXED = 3;

function Tabs<T extends string>({
  label,
  choices,
  value,
  onChange,
  className,
}: ChoiceProps<T> & { className: string }): ReactNode {
  return (
    <Box role="tablist" aria-label={label} className={clsx("flex-row", className)}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => {
              haptics.selection();
              onChange(choice.value);
            }}
            className="min-h-11 grow rounded-field p-[3px] web:!-outline-offset-2"
          >
            <Box
              className={clsx(
                "grow items-center justify-center rounded-field border px-2",
                chosen ? "border-rule bg-card" : "border-well bg-well",
              )}
            >
              <Text variant="label" tone={chosen ? "accent" : "quiet"}>
                {choice.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

/** The arrow tells that there are more, and scrolls for a mouse, which cannot swipe. */
function ScrollingTabs<T extends string>(props: ChoiceProps<T>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [width, onLayout] = useWidth();
  const [needed, setNeeded] = useState(0);
  const [atEnd, setAtEnd] = useState(false);

  // The labels are alike enough in width to tell where the chosen one stands.
  const { choices, value } = props;
  const share = (choices.findIndex((choice) => choice.value === value) + 0.5) / choices.length;
  const centred = Math.max(0, needed * share - width / 2);
  useEffect(() => scroller.current?.scrollTo({ x: centred, animated: false }), [centred]);

  return (
    <View onLayout={onLayout} className="flex-row overflow-hidden rounded-field bg-well">
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        // A browser measures a covered screen as empty.
        onContentSizeChange={(measured) => measured > 0 && setNeeded(measured)}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
          setAtEnd(contentOffset.x > (contentSize.width - layoutMeasurement.width) / 2)
        }
        scrollEventThrottle={100}
        contentContainerClassName="grow"
      >
        <Tabs {...props} className="grow" />
      </ScrollView>
      {Math.round(needed) > Math.round(width) && (
        <Box className="justify-center border-l border-rule">
          <IconButton
            icon={atEnd ? ChevronLeft : ChevronRight}
            label={t("shell.otherSegments")}
            onPress={() => scroller.current?.scrollTo({ x: atEnd ? 0 : needed, animated: false })}
          />
        </Box>
      )}
    </View>
  );
}

/** Switches between views of one screen. */
export function Segments<T extends string>(props: ChoiceProps<T>): ReactNode {
  return props.choices.length > MOST_FIXED ? (
    <ScrollingTabs {...props} />
  ) : (
    <Tabs {...props} className="flex-wrap rounded-field bg-well" />
  );
}
