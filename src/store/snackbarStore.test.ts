import { createSnackbarStore } from './snackbarStore';

function createSnackbar({ isScreenReaderOn = false } = {}) {
  jest.useFakeTimers();
  const store = createSnackbarStore({ isEnabled: () => isScreenReaderOn });
  return {
    store,
    ...store.getState(),
    getMessages: () => store.getState().entries.map(({ message }) => message),
  };
}

test('each entry keeps its own 5 seconds', () => {
  const { showMessage, getMessages } = createSnackbar();
  showMessage('first');
  jest.advanceTimersByTime(3_000);
  showMessage('second');

  jest.advanceTimersByTime(2_000);
  expect(getMessages()).toEqual(['second']);

  jest.advanceTimersByTime(3_000);
  expect(getMessages()).toEqual([]);
});

test('an entry stays longer with a screen reader', () => {
  const { showMessage, getMessages } = createSnackbar({ isScreenReaderOn: true });
  showMessage('deleted');

  jest.advanceTimersByTime(19_999);

  expect(getMessages()).toEqual(['deleted']);
});

test('an entry undoes only once', () => {
  const { store, showMessage, undoEntry } = createSnackbar();
  const undo = jest.fn();
  showMessage('deleted', undo);
  const [{ id }] = store.getState().entries;

  undoEntry(id);
  undoEntry(id);

  expect(undo).toHaveBeenCalledTimes(1);
});
