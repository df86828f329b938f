import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { PaywallStatus } from '@/domain/paywall';
import { shortenTitle } from '@/i18n/shortenTitle';

import { STATUS_APPEARANCES } from './statusAppearance';
import type { PaywallReason } from './types';
import type { PaywallFlow } from './usePaywallFlow';
import { useSubscription } from './useSubscription';

export interface StatusProps {
  status: PaywallStatus;
  reason: PaywallReason;
  flow: PaywallFlow;
  onClose: () => void;
}

function getContinueLabel(t: TFunction, reason: PaywallReason): string {
  if (reason.kind === 'share') return t('paywall.continue.share', { title: shortenTitle(reason.listTitle) });
  if (reason.kind === 'join' || reason.kind === 'voice') return t(`paywall.continue.${reason.kind}`);
  return t('common.done');
}

export function StatusButtons({ status, reason, flow, onClose }: StatusProps): ReactElement | null {
  const { t } = useTranslation();
  const subscription = useSubscription();
  const doneButton = <Button label={t('common.done')} variant="text" onPress={onClose} />;

  switch (STATUS_APPEARANCES[status].primaryAction) {
    case 'continue':
      return (
        <>
          <Button label={getContinueLabel(t, reason)} onPress={onClose} />
          {subscription && (
            <Button label={t('premium.manage')} variant="text" onPress={subscription.openManagementPage} />
          )}
        </>
      );
    case 'showPlans':
      return (
        <>
          <Button label={t('paywall.seePlans')} onPress={flow.showPlans} />
          {doneButton}
        </>
      );
    case 'restore':
      return (
        <>
          <Button label={t('common.retry')} onPress={flow.restorePurchases} />
          {doneButton}
        </>
      );
    case 'resendReceipts':
      return (
        <>
          <Button label={t('paywall.checkAgain')} isLoading={flow.isRunning} onPress={flow.resendReceipts} />
          {doneButton}
        </>
      );
    case 'close':
      return <Button label={t('common.done')} onPress={onClose} />;
    case null:
      return null;
  }
}
