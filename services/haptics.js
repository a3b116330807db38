import * as Haptics from "expo-haptics";

// Feedback is optional: a device without a vibrator must not fail the action that triggered it.
const ignoreError = () => {};

export const haptics = {
  playSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
  playSelection: () => Haptics.selectionAsync().catch(ignoreError)
};
