import { useCallback, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/Toast';
import { AppContext } from './contexts/AppContext';
import { AppearanceProvider } from './contexts/AppearanceProvider';
import { AppNavigator } from './navigation/AppNavigator';
import { StartupFailureScreen } from './screens/Startup/StartupFailureScreen';
import { createAppRuntime, startAppRuntime } from './services/AppRuntime';
import { logFailure } from './services/diagnosticLog';
import type { Services } from './services/interfaces/Services';

export function App({ services }: { services: Services }) {
  const [runtime] = useState(() => createAppRuntime(services));
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  const startApp = useCallback(async () => {
    try {
      await startAppRuntime(runtime);
      setStatus('ready');
    } catch (error) {
      logFailure('startApp', error);
      setStatus('failed');
    }
    await runtime.services.device.hideSplashScreen();
  }, [runtime]);

  useEffect(() => {
    startApp();
  }, [startApp]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppContext value={runtime}>
          <AppearanceProvider>
            {status === 'ready' && <AppNavigator />}
            {status === 'failed' && <StartupFailureScreen onRetry={startApp} />}
            <ToastHost />
          </AppearanceProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
