import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A gradient backdrop. The device's one is reported to crash inside a modal. */
export interface GradientProps {
  colors: string[];
  /** Of each colour, from 0 to 1. By default, they are evenly spaced. */
  locations?: number[];
  /** Runs from left to right, and not from top to bottom. */
  isHorizontal?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
