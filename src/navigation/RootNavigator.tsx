import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { SheetHost } from '@/components/sheet/SheetHost';
import { Snackbar } from '@/components/Snackbar';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useSettingsStore } from '@/hooks/useSettingsStore';
import { AccountScreen } from '@/screens/Account/AccountScreen';
import { CalendarScreen } from '@/screens/Calendar/CalendarScreen';
import { HomeScreen } from '@/screens/Home/HomeScreen';
import { ImportExportScreen } from '@/screens/ImportExport/ImportExportScreen';
import { LevelScreen } from '@/screens/Level/LevelScreen';
import { OnboardingScreen } from '@/screens/Onboarding/OnboardingScreen';
import { RecentlyDeletedScreen } from '@/screens/RecentlyDeleted/RecentlyDeletedScreen';
import { SearchScreen } from '@/screens/Search/SearchScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import { SharedListScreen } from '@/screens/SharedList/SharedListScreen';
import { UpNextScreen } from '@/screens/UpNext/UpNextScreen';
import { type Theme, useTheme } from '@/theme';

import { Stack } from './routes';
import { useAppReload } from './useAppReload';
import { useDeepLinks } from './useDeepLinks';
import { useDraftRemapping } from './useDraftRemapping';
import { usePremiumNotice } from './usePremiumNotice';
import { useReminderNavigation } from './useReminderNavigation';
import { useRemovedListNotice } from './useRemovedListNotice';
import { useSyncNotices } from './useSyncNotices';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/** Reacts to events that come from outside the screens. It mounts once navigation is possible. */
function AppEventListeners(): null {
  useDeepLinks();
  useReminderNavigation();
  useSyncNotices();
  useRemovedListNotice();
  usePremiumNotice();
  useAppReload();
  useDraftRemapping();
  return null;
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const hasCompletedOnboarding = useSettingsStore((state) => state.deviceSettings.hasCompletedOnboarding);
  const [isReady, setIsReady] = useState(false);
  const slideAnimation = theme.isRtl ? 'ios_from_left' : 'ios_from_right';
  const animation = useReduceMotion() ? 'fade' : slideAnimation;

  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={theme.isRtl ? 'rtl' : 'ltr'}
      onReady={() => setIsReady(true)}
    >
      <DoubleTapGuard>
        <SheetHost>
          <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }}>
            {hasCompletedOnboarding ? (
              <>
                <Stack.Screen name="Home" component={HomeScreen} />
                <Stack.Screen name="Level" component={LevelScreen} />
                <Stack.Screen name="Search" component={SearchScreen} />
                <Stack.Screen name="Calendar" component={CalendarScreen} />
                <Stack.Screen name="UpNext" component={UpNextScreen} />
                <Stack.Screen name="SharedList" component={SharedListScreen} />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="Account" component={AccountScreen} />
                <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
                <Stack.Screen name="ImportExport" component={ImportExportScreen} />
              </>
            ) : (
              <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
          </Stack.Navigator>
          <Snackbar />
          {isReady && <AppEventListeners />}
        </SheetHost>
      </DoubleTapGuard>
    </NavigationContainer>
  );
}
