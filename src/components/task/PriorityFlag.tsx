import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Priority } from '@/domain/types';
import { iconSizes, useTheme } from '@/theme';

const POLE_PATH = 'M3 1.8v12.6';
const PENNANT_PATH = 'M3 2l10.5 4L3 10z';
const SWALLOWTAIL_PATH = 'M3 2h11l-2.6 4 2.6 4H3z';

interface PriorityFlagProps {
  priority: Exclude<Priority, 'none'>;
  color?: string;
}

/** Each priority has its own shape: an outlined pennant, a filled pennant and a filled swallowtail. */
export function PriorityFlag({ priority, color }: PriorityFlagProps): ReactElement {
  const { colors, palette } = useTheme();
  const flagColor =
    color ?? { low: palette.blue.main, medium: colors.warning, high: colors.danger }[priority];

  return (
    <Svg aria-hidden width={iconSizes.sm} height={iconSizes.sm} viewBox="0 0 16 16">
      <Path
        d={`${POLE_PATH}${priority === 'high' ? SWALLOWTAIL_PATH : PENNANT_PATH}`}
        fill={priority === 'low' ? 'none' : flagColor}
        stroke={flagColor}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
