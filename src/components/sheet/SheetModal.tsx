import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';

import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { durations, opacities } from '@/theme';

import { SheetPresentationContext } from './SheetContext';

export interface SheetModalProps {
  /** The name of the sheet for screen readers. */
  title: string;
  /** Called for a backdrop press, a swipe down, Android's back button and the screen reader's escape. */
  onDismiss: () => void;
  onShown?: () => void;
  children: ReactNode;
}

/** The backdrop and the transition of a sheet. `Sheet` adds the usual panel. */
export function SheetModal({ title, onDismiss, onShown, children }: SheetModalProps): ReactElement {
  const { isVisible, isTopmost, onHidden } = useRequiredContext(
    SheetPresentationContext,
    'SheetPresentationContext',
  );
  const isMotionReduced = useReduceMotion();

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      accessibilityViewIsModal={isTopmost}
      collapsable={false}
      onAccessibilityEscape={() => onDismiss()}
      style={StyleSheet.absoluteFill}
    >
      <Modal
        isVisible={isVisible}
        coverScreen={false}
        animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
        animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
        animationInTiming={durations.medium}
        animationOutTiming={durations.medium}
        backdropTransitionInTiming={durations.medium}
        backdropTransitionOutTiming={durations.medium}
        backdropOpacity={opacities.backdrop}
        customBackdrop={
          <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} style={styles.backdrop} />
        }
        useNativeDriver
        onBackButtonPress={() => onDismiss()}
        onModalShow={onShown}
        onModalHide={onHidden}
        style={styles.modal}
      >
        {children}
      </Modal>
      {/* Absorbs touches during the closing transition, so a double tap cannot submit twice. */}
      {!isVisible && <View collapsable={false} style={[StyleSheet.absoluteFill, styles.touchBlocker]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: 'black' },
  touchBlocker: { zIndex: 3 },
});
