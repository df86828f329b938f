import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { Chip } from '@/components/Chip';
import { PriorityFlag } from '@/components/task/PriorityFlag';
import { Text } from '@/components/Text';
import type { OutlineItem } from '@/domain/outline/types';
import { useFormatter } from '@/hooks/useFormatter';
import { isolateText } from '@/i18n/isolateText';
import { joinPhrases } from '@/i18n/joinPhrases';
import { formatDeadline } from '@/i18n/taskText';
import { createStyles, sizes, spacing, useTheme } from '@/theme';

// Deeper rows state their depth in a chip, so that their titles keep enough width.
const MAX_INDENTED_DEPTH = 5;

interface PreviewRowProps {
  item: OutlineItem;
  isLast: boolean;
}

export function PreviewListRow({ item, isLast }: PreviewRowProps): ReactElement {
  const styles = useStyles();
  const { accent, palette } = useTheme();
  const { tint, onTint } = item.color ? palette[item.color] : accent;
  return (
    <Card isLast={isLast} style={[styles.strip, isLast && styles.lastCard, { backgroundColor: tint }]}>
      <Text role="heading" variant="heading" color={onTint} numberOfLines={3}>
        {isolateText(item.title)}
      </Text>
    </Card>
  );
}

/** `depth` is 1 for a top-level task. */
export function PreviewTaskRow({
  item,
  depth,
  isFirst,
  isLast,
}: PreviewRowProps & { depth: number; isFirst: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { title, done, notes, deadline, allDay = false, priority = 'none' } = item;
  const deadlineText = deadline ? formatDeadline({ deadline, allDay }, new Date(), formatter) : null;
  const depthText = t('task.depth', { depth });
  const label = joinPhrases([
    title,
    t(done ? 'task.completed' : 'task.open'),
    depthText,
    deadlineText && t('task.due', { deadline: deadlineText }),
    priority !== 'none' && t(`task.priority.${priority}`),
    notes && t('task.hasNotes'),
  ]);

  return (
    <Card isFirst={isFirst} isLast={isLast} style={isLast && styles.lastCard}>
      <View accessible role="group" aria-label={label} style={styles.row}>
        {Array.from({ length: Math.min(depth, MAX_INDENTED_DEPTH) - 1 }, (_, index) => (
          <View key={index} style={styles.indentGuide} />
        ))}
        <View style={styles.task}>
          <Checkbox isChecked={done} />
          <View style={styles.texts}>
            <Text isSecondary={done} numberOfLines={3} style={done && styles.doneTitle}>
              {isolateText(title)}
            </Text>
            {notes ? (
              <Text variant="detail" isSecondary numberOfLines={2}>
                {isolateText(notes)}
              </Text>
            ) : null}
            <View style={styles.details}>
              {depth > MAX_INDENTED_DEPTH && <Chip label={depthText} />}
              {deadlineText !== null && <Chip icon="calendar-clear-outline" label={deadlineText} />}
              {priority !== 'none' && <PriorityFlag priority={priority} />}
            </View>
          </View>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  lastCard: { marginBottom: spacing.md },
  row: { flexDirection: 'row', paddingHorizontal: spacing.lg },
  indentGuide: {
    width: sizes.borderStrong,
    marginStart: (sizes.checkbox - sizes.borderStrong) / 2,
    marginEnd: spacing.sm,
    backgroundColor: colors.separator,
  },
  task: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm + spacing.xxs },
  texts: { flex: 1, gap: spacing.xs, paddingTop: spacing.xxs },
  doneTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
