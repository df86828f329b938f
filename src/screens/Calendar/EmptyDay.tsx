import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { RowContent } from '@/components/RowContent';

export function EmptyDay({ isFirst }: { isFirst: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible isFirst={isFirst}>
      <RowContent
        icon="sunny-outline"
        label={t('calendarScreen.emptyDayTitle')}
        detail={t('calendarScreen.emptyDayMessage')}
      />
    </Card>
  );
}
