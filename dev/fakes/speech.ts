import type { Speech, SpeechError } from '@/services/speech';

import { createFakePermission, type FakePermission } from './createFakePermission';
import type { FakeFactory } from './types';

const SAMPLE_TRANSCRIPT = 'Ask the plumber about the dishwasher valve';

const ERRORS_BY_CHOICE: Record<string, SpeechError> = {
  'Stay silent': 'no_speech',
  'No network': 'network',
  'No recognizer': 'unavailable',
  'Unsupported language': 'language',
  'Microphone busy': 'failed',
};

interface FakeSpeech extends Speech, FakePermission {
  isMicrophoneOn(): boolean;
}

export const createFakeSpeech: FakeFactory<FakeSpeech> = (environment) => {
  let activeSignal: AbortSignal | undefined;

  return {
    ...createFakePermission(environment, 'the microphone'),
    isMicrophoneOn: () => activeSignal?.aborted === false,

    async recognizeSpeech({ locale, signal, onTranscript, onVolume }) {
      activeSignal = signal;
      const choice = await environment.showPrompt({
        title: 'Speech recognizer',
        message: `Locale: ${locale}`,
        choices: ['Keep speaking', 'Speak and pause', ...Object.keys(ERRORS_BY_CHOICE)],
      });
      if (signal.aborted) return null;

      const error = ERRORS_BY_CHOICE[choice] ?? null;
      if (error === null) {
        onVolume(1);
        onTranscript(SAMPLE_TRANSCRIPT);
      }
      if (choice === 'Keep speaking')
        await new Promise((resolve) => signal.addEventListener('abort', resolve));
      else activeSignal = undefined;
      return error;
    },
  };
};
