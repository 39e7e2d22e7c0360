import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../device';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: HapticsService = {
  playPattern: pattern => trigger(FEEDBACK_TYPES[pattern]),
};
