import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useAppSelector } from '../hooks/useStore';
import { useTranslation } from '../i18n/useTranslation';
import { selectIsWatchArmed } from '../store/anchor/anchorSelectors';
import { layout } from '../styles/layout';
import { createThemedStyles } from '../styles/theme';
import type { TABS } from './tabs';

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onSelect(tabName: string): void;
  style: StyleProp<ViewStyle>;
}

export const TabButton = memo(function TabButton({
  tab: { name, icon },
  isSelected,
  onSelect,
  style,
}: TabButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation(['shell', 'anchor']);
  const hasActivity = useAppSelector(state => name === 'ToolsTab' && selectIsWatchArmed(state));
  const label = t(`tab.${name}`);
  return (
    <Touchable
      role="tab"
      aria-label={hasActivity ? t('anchor:armedTab', { tab: label }) : label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={[layout.centered, style]}
    >
      <View style={[layout.centered, styles.circle, isSelected && styles.selectedCircle]}>
        <Icon name={icon} size={22} color={isSelected ? 'onPrimary' : 'muted'} />
        {hasActivity && <View style={styles.activityDot} />}
      </View>
      <AppText
        variant="micro"
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'primary' : 'muted'}
        numberOfLines={1}
        isCompact
      >
        {label}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  circle: { width: 38, height: 38, borderRadius: 19, backgroundColor: colors.card },
  selectedCircle: { backgroundColor: colors.primary },
  activityDot: {
    position: 'absolute',
    top: -1,
    end: -1,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
