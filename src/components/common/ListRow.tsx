import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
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
  /** Marks the row whose item a detail pane shows. Rows beside that pane have no chevron. */
  isSelected?: boolean;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isSelected,
  children,
  ...ariaProps
}: ListRowProps) {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <View style={layout.fill}>
        <AppText variant="subheading" color={isSelected ? 'primary' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing ??
        (onPress && isSelected === undefined && (
          <Icon name="chevron-right" size={22} color="muted" />
        ))}
    </>
  );

  if (!onPress) return <View style={[layout.row, styles.row]}>{content}</View>;
  return (
    <Touchable
      onPress={() => onPress()}
      aria-selected={isSelected}
      style={[layout.row, styles.row, isSelected && { backgroundColor: colors.tint }]}
      {...ariaProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, padding: SPACING.md },
});
