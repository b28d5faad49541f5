import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ServicesContext } from './src/hooks/useServices';
import { AppNavigation } from './src/navigation/AppNavigation';
import { AppearanceProvider } from './src/providers/AppearanceProvider';
import { StoreProvider } from './src/providers/StoreProvider';
import type { Services } from './src/services/Services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider>
            <AppearanceProvider>
              <ErrorBoundary>
                <AppNavigation />
              </ErrorBoundary>
            </AppearanceProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
