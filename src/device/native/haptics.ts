import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../system';

const FEEDBACK_TYPES = {
  light: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  triggerFeedback: (kind) => HapticFeedback.trigger(FEEDBACK_TYPES[kind]),
};
