import { createContext, use } from 'react';
import { KeyboardAvoidingView, type KeyboardAvoidingViewProps } from 'react-native';

/** The distance from the top of the window to a screen, which keyboard avoidance cannot measure. */
export const ScreenOffsetContext = createContext(0);

export function KeyboardAvoidingScreen(viewProps: KeyboardAvoidingViewProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={use(ScreenOffsetContext)}
      {...viewProps}
    />
  );
}
