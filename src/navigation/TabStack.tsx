import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import { useIsMotionReduced } from '../components/common/useIsMotionReduced';
import { layout } from '../styles/layout';
import { RoutePane } from './RoutePane';
import type { ScreenTable } from './screenTable';

const Stack = createStackNavigator();

export function TabStack({ screens }: { screens: ScreenTable }) {
  const animation = useIsMotionReduced() ? 'none' : undefined;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: layout.fill, animation }}>
      {Object.entries(screens).map(([name, { getComponent, isFullScreen = false }]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent as () => ComponentType}
          layout={({ children }) => <RoutePane isFullScreen={isFullScreen}>{children}</RoutePane>}
        />
      ))}
    </Stack.Navigator>
  );
}
