import type { AppStateService } from '@/services/appState';

import { createEmitter } from './createEmitter';
import type { FakeFactory } from './types';

interface FakeAppState extends AppStateService {
  setForeground(isForeground: boolean): void;
}

export const createFakeAppState: FakeFactory<FakeAppState> = () => {
  const { subscribe, emit } = createEmitter<boolean>();
  return { subscribe, setForeground: emit };
};
