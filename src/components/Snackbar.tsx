import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useRuntime } from '@/hooks/useRuntime';
import { durations, spacing } from '@/theme';

import { SnackbarContent } from './SnackbarContent';

// react-native-modal consumes Android's back button whenever it has a handler, and its default is a no-op
// function. Null lets the press reach the navigator; the library's types omit that value.
const NO_BACK_HANDLER = null as unknown as () => void;

/** Shows the newest snackbar entry above every screen. It blocks no touch outside itself. */
export function Snackbar(): ReactElement | null {
  const { snackbarStore } = useRuntime();
  const entries = useStore(snackbarStore, (state) => state.entries);
  const bottomOffset = useStore(snackbarStore, (state) => state.bottomOffset);
  const insets = useSafeAreaInsets();
  const marginBottom = Math.max(bottomOffset, useBottomPadding());

  // The last entry stays rendered while the snackbar fades out.
  const newestEntry = entries.at(-1);
  const [renderedEntry, setRenderedEntry] = useState(newestEntry);
  if (newestEntry && newestEntry !== renderedEntry) setRenderedEntry(newestEntry);
  if (!renderedEntry) return null;

  return (
    <Modal
      isVisible={newestEntry !== undefined}
      coverScreen={false}
      hasBackdrop={false}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durations.short}
      animationOutTiming={durations.short}
      useNativeDriver
      onBackButtonPress={NO_BACK_HANDLER}
      onModalHide={() => setRenderedEntry(undefined)}
      style={styles.modal}
    >
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ marginBottom }}>
        <SnackbarContent key={renderedEntry.id} entry={renderedEntry} hasOlderEntry={entries.length > 1} />
      </KeyboardStickyView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, paddingHorizontal: spacing.md, justifyContent: 'flex-end' },
});
