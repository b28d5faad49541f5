import {
  CardStyleInterpolators,
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useState, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { useIsMotionReduced } from '../components/common/useIsMotionReduced';
import type { Language } from '../domain/language';
import { useLanguage } from '../i18n/useLanguage';
import { layout } from '../styles/layout';
import { createBoundedRouter, EVICT_ACTION } from './createBoundedRouter';
import { DataGate } from './DataGate';
import { RoutePane } from './RoutePane';
import type { ScreenTable } from './screenTable';
import { SwipeLanguageContext } from './useRouteLanguage';

const Stack = createStackNavigator();

const INSTANT_TRANSITION = { animation: 'timing', config: { duration: 0 } } as const;

/**
 * With `none`, a covered screen gets `display: 'none'`. iOS then destroys its native views, and a
 * Skia canvas returns without its picture.
 */
const REDUCED_MOTION_OPTIONS: StackNavigationOptions =
  Platform.OS === 'ios'
    ? {
        cardStyleInterpolator: CardStyleInterpolators.forNoAnimation,
        transitionSpec: { open: INSTANT_TRANSITION, close: INSTANT_TRANSITION },
      }
    : { animation: 'none' };

export function TabStack({ screens }: { screens: ScreenTable }) {
  const transitionOptions = useIsMotionReduced() ? REDUCED_MOTION_OPTIONS : undefined;
  const { language } = useLanguage();
  const [swipeLanguage, setSwipeLanguage] = useState<Language | null>(null);
  return (
    <SwipeLanguageContext value={swipeLanguage}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: layout.fill, ...transitionOptions }}
        screenListeners={({ navigation }) => ({
          gestureStart: () => setSwipeLanguage(language),
          transitionEnd: () => navigation.dispatch(EVICT_ACTION),
        })}
        UNSTABLE_router={createBoundedRouter}
      >
        {Object.entries(screens).map(
          ([name, { getComponent, isFullScreen = false, awaitedData }]) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={getComponent as () => ComponentType}
              layout={({ children }) => (
                <RoutePane isFullScreen={isFullScreen}>
                  {awaitedData ? <DataGate dataKind={awaitedData}>{children}</DataGate> : children}
                </RoutePane>
              )}
            />
          ),
        )}
      </Stack.Navigator>
    </SwipeLanguageContext>
  );
}
