import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { finishTransitions, press } from './renderApp';

const getRowNamePattern = (title) => new RegExp(`^${title}, `);

/** Returns the task row or the list card titled `title`, or null. */
export function queryRow(title) {
  return screen.queryByRole('button', { name: getRowNamePattern(title) });
}

export function getTaskTitles() {
  return screen
    .queryAllByRole('button', { name: /, Level \d/ })
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

/** Opens the row of each of `titles` in turn, starting on the current screen. */
export async function openLevel(...titles) {
  for (const title of titles) await press(getRowNamePattern(title));
}

/** Moves a finger on the row `id` through each of `offsets`, in points to the right, and ends in `endState`. */
export async function swipeRow(id, offsets, endState = State.END) {
  const moves = [0, ...offsets].map((translationX) => ({ state: State.ACTIVE, translationX }));
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
      { state: State.BEGAN, translationX: 0 },
      ...moves,
      { state: endState, translationX: offsets.at(-1) },
    ]);
  });
  await finishTransitions();
}

/** Runs the screen reader action `actionName` of the row `title`. */
export async function runRowAction(title, actionName) {
  fireEvent(queryRow(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await finishTransitions();
}
