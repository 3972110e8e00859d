import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

/** Some tablets have no motor. */
const play = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  selection: (): void => play(selectionAsync()),
  success: (): void => play(notificationAsync(NotificationFeedbackType.Success)),
  refusal: (): void => play(notificationAsync(NotificationFeedbackType.Error)),
};
