import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticKind } from '../services/types';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

/** A device without a vibration motor rejects, which must not affect the action itself. */
export function playDeviceHaptic(kind: HapticKind): void {
  void Promise.allSettled([HAPTIC_PLAYERS[kind]()]);
}
