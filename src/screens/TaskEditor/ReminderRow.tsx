import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ActionRow } from '@/components/ActionRow';
import { Banner } from '@/components/Banner';
import { PermissionBanner } from '@/components/device/PermissionBanner';
import { useReminderOffsetPicker } from '@/components/device/useReminderOffsetPicker';
import { type Deadline, getReminderDate } from '@/domain/deadline';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { formatReminderOffset } from '@/i18n/reminderText';
import { spacing } from '@/theme';

interface ReminderRowProps {
  deadline: Deadline;
  offsetMin: number | null;
  onChange: (offsetMin: number | null) => void;
}

export function ReminderRow({ deadline, offsetMin, onChange }: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const pickOffset = useReminderOffsetPicker();
  const { permission } = useStore(useRuntime().notificationPermissionStore);
  const fireAt = getReminderDate({ ...deadline, reminderOffsetMin: offsetMin });

  async function handlePress(): Promise<void> {
    const pickedOffset = await pickOffset({ title: t('reminder.label'), selectedValue: offsetMin, deadline });
    if (pickedOffset !== undefined) onChange(pickedOffset);
  }

  return (
    <>
      <ActionRow
        icon="notifications-outline"
        label={t('reminder.label')}
        value={formatReminderOffset(offsetMin, deadline.allDay)}
        hasChevron
        onPress={handlePress}
      />
      {fireAt && fireAt <= now && (
        <Banner icon="time-outline" message={t('reminder.alreadyPassed')} style={styles.banner} />
      )}
      {fireAt && fireAt > now && permission === 'denied' && <PermissionBanner capability="notifications" />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
