import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

/** The app icon. Its colors are the same in every theme. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill="#0A7569" />
      <Rect x={17} y={19} width={62} height={13} rx={6.5} fill="#FFFFFF" />
      <Rect x={32} y={38} width={47} height={13} rx={6.5} fill="#A5EEE2" />
      <Path
        d="M52 68l7.5 7.5L75 61"
        fill="none"
        stroke="#FFDB99"
        strokeWidth={8.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
