import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { TAB_BAR_HEIGHT } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { usePane } from './pane';

export const SetTabBarVisibleContext = createContext<((isVisible: boolean) => void) | null>(null);

/**
 * Reserves the tab bar's space. The bar is drawn above the stacks, and only while the screen in
 * front renders this, so it cannot appear under a footer or a sheet.
 */
export function TabBarSlot() {
  const setTabBarVisible = use(SetTabBarVisibleContext);
  const isFocused = useIsFocused();
  const height = TAB_BAR_HEIGHT + usePane().insets.bottom;

  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    setTabBarVisible?.(true);
    return () => setTabBarVisible?.(false);
  }, [isFocused, setTabBarVisible]);

  return <View style={{ height, backgroundColor: useTheme().colors.card }} />;
}
