import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { HasOpenSheetContext } from '@/components/sheet/SheetContext';
import { isRtlLanguage } from '@/domain/language';
import { useRuntime } from '@/hooks/useRuntime';
import { useTaskStore } from '@/hooks/useTaskStore';
import { finishDirectionReload, startDirectionReload } from '@/runtime/directionReload';

function useCurrentRouteName(): string | undefined {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => container?.getCurrentRoute()?.name);
}

/** Returns false while a reload could lose typed text, an Undo, a sign-in or an unstored edit. */
function useIsReloadSafe(routeName: string | undefined): boolean {
  const hasOpenSheet = useContext(HasOpenSheetContext);
  const hasUndo = useStore(useRuntime().snackbarStore, ({ entries }) => entries.some((entry) => entry.undo));
  const hasWriteFailure = useTaskStore((state) => state.hasWriteFailure);
  const hasAccount = useTaskStore((state) => state.accountId !== null);

  if (hasOpenSheet || hasUndo || hasWriteFailure) return false;
  return routeName === 'Home' || routeName === 'Settings' || (routeName === 'Onboarding' && !hasAccount);
}

/** Reloads the app, as soon as that loses nothing, when the language needs the other layout direction. */
export function useLanguageSwitch(): void {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const routeName = useCurrentRouteName();
  const isReloadSafe = useIsReloadSafe(routeName);
  const needsRtl = isRtlLanguage(useTranslation().i18n.language);
  const { isRtl } = runtime.services.layoutDirection;
  const [canChangeDirection, setCanChangeDirection] = useState(false);

  useEffect(() => {
    void finishDirectionReload(runtime).then((reload) => {
      if (reload?.returnsToSettings) navigation.navigate('Settings');
      // Repeating a reload that did not change the direction would never end.
      setCanChangeDirection(reload === null || reload.isRtl === isRtl);
    });
  }, [runtime, navigation, isRtl]);

  const shouldReload = needsRtl !== isRtl && canChangeDirection && isReloadSafe;

  useEffect(() => {
    if (!shouldReload) return;
    const reload = { isRtl: needsRtl, returnsToSettings: routeName === 'Settings' };
    // A failed write sets `hasWriteFailure`, and this effect runs again when that clears.
    startDirectionReload(runtime, reload).catch(() => undefined);
  }, [runtime, shouldReload, needsRtl, routeName]);
}
