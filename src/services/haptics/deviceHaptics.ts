import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from './Haptics';

const NATIVE_FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const deviceHaptics: Haptics = {
  playFeedback: feedback => trigger(NATIVE_FEEDBACK_TYPES[feedback]),
};
