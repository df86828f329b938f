export type BillingPhase = 'idle' | 'purchasing' | 'verifying' | 'restoring';

const PURCHASE_ERRORS = ['declined', 'purchaseFailed', 'purchaseNotStarted'] as const;

/** A purchase that charged nothing. The plans stay on screen. */
export type PurchaseError = (typeof PURCHASE_ERRORS)[number];

type SuccessOutcome = 'purchased' | 'restored' | 'alreadyPremium';
type PendingOutcome = 'awaitingApproval' | 'verificationDelayed';
type FailureOutcome =
  | 'nothingToRestore'
  | 'expired'
  | 'refunded'
  | 'otherAccount'
  | 'invalidReceipt'
  | 'offline'
  | 'storeError'
  | 'serverError';

export type BillingOutcome = SuccessOutcome | PendingOutcome | FailureOutcome | PurchaseError | 'cancelled';

/** A state that replaces the plans on the Paywall. */
export type PaywallStatus = SuccessOutcome | PendingOutcome | FailureOutcome | 'verifying' | 'restoring';

interface PaywallInputs {
  phase: BillingPhase;
  /** The result of the last purchase or restore since the Paywall opened. */
  outcome: BillingOutcome | null;
  isPremium: boolean;
  hasUnverifiedReceipt: boolean;
}

export function isPurchaseError(outcome: BillingOutcome | null): outcome is PurchaseError {
  return PURCHASE_ERRORS.some((error) => error === outcome);
}

function getPremiumStatus(outcome: BillingOutcome | null): PaywallStatus {
  switch (outcome) {
    case 'purchased':
    case 'awaitingApproval':
    case 'verificationDelayed':
      return 'purchased';
    case 'restored':
    case 'offline':
    case 'serverError':
      return outcome;
    default:
      return 'alreadyPremium';
  }
}

/** Returns null if the Paywall shows the plans, which requires `isPremium` and `hasUnverifiedReceipt` to be false. */
export function getPaywallStatus({
  phase,
  outcome,
  isPremium,
  hasUnverifiedReceipt,
}: PaywallInputs): PaywallStatus | null {
  if (phase === 'verifying' || phase === 'restoring') return phase;
  if (isPremium) return getPremiumStatus(outcome);
  if (hasUnverifiedReceipt) return 'verificationDelayed';
  // A retry has delivered the receipt since, and the server did not grant Premium for it.
  if (outcome === 'verificationDelayed') return 'invalidReceipt';
  return outcome === 'cancelled' || isPurchaseError(outcome) ? null : outcome;
}
