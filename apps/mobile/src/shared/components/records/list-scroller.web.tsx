import { type ReactNode, useLayoutEffect, useRef } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

/**
 * FlashList measures its rows each time it draws this. A measure within a screen that the browser skips
 * is a hundred times slower, so the screen is not skipped while React commits. No frame shows it.
 */
export function ListScroller(props: ScrollViewProps): ReactNode {
  const marker = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    for (let around = marker.current; around; around = around.parentElement) {
      const { classList, style } = around;
      if (!classList.contains("covered")) continue;
      style.setProperty("content-visibility", "visible");
      queueMicrotask(() => style.removeProperty("content-visibility"));
    }
  });
  return (
    <>
      <span ref={marker} hidden />
      <ScrollView {...props} />
    </>
  );
}
