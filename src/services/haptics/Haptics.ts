type HapticFeedback = 'selection' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
