import { useCallback, useEffect, useState } from 'react';

import { getSpeechLocaleCandidates } from '@/domain/speechLocales';
import { useRuntime } from '@/hooks/useRuntime';
import { createDictationStore, type DictationStore } from '@/store/dictationStore';

/** Starts listening on mount, and stops the microphone on unmount and in the background. */
export function useDictation(): { store: DictationStore; startListening: () => void } {
  const { services, settingsStore } = useRuntime();
  const [store] = useState(() => createDictationStore(services));

  const startListening = useCallback(() => {
    const { speechLocale } = settingsStore.getState().settings;
    const [deviceTag] = services.deviceLocale.getPreferences().languageTags;
    void store.getState().startListening(getSpeechLocaleCandidates(speechLocale, deviceTag));
  }, [services, settingsStore, store]);

  useEffect(() => {
    const { stopListening } = store.getState();
    const unsubscribe = services.appState.subscribe((isForeground) => {
      // Android also reports the background under its permission prompt, while the status is "starting".
      if (!isForeground && store.getState().status === 'listening') stopListening();
    });
    startListening();
    return () => {
      unsubscribe();
      stopListening();
    };
  }, [services, store, startListening]);

  return { store, startListening };
}
