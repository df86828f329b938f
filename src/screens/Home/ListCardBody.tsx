import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { NodeProgressBar } from '@/components/NodeProgressBar';
import { Text } from '@/components/Text';
import type { TaskList } from '@/domain/types';
import { isolateText } from '@/i18n/isolateText';
import { createStyles, spacing, useTheme } from '@/theme';

interface ListCardBodyProps {
  list: TaskList;
  percent: string;
  countText: string;
  nextText: string | undefined;
}

export function ListCardBody({ list, percent, countText, nextText }: ListCardBodyProps): ReactElement {
  const styles = useStyles();
  const { accent } = useTheme();

  return (
    <>
      <View style={styles.strip}>
        <View style={styles.title}>
          <Text variant="heading" color={accent.onTint} numberOfLines={3} style={styles.shrinking}>
            {isolateText(list.title)}
          </Text>
          {list.shared && <Icon name="people" size="sm" color={accent.onTint} />}
        </View>
        <Text variant="heading" color={accent.onTint}>
          {percent}
        </Text>
      </View>
      <View style={styles.body}>
        <NodeProgressBar nodeId={list.id} />
        <View style={styles.summary}>
          <Text variant="detail" isSecondary>
            {countText}
          </Text>
          {nextText !== undefined && (
            <Text variant="detail" isSecondary numberOfLines={1} style={styles.shrinking}>
              {nextText}
            </Text>
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ accent }) => ({
  strip: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: accent.tint,
  },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  body: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  shrinking: { flexShrink: 1 },
}));
