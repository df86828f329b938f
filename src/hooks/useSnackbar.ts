import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useRuntime } from './useRuntime';

/** The space after a list's last row that lets the row scroll above a two-line snackbar. */
export const SNACKBAR_CLEARANCE = 80;

/** Returns the function that shows `message` in the snackbar, with an Undo button when `undo` is given. */
export function useShowMessage(): (message: string, undo?: () => void) => void {
  return useRuntime().snackbarStore.getState().showMessage;
}

interface SnackbarAnchor {
  anchorHeight: number;
  onAnchorLayout: (event: LayoutChangeEvent) => void;
}

/** Measures the controls at the bottom of a screen, and keeps the snackbar above them. */
export function useSnackbarAnchor(): SnackbarAnchor {
  const { setBottomOffset } = useRuntime().snackbarStore.getState();
  const [anchorHeight, setAnchorHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setBottomOffset(anchorHeight);
      return () => setBottomOffset(0);
    }, [setBottomOffset, anchorHeight]),
  );

  return { anchorHeight, onAnchorLayout: (event) => setAnchorHeight(event.nativeEvent.layout.height) };
}
