import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSavingPercent, type Plan, PLAN_PERIODS } from '@/domain/plans';
import { spacing } from '@/theme';

import { PlanOption, PlanOptionSkeleton } from './PlanOption';

interface PlanPickerProps {
  /** Null while loading. */
  plans: Plan[] | null;
  selectedPlan: Plan | undefined;
  isLocked: boolean;
  onSelect: (planId: string) => void;
}

export function PlanPicker({ plans, selectedPlan, isLocked, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();

  if (!plans) {
    return (
      <View accessible role="progressbar" aria-label={t('paywall.loadingPlans')} style={styles.options}>
        {PLAN_PERIODS.map((period) => (
          <PlanOptionSkeleton key={period} />
        ))}
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.options}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan === selectedPlan}
          isDisabled={isLocked && plan !== selectedPlan}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
