import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { useOpenSheet } from '@/components/sheet/SheetContext';
import { Text } from '@/components/Text';
import { shortenTitle } from '@/i18n/shortenTitle';

/** Returns the function that tells the user that they are no longer in a list. It resolves on close. */
export function useRemovedListSheet(): (listTitle: string) => Promise<void> {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  return (listTitle) =>
    openSheet((close) => (
      <Sheet title={t('sharing.lostTitle', { title: shortenTitle(listTitle) })} onDismiss={close}>
        <Text isSecondary>{t('sharing.lostMessage')}</Text>
        <Button label={t('sharing.lostConfirm')} onPress={close} />
      </Sheet>
    ));
}
