import type { ReactElement } from 'react';

import { joinPhrases } from '@/i18n/joinPhrases';
import { useTheme } from '@/theme';

import { Icon } from './Icon';
import { PressableRow } from './PressableRow';
import { RowContent, type RowContentProps } from './RowContent';

interface ActionRowProps extends Omit<RowContentProps, 'color'> {
  onPress: () => void;
  /** Marks a row that opens a screen or a picker. */
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ActionRow({
  onPress,
  hasChevron,
  isDestructive,
  children,
  ...content
}: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableRow aria-label={joinPhrases([content.label, content.value, content.detail])} onPress={onPress}>
      <RowContent {...content} color={isDestructive ? colors.danger : undefined}>
        {children}
        {hasChevron && <Icon name="chevron-forward" size="sm" color={colors.textSecondary} />}
      </RowContent>
    </PressableRow>
  );
}
