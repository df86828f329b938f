import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as Recognizer,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createPermissionSource, type PermissionSource } from './permission';

const MAX_NATIVE_VOLUME = 10;
const VOLUME_INTERVAL_MS = 100;

export type SpeechError = 'denied' | 'no_speech' | 'network' | 'unavailable' | 'language' | 'failed';

const ERRORS_BY_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechError>> = {
  'not-allowed': 'denied',
  'no-speech': 'no_speech',
  'speech-timeout': 'no_speech',
  network: 'network',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'language',
};

interface RecognitionRequest {
  locale: string;
  /** Keeps what the device itself speaks out of the transcript. */
  cancelsEcho: boolean;
  /** Aborting it stops the microphone. */
  signal: AbortSignal;
  /** Receives everything that has been recognized so far. */
  onTranscript: (transcript: string) => void;
  /** Receives the input volume, from 0 to 1. */
  onVolume: (volume: number) => void;
}

export interface Speech extends PermissionSource {
  /** Listens until the speaker pauses. Resolves with the error that ended the recognition, or null. */
  recognizeSpeech(request: RecognitionRequest): Promise<SpeechError | null>;
}

function runRecognition({
  locale,
  cancelsEcho,
  signal,
  onTranscript,
  onVolume,
}: RecognitionRequest): Promise<SpeechError | null> {
  return new Promise((resolve) => {
    let hasStarted = false;
    let finalTranscript = '';

    const subscriptions = [
      Recognizer.addListener('start', () => (hasStarted = true)),
      Recognizer.addListener('result', ({ results, isFinal }) => {
        const transcript = finalTranscript + (results[0]?.transcript ?? '');
        if (isFinal) finalTranscript = transcript;
        onTranscript(transcript);
      }),
      Recognizer.addListener('volumechange', ({ value }) => onVolume(Math.max(0, value) / MAX_NATIVE_VOLUME)),
      // "aborted", and an "end" before "start", come from the previous recognition.
      Recognizer.addListener('error', ({ error }) => {
        if (error !== 'aborted') finishRecognition(ERRORS_BY_CODE[error] ?? 'failed');
      }),
      Recognizer.addListener('end', () => {
        if (hasStarted) finishRecognition(null);
      }),
    ];

    function finishRecognition(error: SpeechError | null): void {
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', abortRecognition);
      resolve(error);
    }

    function abortRecognition(): void {
      finishRecognition(null);
      Recognizer.abort();
    }

    signal.addEventListener('abort', abortRecognition);
    Recognizer.start({
      lang: locale,
      interimResults: true,
      maxAlternatives: 1,
      iosVoiceProcessingEnabled: cancelsEcho,
      volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    });
  });
}

/** The recognizer leaves its audio session active, which keeps other apps' audio paused. */
function releaseIosAudioSession(): void {
  try {
    Recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // The session is still in use, and iOS deactivates it when it suspends the app.
  }
}

export function createSpeech(): Speech {
  let latestSignal: AbortSignal | undefined;
  let isStarting = false;

  Recognizer.addListener('start', () => {
    isStarting = false;
    // iOS ignores an abort that arrives while the recognizer is still being created.
    if (latestSignal?.aborted) Recognizer.abort();
  });
  Recognizer.addListener('end', () => {
    if (Platform.OS === 'ios' && !isStarting) releaseIosAudioSession();
  });

  return {
    ...createPermissionSource(
      () => Recognizer.getPermissionsAsync(),
      () => Recognizer.requestPermissionsAsync(),
    ),

    async recognizeSpeech(request) {
      // On iOS this check covers only the device's own language, and `start` reports the cause itself.
      if (Platform.OS === 'android' && !Recognizer.isRecognitionAvailable()) return 'unavailable';
      latestSignal = request.signal;
      isStarting = true;
      const error = await runRecognition(request);
      isStarting = false;
      return error;
    },
  };
}
