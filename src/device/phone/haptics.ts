import * as Feedback from "expo-haptics";

import type { HapticCue, Haptics } from "../outputs";

const CUES: Record<HapticCue, () => Promise<void>> = {
  shutter: () => Feedback.impactAsync(Feedback.ImpactFeedbackStyle.Medium),
  select: () => Feedback.selectionAsync(),
  success: () => Feedback.notificationAsync(Feedback.NotificationFeedbackType.Success),
  error: () => Feedback.notificationAsync(Feedback.NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  play: (cue) => void CUES[cue]().catch(() => undefined),
};
