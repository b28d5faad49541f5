import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { Animated, View } from 'react-native';
import { useTransitionValue } from '../components/common/useTransitionValue';
import { getPhysicalSide, getSidePadding, useWindowClass } from '../components/frame/pane';
import { getItemAt } from '../domain/arrays';
import { useLanguage } from '../i18n/useLanguage';
import { layout } from '../styles/layout';
import { RAIL_WIDTH, SPACING, TAB_BAR_HEIGHT } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import type { ScreenTable } from './screenTable';
import { IsTabBarVisibleContext } from './TabBarVisibility';
import { TabButton } from './TabButton';
import { TABS } from './tabs';

const FADE_DURATION_MS = 160;

/**
 * The tabs: a bar, or in a wide window a side rail. Both are drawn above the stacks in space that
 * each screen reserves, so showing or hiding them moves no content.
 */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { isWide: isRail, isShort } = useWindowClass();
  const { isRtl } = useLanguage();
  const hasSlot = use(IsTabBarVisibleContext);

  const screens: ScreenTable = getItemAt(TABS, state.index).screens;
  const routeName = getFocusedRouteNameFromRoute(getItemAt(state.routes, state.index));
  const isFullScreen = routeName !== undefined && screens[routeName]?.isFullScreen;
  const isVisible = isRail ? !isFullScreen : hasSlot;
  const opacity = useTransitionValue(Number(isVisible), FADE_DURATION_MS);

  const selectTab = useCallback(
    (tabName: string) => {
      const { routes, index: selectedIndex } = navigation.getState();
      const index = routes.findIndex(({ name }) => name === tabName);
      // On this event, the stack of a tab that is already selected returns to its first screen.
      navigation.emit({
        type: 'tabPress',
        target: getItemAt(routes, index).key,
        canPreventDefault: true,
      });
      if (index !== selectedIndex) navigation.navigate(tabName);
    },
    [navigation],
  );

  const railInsets = { ...insets, [getPhysicalSide('end', isRtl)]: 0 };
  return (
    <Animated.View
      style={[
        styles.surface,
        isRail ? [styles.rail, { paddingTop: insets.top }] : styles.bar,
        getSidePadding(isRail ? railInsets : insets),
        { paddingBottom: insets.bottom },
        !isVisible && styles.hidden,
        { opacity },
      ]}
    >
      <View
        role="tablist"
        style={
          isRail
            ? [styles.railTabs, isShort ? styles.spreadTabs : styles.groupedTabs]
            : styles.barTabs
        }
      >
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={index === state.index}
            onSelect={selectTab}
            style={
              isRail ? !isShort && tab.name === 'SettingsTab' && styles.bottomTab : layout.fill
            }
          />
        ))}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  surface: {
    position: 'absolute',
    bottom: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  hidden: { display: 'none' },
  bar: { left: 0, right: 0, borderTopWidth: 1 },
  barTabs: { height: TAB_BAR_HEIGHT - 1, flexDirection: 'row' },
  rail: { top: 0, start: 0, borderEndWidth: 1 },
  railTabs: { flex: 1, width: RAIL_WIDTH - 1 },
  spreadTabs: { justifyContent: 'space-evenly' },
  groupedTabs: { gap: SPACING.xl, paddingVertical: SPACING.lg },
  bottomTab: { marginTop: 'auto' },
}));
