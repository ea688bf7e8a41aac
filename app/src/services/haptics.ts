import * as Engine from 'expo-haptics';

export interface Haptics {
  /** One notch of a dial or a dragged block. */
  step(): void;
  /** A control will go no further. */
  limit(): void;
  success(): void;
}

export const phoneHaptics: Haptics = {
  step: () => void Engine.selectionAsync(),
  limit: () => void Engine.impactAsync(Engine.ImpactFeedbackStyle.Rigid),
  success: () => void Engine.notificationAsync(Engine.NotificationFeedbackType.Success),
};
