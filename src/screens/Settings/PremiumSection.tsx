import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/SectionHeading';
import { Separator } from '@/components/Separator';
import { useIsPremium } from '@/hooks/useIsPremium';
import { spacing } from '@/theme';

import { useRequireAccount } from '../Account/useRequireAccount';
import { usePaywall } from '../Paywall/usePaywall';
import { useHasUnverifiedReceipt, useSubscription } from '../Paywall/useSubscription';

export function PremiumSection(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const subscription = useSubscription();
  const hasUnverifiedReceipt = useHasUnverifiedReceipt();
  const requireAccount = useRequireAccount();
  const openPaywall = usePaywall();

  function getPlanTexts(): { label: string; detail?: string } {
    if (isPremium) return { label: t('premium.name'), detail: subscription?.summary };
    if (hasUnverifiedReceipt)
      return { label: t('premium.name'), detail: t('paywall.status.verifying.title') };
    return { label: t('premium.get'), detail: t('premium.pitch') };
  }

  async function restorePurchases(): Promise<void> {
    if (await requireAccount(t('premium.signInToRestore'))) await openPaywall({ kind: 'restore' });
  }

  return (
    <>
      <SectionHeading title={t('premium.heading')} />
      <Card>
        <ActionRow
          icon={isPremium ? 'sparkles' : 'sparkles-outline'}
          {...getPlanTexts()}
          hasChevron
          onPress={() => openPaywall({ kind: 'general' })}
        />
        {isPremium && subscription && (
          <>
            {subscription.paymentWarning !== null && (
              <Banner
                icon="alert-circle-outline"
                message={subscription.paymentWarning}
                style={styles.warning}
              />
            )}
            <Separator />
            <ActionRow
              icon="card-outline"
              label={t('premium.manage')}
              hasChevron
              onPress={subscription.openManagementPage}
            />
          </>
        )}
        <Separator />
        <ActionRow icon="refresh-outline" label={t('premium.restore')} onPress={restorePurchases} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
