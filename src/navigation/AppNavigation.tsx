import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { PaletteScope } from '../components/frame/PaletteScope';
import { ThemedStatusBar } from '../components/frame/ThemedStatusBar';
import { useAppSelector } from '../hooks/useStore';
import { useLanguage } from '../i18n/useLanguage';
import { StorageAlerts } from '../screens/shared/StorageAlerts';
import { FirstLaunchScreen } from '../screens/welcome/FirstLaunch/FirstLaunchScreen';
import { useTheme } from '../styles/theme';
import { selectInitialNavigationState } from './selectInitialNavigationState';
import { TabBar } from './TabBar';
import { TabBarVisibility } from './TabBarVisibility';
import { TABS, type TabParams } from './tabs';
import { TabStack } from './TabStack';
import { useRouteRequests } from './useRouteRequests';

const Tabs = createBottomTabNavigator<TabParams>();

/** Without `header`, the navigator loads its default one, although it is not shown. */
const TAB_OPTIONS = { headerShown: false, header: () => null };

export function AppNavigation() {
  const { direction } = useLanguage();
  const { colors } = useTheme();
  const hasSeenWelcome = useAppSelector(state => state.preferences.hasSeenWelcome);
  const initialState = useAppSelector(selectInitialNavigationState);
  const routeRequestProps = useRouteRequests();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors],
  );

  return (
    <StorageAlerts>
      <PaletteScope palette={hasSeenWelcome ? 'inherit' : 'dark'}>
        <ThemedStatusBar />
      </PaletteScope>
      {hasSeenWelcome ? (
        <NavigationContainer
          direction={direction}
          theme={navigationTheme}
          initialState={initialState}
          {...routeRequestProps}
        >
          <TabBarVisibility>
            <Tabs.Navigator screenOptions={TAB_OPTIONS} tabBar={props => <TabBar {...props} />}>
              {TABS.map(({ name, screens }) => (
                <Tabs.Screen key={name} name={name}>
                  {() => <TabStack screens={screens} />}
                </Tabs.Screen>
              ))}
            </Tabs.Navigator>
          </TabBarVisibility>
        </NavigationContainer>
      ) : (
        <FirstLaunchScreen />
      )}
    </StorageAlerts>
  );
}
