import { format } from 'node:util';

// react-native-modal still calls the deprecated InteractionManager.
const KNOWN_WARNING = /InteractionManager has been deprecated/;

const MAX_MESSAGE_LENGTH = 1500;

const messages = [];

function recordMessage(...args) {
  const message = format(...args).slice(0, MAX_MESSAGE_LENGTH);
  if (!KNOWN_WARNING.test(message)) messages.push(message);
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  const output = messages.splice(0).join('\n');
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
