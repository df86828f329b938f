import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsPremium } from '@/hooks/useIsPremium';
import { joinPhrases } from '@/i18n/joinPhrases';
import { createStyles, radii, spacing, useTheme } from '@/theme';

import { BenefitList } from './BenefitList';
import { getHeadlineVariant } from './getHeadlineVariant';
import { PaywallPage } from './PaywallPage';
import { STATUS_APPEARANCES } from './statusAppearance';
import { StatusBadge } from './StatusBadge';
import { StatusButtons, type StatusProps } from './StatusButtons';
import { useSubscription } from './useSubscription';

/** The progress or the outcome of a purchase or a restore. */
export function StatusPage(props: StatusProps): ReactElement {
  const { status } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = useTheme();
  const subscription = useSubscription();
  const isPremium = useIsPremium();

  const { icon, isFailure } = STATUS_APPEARANCES[status];
  const isSuccess = status === 'purchased' || status === 'restored' || status === 'alreadyPremium';
  const title = t(`paywall.status.${status}.title`);
  const message = isSuccess
    ? subscription?.summary
    : t(`paywall.status.${status}.message`, { date: subscription?.expiryDate });
  useAnnouncement(joinPhrases([title, message]));

  return (
    <PaywallPage
      header={
        <View style={styles.header}>
          <StatusBadge key={status} icon={icon} />
          <Text
            role="heading"
            variant={getHeadlineVariant(title)}
            color={accent.onTint}
            isCentered
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="label" color={accent.onTint} isCentered>
            {message}
          </Text>
        </View>
      }
      footer={<StatusButtons {...props} />}
    >
      {!isSuccess && (
        <View style={styles.advice}>
          <Icon name="information-circle-outline" color={accent.main} />
          <Text style={styles.adviceText}>{t(`paywall.status.${status}.advice`)}</Text>
        </View>
      )}
      {!isFailure && <BenefitList />}
      {isSuccess && subscription?.paymentWarning ? (
        <Banner icon="card-outline" message={subscription.paymentWarning} />
      ) : null}
      {isFailure && isPremium && (
        <Banner icon="checkmark-circle-outline" tone="accent" message={t('paywall.stillPremium')} />
      )}
    </PaywallPage>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: spacing.sm, paddingTop: spacing.xxxl, paddingBottom: spacing.xxl },
  title: { paddingTop: spacing.md },
  advice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  adviceText: { flex: 1 },
}));
