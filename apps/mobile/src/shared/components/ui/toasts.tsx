import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

import { haptics } from "@/shared/lib/device/haptics";
import { failureText } from "@/shared/lib/i18n/failure-text";
import { afterPaint } from "@/shared/lib/navigation/after-paint";

import type { Action } from "./button";
import { useLateParts } from "./late/use-late-parts";

/** A toast waits here until the part that draws it has loaded, and the change that it tells of is on screen. */
const useNextToast = create<{ next?: { message: string; action?: Action } }>(() => ({}));

export function showToast(message: string, action?: Action): void {
  useNextToast.setState({ next: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccess(message: string, action?: Action): void {
  haptics.success();
  showToast(message, action);
}

export function showFailure(error: unknown): void {
  haptics.refusal();
  showToast(failureText(error));
}

export function ToastHost(): ReactNode {
  const parts = useLateParts();
  const { next } = useNextToast();
  useEffect(() => {
    if (!parts || !next) return;
    return afterPaint(() => {
      useNextToast.setState((state) => (state.next === next ? { next: undefined } : state));
      parts.presentToast(next.message, next.action);
    });
  }, [parts, next]);
  useEffect(() => () => useNextToast.setState({ next: undefined }), []);
  return parts && <parts.Toaster />;
}
