import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ReduceMotionProvider } from '@/components/ReduceMotionProvider';
import { SettingsThemeProvider, ThemeProvider } from '@/components/ThemeProvider';
import { RuntimeContext } from '@/hooks/useRuntime';
import { useStartup } from '@/hooks/useStartup';
import { initializeI18n } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashBoundary } from '@/screens/Recovery/CrashBoundary';
import { RecoveryScreen } from '@/screens/Recovery/RecoveryScreen';
import type { Services } from '@/services/types';

function AppContent({ services }: { services: Services }): ReactElement | null {
  const { runtime, hasFailed, retryStartup } = useStartup(services);

  if (hasFailed) {
    return (
      <ThemeProvider isRtl={services.layoutDirection.isRtl}>
        <RecoveryScreen cause="storage" onRetry={retryStartup} />
      </ThemeProvider>
    );
  }
  // The splash screen is still showing.
  if (!runtime) return null;

  return (
    <RuntimeContext value={runtime}>
      <SettingsThemeProvider>
        <CrashBoundary>
          <RootNavigator />
        </CrashBoundary>
      </SettingsThemeProvider>
    </RuntimeContext>
  );
}

export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  initializeI18n(services.deviceLocale);

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ReduceMotionProvider>
              <AppContent services={services} />
            </ReduceMotionProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
