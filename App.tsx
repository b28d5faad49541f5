import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ServicesContext } from './src/hooks/useServices';
import { AppNavigation } from './src/navigation/AppNavigation';
import { AppearanceProvider } from './src/providers/AppearanceProvider';
import { StoreProvider } from './src/providers/StoreProvider';
import { LaunchFailurePage } from './src/screens/shared/LaunchFailurePage';
import { AnchorAlarmOverlay } from './src/screens/tools/AnchorWatch/AnchorAlarmOverlay';
import type { Services } from './src/services/Services';
import type { AppStore } from './src/store/createAppStore';
import { findDeviceLanguage } from './src/store/openAppStore';

interface AppProps {
  services: Services;
  storePromise: Promise<AppStore>;
}

export function App({ services, storePromise }: AppProps) {
  const logRenderError = (error: unknown) => services.logger.logError('app.render', error);
  return (
    <ErrorBoundary
      onError={error => services.logger.logError('app.launch', error)}
      renderFallback={error => (
        <LaunchFailurePage error={error} language={findDeviceLanguage(services.locale)} />
      )}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <StoreProvider storePromise={storePromise}>
              <AppearanceProvider>
                <ErrorBoundary onError={logRenderError}>
                  <AppNavigation />
                </ErrorBoundary>
                {/* A separate boundary, so that a crashed screen cannot hide the alarm. */}
                <ErrorBoundary onError={logRenderError}>
                  <AnchorAlarmOverlay />
                </ErrorBoundary>
              </AppearanceProvider>
            </StoreProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}
