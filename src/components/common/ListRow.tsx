import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Replaces the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  children,
  ...ariaProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={layout.fill}>
        <AppText variant="subheading">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" size={22} color="muted" />)}
    </>
  );

  if (!onPress) return <View style={[layout.row, styles.row]}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[layout.row, styles.row]} {...ariaProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, padding: SPACING.md },
});
