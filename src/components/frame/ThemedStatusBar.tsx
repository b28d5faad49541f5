import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useTheme } from '../../styles/theme';
import { usePane } from './pane';

/** Sets status bar icons that contrast with the palette in scope. The last one mounted applies. */
export function ThemedStatusBar() {
  return <StatusBar barStyle={useTheme().name === 'light' ? 'dark-content' : 'light-content'} />;
}

/** A `ThemedStatusBar` that applies only while its screen is in front and under the status bar. */
export function ScreenStatusBar() {
  const { isUnderStatusBar } = usePane();
  return useIsFocused() && isUnderStatusBar && <ThemedStatusBar />;
}
