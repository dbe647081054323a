import * as Haptics from 'expo-haptics';
import type { HapticEffect } from '../../models/services/uiServices';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: HapticEffect): void {
  // A device without a haptic engine must not fail the action that it accompanies.
  EFFECTS[effect]().catch(() => undefined);
}
