import CircleAlert from "lucide-react-native/icons/circle-alert";
import { createContext, type ReactNode, use, useEffect, useEffectEvent, useRef } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";

import { Remark } from "./badge";
import { Text } from "./text";

/** A form hands down a new function at each failed save, and its fields in error call it. */
export const RevealErrorContext = createContext<((field: View) => void) | null>(null);

export type FieldProps = { label: string; error?: string };

export function ErrorText({ message, id }: { message: string; id?: string }): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
  return (
    <View id={id} role="alert" aria-live="polite">
      <Remark icon={CircleAlert} tone="bad" strong label={message} />
    </View>
  );
}

/** A label above a control, and its error below. */
export function Field({
  label,
  error,
  errorId,
  children,
}: FieldProps & { errorId?: string; children: ReactNode }): ReactNode {
  const view = useRef<View>(null);
  const reveal = use(RevealErrorContext);
  const revealIfWrong = useEffectEvent(() => error && view.current && reveal?.(view.current));
  useEffect(() => void revealIfWrong(), [reveal]);

  return (
    <View ref={view} className="gap-2">
      <Text variant="label">{label}</Text>
      {children}
      {error ? <ErrorText id={errorId} message={error} /> : null}
    </View>
  );
}
