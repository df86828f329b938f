import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ColorPicker } from '@/components/ColorPicker';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PriorityFlag } from '@/components/task/PriorityFlag';
import { PALETTE_KEYS, PRIORITIES } from '@/domain/types';
import { spacing } from '@/theme';

import type { TaskForm } from './useTaskForm';

export function PrioritySection({ form: { values, setValues } }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeading title={t('editor.priorityAndColor')} />
      <Card style={styles.card}>
        <SegmentedControl
          label={t('editor.priority.label')}
          segments={PRIORITIES.map((priority) => ({
            value: priority,
            label: t(`editor.priority.${priority}`),
            renderIcon: (color) => priority !== 'none' && <PriorityFlag priority={priority} color={color} />,
          }))}
          value={values.priority}
          onChange={(priority) => setValues({ priority })}
        />
        <ColorPicker
          label={t('color.label')}
          options={[null, ...PALETTE_KEYS]}
          value={values.color}
          onChange={(color) => setValues({ color })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
});
