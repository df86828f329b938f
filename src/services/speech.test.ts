import { ExpoSpeechRecognitionModule as Recognizer } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

import { createSpeech } from './speech';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

function startRecognition({ isAvailable = true } = {}) {
  const emitter = new EventEmitter();
  Object.assign(Recognizer, {
    start: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    isRecognitionAvailable: () => isAvailable,
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  });
  const controller = new AbortController();
  const request = {
    locale: 'de-DE',
    cancelsEcho: true,
    signal: controller.signal,
    onTranscript: jest.fn(),
    onVolume: jest.fn(),
  };
  return { ...request, emitter, controller, result: createSpeech().recognizeSpeech(request) };
}

const buildResult = (transcript, isFinal) => ({ results: [{ transcript }], isFinal });

test('starts with the locale, interim results and echo cancellation', () => {
  startRecognition();

  expect(Recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'de-DE', interimResults: true, iosVoiceProcessingEnabled: true }),
  );
});

test('replaces interim results and keeps final ones', () => {
  const { emitter, onTranscript } = startRecognition();

  emitter.emit('result', buildResult('By', false));
  emitter.emit('result', buildResult('Buy paint', true));
  emitter.emit('result', buildResult(' today', false));

  expect(onTranscript.mock.calls.flat()).toEqual(['By', 'Buy paint', 'Buy paint today']);
});

test('scales the volume to the range from 0 to 1', () => {
  const { emitter, onVolume } = startRecognition();

  [-2, 5, 10].forEach((value) => emitter.emit('volumechange', { value }));

  expect(onVolume.mock.calls.flat()).toEqual([0, 0.5, 1]);
});

test.each([
  ['not-allowed', 'denied'],
  ['no-speech', 'no_speech'],
  ['network', 'network'],
  ['service-not-allowed', 'unavailable'],
  ['language-not-supported', 'language'],
  ['audio-capture', 'failed'],
])('maps the native error %s to %s', async (error, expectedError) => {
  const { emitter, result } = startRecognition();

  emitter.emit('error', { error });

  expect(await result).toBe(expectedError);
});

test('ignores the last events of the previous recognition', async () => {
  const { emitter, onTranscript, result } = startRecognition();

  emitter.emit('error', { error: 'aborted' });
  emitter.emit('end');
  emitter.emit('start');
  emitter.emit('result', buildResult('Paint', true));
  emitter.emit('end');

  expect(await result).toBeNull();
  expect(onTranscript).toHaveBeenCalledWith('Paint');
});

test('stops the microphone and ignores later results on abort', () => {
  const { emitter, controller, onTranscript } = startRecognition();

  controller.abort();
  emitter.emit('result', buildResult('Paint', true));

  expect(Recognizer.abort).toHaveBeenCalledTimes(1);
  expect(onTranscript).not.toHaveBeenCalled();
});

test('aborts again when the recognizer starts after the abort', () => {
  const { emitter, controller } = startRecognition();

  controller.abort();
  emitter.emit('start');

  expect(Recognizer.abort).toHaveBeenCalledTimes(2);
});

if (Platform.OS === 'ios') {
  test('lets other apps resume their audio when the recognition ends', () => {
    const { emitter } = startRecognition();

    emitter.emit('start');
    emitter.emit('end');

    expect(Recognizer.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
      notifyOthersOnDeactivation: true,
    });
  });

  test('keeps the audio session when the previous recognition ends late', () => {
    const { emitter } = startRecognition();

    emitter.emit('end');

    expect(Recognizer.setAudioSessionActiveIOS).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  test('reports a device without a recognizer', async () => {
    expect(await startRecognition({ isAvailable: false }).result).toBe('unavailable');
  });
}
