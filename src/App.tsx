import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RuntimeProviders } from './components/RuntimeProviders';
import { useSessionRuntime } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, useServices, type PlatformServices } from './platform/services';
import { buildAppLink } from './utils/appLinks';

function SessionRoot() {
  const services = useServices();
  const runtime = useSessionRuntime(services);
  // Held above the runtime, so that a link that arrives while signed out opens after sign-in.
  const [pendingUrl, setPendingUrl] = useState<string | null>(null);

  useEffect(() => services.links.subscribe(setPendingUrl), [services]);
  useEffect(
    () => services.notifier.subscribeToTaps(path => setPendingUrl(buildAppLink(path))),
    [services],
  );

  return (
    runtime && (
      <RuntimeProviders key={runtime.userId} runtime={runtime}>
        <RootNavigator pendingUrl={pendingUrl} onPendingUrlChange={setPendingUrl} />
      </RuntimeProviders>
    )
  );
}

export function App({ services }: { services: PlatformServices }) {
  const { SafeAreaProvider } = services;

  function handleError(error: unknown): void {
    services.crashReporter.reportError(error);
    services.hideLaunchScreen();
  }

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary onError={handleError}>
              <SessionRoot />
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
