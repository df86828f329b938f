import type { IconName } from '@/components/Icon';
import type { PaywallStatus } from '@/domain/paywall';

type StatusAction = 'continue' | 'showPlans' | 'restore' | 'resendReceipts' | 'close';

interface StatusAppearance {
  /** Null shows a spinner. */
  icon: IconName | null;
  primaryAction: StatusAction | null;
  /** A failure has a warning color, and lists no benefits. */
  isFailure?: true;
}

const SUCCESS: StatusAppearance = { icon: 'checkmark', primaryAction: 'continue' };
const IN_PROGRESS: StatusAppearance = { icon: null, primaryAction: null };

export const STATUS_APPEARANCES: Record<PaywallStatus, StatusAppearance> = {
  purchased: SUCCESS,
  restored: SUCCESS,
  alreadyPremium: SUCCESS,
  verifying: IN_PROGRESS,
  restoring: IN_PROGRESS,
  awaitingApproval: { icon: 'hourglass-outline', primaryAction: 'close' },
  verificationDelayed: { icon: 'receipt-outline', primaryAction: 'resendReceipts' },
  nothingToRestore: { icon: 'search-outline', primaryAction: 'showPlans' },
  expired: { icon: 'calendar-clear-outline', primaryAction: 'showPlans' },
  refunded: { icon: 'arrow-undo-outline', primaryAction: 'showPlans' },
  otherAccount: { icon: 'person-circle-outline', primaryAction: 'close', isFailure: true },
  invalidReceipt: { icon: 'alert-circle-outline', primaryAction: 'restore', isFailure: true },
  offline: { icon: 'cloud-offline-outline', primaryAction: 'restore', isFailure: true },
  storeError: { icon: 'storefront-outline', primaryAction: 'restore', isFailure: true },
  serverError: { icon: 'alert-circle-outline', primaryAction: 'restore', isFailure: true },
};
