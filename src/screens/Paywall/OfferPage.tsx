import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useSyncStore } from '@/hooks/useSyncStore';
import { sizes, spacing } from '@/theme';

import { BenefitList } from './BenefitList';
import { LegalNotice } from './LegalNotice';
import { OfferHeadline } from './OfferHeadline';
import { PaywallPage } from './PaywallPage';
import { PlanPicker } from './PlanPicker';
import type { PaywallReason } from './types';
import type { PaywallFlow } from './usePaywallFlow';
import { usePlans } from './usePlans';

interface OfferPageProps {
  reason: PaywallReason;
  flow: PaywallFlow;
  onClose: () => void;
}

export function OfferPage({ reason, flow, onClose }: OfferPageProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useSyncStore((state) => state.isOffline);
  const isSignedIn = useAccountStore((state) => state.user !== null);
  const { plans, reloadPlans } = usePlans(isOffline);
  const [selectedId, setSelectedId] = useState<string>();
  const plan = plans?.find(({ id }) => id === selectedId) ?? plans?.[0];
  const hasNoPlans = plans?.length === 0;
  const header = <OfferHeadline reason={reason} onClose={onClose} />;
  const subscribeLabel = plan
    ? t(`paywall.subscribeFor.${plan.period}`, { price: plan.displayPrice })
    : t('paywall.subscribe');

  function renderNotice(): ReactElement | null {
    if (isOffline) {
      return <Banner icon="cloud-offline-outline" message={t('paywall.offline')} style={styles.notice} />;
    }
    if (flow.purchaseError) {
      const message = t(`paywall.error.${flow.purchaseError}`);
      return <Banner icon="alert-circle-outline" tone="danger" message={message} style={styles.notice} />;
    }
    if (isSignedIn) return null;
    return (
      <Text variant="detail" isSecondary isCentered style={styles.notice}>
        {t('paywall.signInNeeded')}
      </Text>
    );
  }

  if (hasNoPlans && !isOffline) {
    return (
      <PaywallPage
        header={header}
        footer={<Button label={t('premium.restore')} onPress={flow.restorePurchases} />}
      >
        <BenefitList />
        <Banner
          icon="storefront-outline"
          message={t('paywall.storeUnavailable')}
          action={{ label: t('common.retry'), onPress: reloadPlans }}
        />
      </PaywallPage>
    );
  }

  return (
    <PaywallPage
      header={header}
      footer={
        <>
          {renderNotice()}
          <Button
            label={flow.isPurchasing ? t('paywall.purchasing') : subscribeLabel}
            isDisabled={!plan || isOffline}
            isLoading={flow.isPurchasing}
            onPress={() => plan && flow.purchasePlan(plan.id)}
          />
          <Button
            label={t('premium.restore')}
            variant="text"
            isDisabled={flow.isPurchasing}
            onPress={flow.restorePurchases}
            style={styles.restoreButton}
          />
          <LegalNotice />
        </>
      }
    >
      <BenefitList />
      {!hasNoPlans && (
        <PlanPicker plans={plans} selectedPlan={plan} isLocked={flow.isPurchasing} onSelect={setSelectedId} />
      )}
    </PaywallPage>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
  restoreButton: { minHeight: sizes.touchTarget },
});
