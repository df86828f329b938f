import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRuntime } from '@/hooks/useRuntime';
import type { SnackbarEntry } from '@/store/snackbarStore';
import { createStyles, radii, shadows, sizes, spacing, useTheme } from '@/theme';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SnackbarContentProps {
  entry: SnackbarEntry;
  /** Shows the edge of another snackbar behind this one. */
  hasOlderEntry: boolean;
}

export function SnackbarContent({ entry, hasOlderEntry }: SnackbarContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, inverseAccent } = useTheme();
  const { snackbarStore, services } = useRuntime();
  useAnnouncement(entry.undo ? t('undo.available', { message: entry.message }) : entry.message);

  function handleUndo(): void {
    snackbarStore.getState().undoEntry(entry.id);
    services.screenReader.announceMessage(t('undo.undone'));
  }

  return (
    <View>
      {hasOlderEntry && <View style={styles.olderEntry} />}
      <View role="status" style={styles.snackbar}>
        <Text variant="label" color={colors.onInverse} style={styles.message}>
          {entry.message}
        </Text>
        {entry.undo && (
          <>
            <PressableScale
              aria-label={t('common.undo')}
              isRepeatable
              onPress={handleUndo}
              style={styles.undo}
            >
              <Text variant="bodyStrong" color={inverseAccent}>
                {t('common.undo')}
              </Text>
            </PressableScale>
            <Countdown entry={entry} />
          </>
        )}
      </View>
    </View>
  );
}

function Countdown({ entry }: { entry: SnackbarEntry }): ReactElement {
  const styles = useStyles();
  const remainingPercent = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${remainingPercent.get()}%` }));

  useEffect(() => {
    const remainingMs = Math.max(0, entry.expiresAt - Date.now());
    remainingPercent.set((100 * remainingMs) / entry.durationMs);
    // The countdown carries information, so it also runs with Reduce Motion.
    remainingPercent.set(
      withTiming(0, { duration: remainingMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [entry, remainingPercent]);

  return <Animated.View style={[styles.countdown, widthStyle]} />;
}

const useStyles = createStyles(({ colors, inverseAccent }) => ({
  olderEntry: {
    height: spacing.sm,
    marginHorizontal: spacing.lg,
    borderTopStartRadius: radii.control,
    borderTopEndRadius: radii.control,
    backgroundColor: colors.controlBorder,
  },
  snackbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  message: { flexGrow: 1, flexBasis: '60%', padding: spacing.lg, fontWeight: '400' },
  undo: { minHeight: sizes.row, justifyContent: 'center', paddingHorizontal: spacing.lg },
  countdown: { position: 'absolute', start: 0, bottom: 0, height: 3, backgroundColor: inverseAccent },
}));
