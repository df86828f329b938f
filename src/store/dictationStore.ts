import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SpeechError } from '@/services/speech';
import type { Services } from '@/services/types';

interface DictationState {
  /** "starting" lasts while the permission is being requested. */
  status: 'starting' | 'listening' | 'stopped';
  text: string;
  /** From 0 to 1. */
  volume: number;
  error: SpeechError | null;
  /** True if the recognizer rejected the first locale. */
  usesFallbackLocale: boolean;
  hasTypedText: boolean;
  /** Appends speech to `text`, in the first of `locales` that the recognizer supports. */
  startListening: (locales: string[]) => Promise<void>;
  /** Stops the microphone and keeps `text`. */
  stopListening: () => void;
  editText: (text: string) => void;
}

export type DictationStore = StoreApi<DictationState>;

/** Creates the state of one voice entry. */
export function createDictationStore({
  speech,
  screenReader,
}: Pick<Services, 'speech' | 'screenReader'>): DictationStore {
  let abortController: AbortController | undefined;

  return createStore<DictationState>((set, get) => {
    async function recognizeSpeech(locales: string[], signal: AbortSignal): Promise<SpeechError | null> {
      if ((await speech.requestPermission()) !== 'granted') return 'denied';
      const previousText = get().text.trim();

      for (const [index, locale] of locales.entries()) {
        if (signal.aborted) return null;
        set({ status: 'listening', usesFallbackLocale: index > 0 });
        const error = await speech.recognizeSpeech({
          locale,
          cancelsEcho: screenReader.isEnabled(),
          signal,
          onTranscript: (transcript) => set({ text: `${previousText} ${transcript}`.trim() }),
          onVolume: (volume) => set({ volume }),
        });
        if (error === null) return get().text === '' ? 'no_speech' : null;
        if (error !== 'language') return error;
      }
      return 'language';
    }

    return {
      status: 'starting',
      text: '',
      volume: 0,
      error: null,
      usesFallbackLocale: false,
      hasTypedText: false,

      async startListening(locales) {
        abortController?.abort();
        abortController = new AbortController();
        const { signal } = abortController;
        set({ status: 'starting', error: null, volume: 0 });
        const error = await recognizeSpeech(locales, signal).catch(() => 'failed' as const);
        if (signal.aborted) return;
        set({ status: 'stopped', error });
        if (error === null) screenReader.announceMessage(get().text);
      },

      stopListening() {
        abortController?.abort();
        set({ status: 'stopped' });
      },

      editText(text) {
        get().stopListening();
        set({ text, hasTypedText: true });
      },
    };
  });
}
