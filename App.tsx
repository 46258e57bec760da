import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import {
  FailureScreen,
  LaunchScreen,
  RenderErrorBoundary,
} from './src/components/common';
import { OverlayHost } from './src/components/modals';
import {
  ConfirmationProvider,
  ServicesContext,
  StoreContext,
  ToastProvider,
  useActions,
  useStoreValue,
} from './src/contexts';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/Services';
import type { Store } from './src/store/createStore';
import { ThemeProvider } from './src/theme';

interface AppProps {
  services: Services;
  store: Store;
  /** Lets the first frame render before the safe area has been measured. */
  initialMetrics?: Metrics | null;
}

function AppContent() {
  const { loadData } = useActions();
  const loadStatus = useStoreValue(state => state.loadStatus);
  switch (loadStatus) {
    case 'loading':
      return <LaunchScreen />;
    case 'failed':
      return (
        <FailureScreen
          title="Couldn't open your events"
          message="They're still on this phone, and nothing has been changed."
          onRetry={loadData}
        />
      );
    case 'ready':
      return <RootNavigator />;
  }
}

export function App({ services, store, initialMetrics }: AppProps) {
  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <ThemeProvider>
            <RenderErrorBoundary>
              <ToastProvider>
                <OverlayHost>
                  <ConfirmationProvider>
                    <AppContent />
                  </ConfirmationProvider>
                </OverlayHost>
              </ToastProvider>
            </RenderErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </StoreContext>
    </ServicesContext>
  );
}
