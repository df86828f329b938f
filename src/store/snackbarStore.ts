import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScreenReader } from '@/services/screenReader';

const SNACKBAR_DURATION_MS = 5_000;
const SCREEN_READER_DURATION_MS = 20_000;

export interface SnackbarEntry {
  id: number;
  message: string;
  undo?: () => void;
  durationMs: number;
  expiresAt: number;
}

interface SnackbarState {
  /** Oldest first. The snackbar shows the last entry, and each entry expires on its own timer. */
  entries: SnackbarEntry[];
  /** The height of the focused screen's bottom controls, which the snackbar stays above. */
  bottomOffset: number;
  showMessage(message: string, undo?: () => void): void;
  undoEntry(id: number): void;
  dismissAll(): void;
  setBottomOffset(bottomOffset: number): void;
}

export type SnackbarStore = StoreApi<SnackbarState>;

export function createSnackbarStore(screenReader: Pick<ScreenReader, 'isEnabled'>): SnackbarStore {
  const timeoutsById = new Map<number, ReturnType<typeof setTimeout>>();
  let nextId = 0;

  return createStore<SnackbarState>((set, get) => {
    function removeEntry(id: number): void {
      clearTimeout(timeoutsById.get(id));
      timeoutsById.delete(id);
      set({ entries: get().entries.filter((entry) => entry.id !== id) });
    }

    return {
      entries: [],
      bottomOffset: 0,

      showMessage(message, undo) {
        const id = nextId++;
        const durationMs = screenReader.isEnabled() ? SCREEN_READER_DURATION_MS : SNACKBAR_DURATION_MS;
        timeoutsById.set(
          id,
          setTimeout(() => removeEntry(id), durationMs),
        );
        set({
          entries: [...get().entries, { id, message, undo, durationMs, expiresAt: Date.now() + durationMs }],
        });
      },

      undoEntry(id) {
        const entry = get().entries.find((candidate) => candidate.id === id);
        removeEntry(id);
        entry?.undo?.();
      },

      dismissAll() {
        get().entries.forEach(({ id }) => removeEntry(id));
      },

      setBottomOffset: (bottomOffset) => set({ bottomOffset }),
    };
  });
}
