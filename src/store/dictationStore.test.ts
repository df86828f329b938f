import { createDictationStore } from './dictationStore';

function createDictation() {
  const speech = {
    requestPermission: jest.fn(async () => 'granted'),
    recognizeSpeech: jest.fn(async ({ onTranscript }) => {
      onTranscript('buy');
      onTranscript('buy paint');
      return null;
    }),
  };
  const screenReader = { isEnabled: () => true, announceMessage: jest.fn() };
  return { speech, screenReader, getState: createDictationStore({ speech, screenReader }).getState };
}

test('appends speech to corrected text', async () => {
  const { getState } = createDictation();
  getState().editText('Today:');

  await getState().startListening(['en-US']);

  expect(getState()).toMatchObject({ status: 'stopped', text: 'Today: buy paint', error: null });
});

test('announces only the final transcript', async () => {
  const { screenReader, getState } = createDictation();

  await getState().startListening(['en-US']);

  expect(screenReader.announceMessage.mock.calls).toEqual([['buy paint']]);
});

test('requests echo cancellation while the screen reader is on', async () => {
  const { speech, getState } = createDictation();

  await getState().startListening(['en-US']);

  expect(speech.recognizeSpeech).toHaveBeenCalledWith(expect.objectContaining({ cancelsEcho: true }));
});

test('falls back to the next locale when one is unsupported', async () => {
  const { speech, getState } = createDictation();
  speech.recognizeSpeech.mockResolvedValueOnce('language');

  await getState().startListening(['hi-IN', 'en-US']);

  expect(speech.recognizeSpeech.mock.calls.map(([{ locale }]) => locale)).toEqual(['hi-IN', 'en-US']);
  expect(getState()).toMatchObject({ usesFallbackLocale: true, text: 'buy paint' });
});

test.each([
  ['language', () => Promise.resolve('language')],
  ['network', () => Promise.resolve('network')],
  ['no_speech', () => Promise.resolve(null)],
  ['failed', () => Promise.reject(new Error('Native failure'))],
])('ends with the error %s', async (expectedError, recognizeSpeech) => {
  const { speech, getState } = createDictation();
  speech.recognizeSpeech.mockImplementation(recognizeSpeech);

  await getState().startListening(['hi-IN', 'en-US']);

  expect(getState()).toMatchObject({ status: 'stopped', error: expectedError });
});

test('does not start the recognizer without permission', async () => {
  const { speech, getState } = createDictation();
  speech.requestPermission.mockResolvedValue('denied');

  await getState().startListening(['en-US']);

  expect(getState().error).toBe('denied');
  expect(speech.recognizeSpeech).not.toHaveBeenCalled();
});

test('does not start the recognizer when stopped during the permission prompt', async () => {
  const { speech, getState } = createDictation();

  const listening = getState().startListening(['en-US']);
  getState().stopListening();
  await listening;

  expect(speech.recognizeSpeech).not.toHaveBeenCalled();
});
