import { useRef, useState } from 'react';

interface ExclusiveAction<Name> {
  runningAction: Name | null;
  /** Does nothing while another action is running, so a double tap acts once. */
  runAction(name: Name, action: () => Promise<void>): Promise<void>;
}

export function useExclusiveAction<Name extends string>(): ExclusiveAction<Name> {
  const [runningAction, setRunningAction] = useState<Name | null>(null);
  // A second tap can arrive before the state has rendered.
  const isRunning = useRef(false);

  async function runAction(name: Name, action: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningAction(name);
    try {
      await action();
    } finally {
      isRunning.current = false;
      setRunningAction(null);
    }
  }

  return { runningAction, runAction };
}
