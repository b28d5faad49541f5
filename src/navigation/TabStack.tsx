import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ComponentType } from 'react';
import { useIsMotionReduced } from '../components/common/useIsMotionReduced';
import type { Language } from '../domain/language';
import { useLanguage } from '../i18n/useLanguage';
import { layout } from '../styles/layout';
import { createBoundedRouter } from './createBoundedRouter';
import { DataGate } from './DataGate';
import { RoutePane } from './RoutePane';
import type { ScreenTable } from './screenTable';
import { SwipeLanguageContext } from './useRouteLanguage';

const Stack = createStackNavigator();

export function TabStack({ screens }: { screens: ScreenTable }) {
  const animation = useIsMotionReduced() ? 'none' : undefined;
  const { language } = useLanguage();
  const [swipeLanguage, setSwipeLanguage] = useState<Language | null>(null);
  return (
    <SwipeLanguageContext value={swipeLanguage}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: layout.fill, animation }}
        screenListeners={{ gestureStart: () => setSwipeLanguage(language) }}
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
