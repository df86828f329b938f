import Ionicons from '@expo/vector-icons/Ionicons';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { getRuntime, type Runtime, startRuntime } from '@/runtime/createRuntime';
import type { Services } from '@/services/types';
import { DISPLAY_FONT_FAMILY } from '@/theme/typography';

const FONTS = { ...Ionicons.font, [DISPLAY_FONT_FAMILY]: BricolageGrotesque_800ExtraBold };

interface Startup {
  runtime: Runtime | null;
  hasFailed: boolean;
  retryStartup: () => void;
}

/** Loads the fonts and the stored data behind the splash screen, then starts the runtime. */
export function useStartup(services: Services): Startup {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoading = !runtime && !hasFailed;

  useEffect(() => {
    if (!isLoading) {
      void hideAsync();
      return;
    }
    Promise.all([getRuntime(services), loadAsync(FONTS)]).then(
      ([loadedRuntime]) => setRuntime(loadedRuntime),
      (error: unknown) => {
        console.error('Start-up failed', error);
        setHasFailed(true);
      },
    );
  }, [services, isLoading]);

  useEffect(() => (runtime ? startRuntime(runtime) : undefined), [runtime]);

  return { runtime, hasFailed, retryStartup: () => setHasFailed(false) };
}
