import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const PHONE = { width: 390, height: 844 };
export const LANDSCAPE_PHONE = { width: 844, height: 390 };
export const LANDSCAPE_TABLET = { width: 1180, height: 820 };

export function setWindow({ width, height, fontScale = 1 }) {
  const window = { width, height, scale: 2, fontScale };
  act(() => Dimensions.set({ window, screen: window }));
}
