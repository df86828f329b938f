import { CommonActions, NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { HasOpenSheetContext } from '@/components/sheet/SheetContext';
import { isRtlLanguage } from '@/domain/language';
import { useLocalePreferences } from '@/hooks/useLocalePreferences';
import { useRuntime } from '@/hooks/useRuntime';
import { useTaskStore } from '@/hooks/useTaskStore';
import { finishAppReload, startAppReload } from '@/runtime/appReload';

// A language can arrive by sync while the user types, so its reload waits for a screen without a text field.
const DIRECTION_RELOAD_ROUTES = ['Onboarding', 'Home', 'Settings'];
// A time zone change is detected on the return to the foreground, before the user does anything.
const TIME_ZONE_RELOAD_ROUTES = [...DIRECTION_RELOAD_ROUTES, 'Level', 'Calendar', 'UpNext'];

function useCurrentRouteName(): string {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => container?.getCurrentRoute()?.name ?? '');
}

/** Returns false while a reload could lose a sheet's input, an Undo, a sign-in or an unstored edit. */
function useIsReloadSafe(routeName: string): boolean {
  const hasOpenSheet = useContext(HasOpenSheetContext);
  const hasUndo = useStore(useRuntime().snackbarStore, ({ entries }) => entries.some((entry) => entry.undo));
  const hasWriteFailure = useTaskStore((state) => state.hasWriteFailure);
  const isSigningIn = useTaskStore((state) => state.accountId !== null) && routeName === 'Onboarding';
  return !hasOpenSheet && !hasUndo && !hasWriteFailure && !isSigningIn;
}

/**
 * React Native reads the layout direction once, and Hermes the time zone. When either changes, this reloads the app
 * as soon as that loses nothing, and returns to the same screen.
 */
export function useAppReload(): void {
  const runtime = useRuntime();
  const { layoutDirection, deviceLocale } = runtime.services;
  const navigation = useNavigation();
  const routeName = useCurrentRouteName();
  const isReloadSafe = useIsReloadSafe(routeName);
  const needsRtl = isRtlLanguage(useTranslation().i18n.language);
  const { timeZone } = useLocalePreferences();
  const [canChangeDirection, setCanChangeDirection] = useState(false);

  useEffect(() => {
    void finishAppReload(runtime).then((reload) => {
      if (reload && reload.routes.length > 1) {
        navigation.dispatch(CommonActions.reset({ index: reload.routes.length - 1, routes: reload.routes }));
      }
      // Repeating a reload that did not change the direction would never end.
      setCanChangeDirection(reload === null || reload.isRtl === layoutDirection.isRtl);
    });
  }, [runtime, navigation, layoutDirection]);

  const reloadsForDirection =
    needsRtl !== layoutDirection.isRtl && canChangeDirection && DIRECTION_RELOAD_ROUTES.includes(routeName);
  const reloadsForTimeZone =
    timeZone !== deviceLocale.launchTimeZone && TIME_ZONE_RELOAD_ROUTES.includes(routeName);
  const shouldReload = isReloadSafe && (reloadsForDirection || reloadsForTimeZone);

  useEffect(() => {
    if (!shouldReload) return;
    const routes = navigation.getState()?.routes.map(({ name, params }) => ({ name, params })) ?? [];
    // A failed write sets `hasWriteFailure`, and this effect runs again when that clears.
    startAppReload(runtime, { isRtl: needsRtl, routes }).catch(() => undefined);
  }, [runtime, navigation, shouldReload, needsRtl]);
}
