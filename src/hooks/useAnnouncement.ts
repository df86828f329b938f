import { useEffect } from 'react';

import { useServices } from './useRuntime';

/** Has the screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  const { screenReader } = useServices();
  useEffect(() => screenReader.announceMessage(message), [screenReader, message]);
}
