import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../styles/theme';

/** A translucent background for controls over a map. It fills its parent, unless `style` limits it. */
export function HeaderScrim({ style }: Pick<ViewProps, 'style'>) {
  const backgroundColor = useTheme().colors.page;
  return <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  scrim: { opacity: 0.85, pointerEvents: 'none' },
});
