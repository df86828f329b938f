import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { FontScaleLimitContext } from './Text';

const MAX_BAR_FONT_SCALE = 1.1;

/** A bar that does not scroll. Its text barely grows with the system's text size, to leave space for the content. */
export function FixedBar(props: ViewProps): ReactElement {
  return (
    <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
      <View {...props} />
    </FontScaleLimitContext>
  );
}
