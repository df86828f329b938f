import { useRef, useState } from 'react';

interface ExclusiveAction {
  isRunning: boolean;
  /** Does nothing while an earlier action is running, so a double tap acts once. */
  runAction(action: () => Promise<void>): Promise<void>;
}

export function useExclusiveAction(): ExclusiveAction {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isLocked = useRef(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
