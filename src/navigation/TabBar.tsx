import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { getItemAt } from '../domain/arrays';
import { useAppSelector } from '../hooks/useStore';
import { selectIsWatchArmed } from '../store/anchor/anchorSelectors';
import { layout } from '../styles/layout';
import { SPACING } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import type { ScreenTable } from './screenTable';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation(['shell', 'anchor']);
  const isWatchArmed = useAppSelector(selectIsWatchArmed);

  const screens: ScreenTable = getItemAt(TABS, state.index).screens;
  const routeName = getFocusedRouteNameFromRoute(getItemAt(state.routes, state.index));
  if (routeName !== undefined && screens[routeName]?.isFullScreen) return null;

  function selectTab(index: number) {
    const route = getItemAt(state.routes, index);
    // On this event, the stack of a tab that is already selected returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.contentWidth, styles.tabs]}>
        {TABS.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const label = t(`tab.${name}`);
          const hasActivity = name === 'ToolsTab' && isWatchArmed;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={hasActivity ? t('anchor:armedTab', { tab: label }) : label}
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={styles.tab}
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
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: SPACING.sm },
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
