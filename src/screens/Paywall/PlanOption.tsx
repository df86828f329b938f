import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { getPricePerMonth, type Plan } from '@/domain/plans';
import { useFormatter } from '@/hooks/useFormatter';
import { joinPhrases } from '@/i18n/joinPhrases';
import { createStyles, radii, sizes, spacing } from '@/theme';

const OPTION_HEIGHT = 68;

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { formatPercent } = useFormatter();

  const name = t(`paywall.period.${plan.period}`);
  const saving = savingPercent > 0 ? t('paywall.saving', { percent: formatPercent(savingPercent) }) : null;
  const price = getPricePerMonth(plan).toLocaleString(i18n.language, {
    style: 'currency',
    currency: plan.currencyCode,
  });
  const detail =
    plan.period === 'monthly' ? t('paywall.billedMonthly') : t('paywall.pricePerMonth', { price });

  return (
    <PressableScale
      role="radio"
      aria-label={joinPhrases([name, plan.displayPrice, detail, saving])}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={styles.name}>
            <Text variant="bodyStrong">{name}</Text>
            {saving !== null && <Chip label={saving} tone="accent" />}
          </View>
          <Text variant="detail" isSecondary>
            {detail}
          </Text>
        </View>
        <Text variant="heading">{plan.displayPrice}</Text>
      </View>
    </PressableScale>
  );
}

/** Has the size of a `PlanOption`, so that nothing moves when the plans arrive. */
export function PlanOptionSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.option}>
      <View style={[styles.radio, styles.skeletonRadio]} />
      <View style={styles.content}>
        <View style={[styles.skeletonText, styles.skeletonName]} />
        <View style={styles.skeletonText} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, accent }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: OPTION_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.borderStrong,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: accent.main },
  radio: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    borderRadius: radii.round,
    borderWidth: sizes.borderStrong,
    borderColor: colors.controlBorder,
  },
  selectedRadio: { borderWidth: spacing.sm, borderColor: accent.main },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  texts: { flexShrink: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  skeletonRadio: { borderWidth: 0, backgroundColor: colors.controlBackground },
  skeletonText: {
    width: '20%',
    height: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.controlBackground,
  },
  skeletonName: { width: '45%' },
}));
