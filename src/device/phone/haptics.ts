import * as Feedback from "expo-haptics";
import { Platform } from "react-native";

import type { HapticCue, Haptics } from "../outputs";

const IOS_FEEDBACK: Record<HapticCue, () => Promise<void>> = {
  shutter: () => Feedback.impactAsync(Feedback.ImpactFeedbackStyle.Medium),
  select: () => Feedback.selectionAsync(),
  success: () => Feedback.notificationAsync(Feedback.NotificationFeedbackType.Success),
  error: () => Feedback.notificationAsync(Feedback.NotificationFeedbackType.Error),
};

// On Android the calls above drive the vibrator directly, which needs the VIBRATE permission.
// These types follow the user's touch feedback setting. Confirm and Reject need Android 11.
const ANDROID_FEEDBACK: Record<HapticCue, Feedback.AndroidHaptics> = {
  shutter: Feedback.AndroidHaptics.Long_Press,
  select: Feedback.AndroidHaptics.Context_Click,
  success: Feedback.AndroidHaptics.Confirm,
  error: Feedback.AndroidHaptics.Reject,
};

function performFeedback(cue: HapticCue): Promise<void> {
  if (Platform.OS === "android") return Feedback.performAndroidHapticsAsync(ANDROID_FEEDBACK[cue]);
  return IOS_FEEDBACK[cue]();
}

export const haptics: Haptics = {
  play(cue) {
    // Unsupported haptics must not fail the action that they accompany.
    performFeedback(cue).catch(() => undefined);
  },
};
