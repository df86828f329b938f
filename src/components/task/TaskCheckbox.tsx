import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { TaskNode } from '@/domain/tree/types';

import { Checkbox } from '../Checkbox';
import { PressableScale } from '../PressableScale';
import { useToggleDone } from './useToggleDone';

interface TaskCheckboxProps {
  node: TaskNode;
  /** Gives the control its touch target. */
  style: StyleProp<ViewStyle>;
}

export function TaskCheckbox({ node, style }: TaskCheckboxProps): ReactElement {
  const toggleDone = useToggleDone();
  const { title, done } = node.task;

  return (
    <PressableScale
      role="checkbox"
      aria-label={title}
      aria-checked={done}
      isRepeatable
      onPress={() => toggleDone(node.id)}
      style={style}
    >
      <Checkbox isChecked={done} progress={node.progress} />
    </PressableScale>
  );
}
