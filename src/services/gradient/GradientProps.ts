import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A vertical gradient backdrop. The device's one is reported to crash inside a modal. */
export interface GradientProps {
  colors: string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
