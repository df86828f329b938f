/** Why the Paywall opened. `restore` starts a restore at once. */
export type PaywallReason =
  | { kind: 'share'; listTitle: string }
  | {
      kind: 'join';
      /** Called when the user leaves the Paywall for the screen of their shared list. */
      onNavigate: () => void;
    }
  | { kind: 'voice' | 'ad' | 'general' | 'restore' };
