import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../haptics';

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  failure: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  signal: (outcome) => void notificationAsync(FEEDBACK[outcome]),
};
