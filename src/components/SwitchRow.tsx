import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { joinPhrases } from '@/i18n/joinPhrases';
import { createStyles, opacities, radii, sizes, spacing, spring, useTheme } from '@/theme';

import { PressableRow } from './PressableRow';
import { RowContent, type RowContentProps } from './RowContent';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowContentProps, 'icon' | 'label' | 'detail'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A row that is one switch: a press anywhere on it toggles. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const travel = useTheme().isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? travel : 0, spring) }],
  }));

  return (
    <PressableRow
      role="switch"
      aria-label={joinPhrases([content.label, content.detail])}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content}>
        <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
        </View>
      </RowContent>
    </PressableRow>
  );
}

const useStyles = createStyles(({ colors, accent }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs - sizes.borderStrong,
    borderRadius: radii.round,
    borderWidth: sizes.borderStrong,
    borderColor: colors.controlBorder,
    backgroundColor: colors.controlBackground,
  },
  trackOn: { borderColor: accent.main, backgroundColor: accent.main },
  disabled: { opacity: opacities.disabled },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  thumbOn: { backgroundColor: colors.card },
}));
