// Plain elements, styled in browser.css. Each of react-native-web's is two components and a dozen
// hooks, and a layer of its own for the browser to paint, and a screen has hundreds.

import { clsx } from "clsx";
import type { ReactNode } from "react";

import type { BoxProps, PressProps, WordsProps } from "./element-props";

const lineLimits = { 1: "one-line", 2: "two-lines" };

export function Box({ className, ...props }: BoxProps): ReactNode {
  return <div className={clsx("box", className)} {...props} />;
}

export function Words({
  className,
  numberOfLines,
  selectable,
  // A browser scales all text alike.
  allowFontScaling,
  maxFontSizeMultiplier,
  ...props
}: WordsProps): ReactNode {
  const Tag = props.role === "heading" ? (`h${props["aria-level"] ?? 1}` as const) : "span";
  return (
    <Tag
      dir="auto"
      className={clsx(
        "words",
        numberOfLines && lineLimits[numberOfLines],
        selectable !== undefined && (selectable ? "select-text" : "select-none"),
        className,
      )}
      {...props}
    />
  );
}

export function Press({ className, onPress, ...props }: PressProps): ReactNode {
  return (
    <button
      type="button"
      // Without it Safari does not focus a button that is clicked, so a sheet could not give the focus back.
      tabIndex={0}
      className={clsx("box touch-manipulation", className)}
      // A button clicks again for as long as Enter is held, which would tick a task on and off.
      onKeyDown={(event) => event.repeat && event.key === "Enter" && event.preventDefault()}
      onClick={(event) => {
        event.stopPropagation();
        onPress();
      }}
      {...props}
    />
  );
}
