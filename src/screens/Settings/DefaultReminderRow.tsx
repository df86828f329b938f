import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ActionRow';
import { useReminderOffsetPicker } from '@/components/device/useReminderOffsetPicker';
import { useSettingsStore } from '@/hooks/useSettingsStore';
import { formatReminderOffset } from '@/i18n/reminderText';

export function DefaultReminderRow(): ReactElement {
  const { t } = useTranslation();
  const pickOffset = useReminderOffsetPicker();
  const offsetMin = useSettingsStore((state) => state.settings.defaultReminderMin);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  async function handlePress(): Promise<void> {
    const defaultReminderMin = await pickOffset({ title: t('reminder.default'), selectedValue: offsetMin });
    if (defaultReminderMin !== undefined) updateSettings({ defaultReminderMin });
  }

  return (
    <ActionRow
      icon="notifications-outline"
      label={t('reminder.default')}
      value={formatReminderOffset(offsetMin)}
      hasChevron
      onPress={handlePress}
    />
  );
}
