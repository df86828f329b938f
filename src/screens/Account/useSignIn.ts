import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuthProvider } from '@/api/types';
import { useQuestion } from '@/components/sheet/useQuestion';
import { useRuntime } from '@/hooks/useRuntime';
import type { SignInFailure } from '@/store/accountStore';

interface SignInFlow {
  /** Why the last attempt failed. A cancelled attempt is no failure. */
  failure: SignInFailure | null;
  signIn(provider: AuthProvider): Promise<void>;
}

export function useSignIn(onSignedIn?: () => void): SignInFlow {
  const { t, i18n } = useTranslation();
  const { accountStore } = useRuntime();
  const askQuestion = useQuestion();
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  async function signIn(provider: AuthProvider): Promise<void> {
    setFailure(null);
    const outcome = await accountStore.getState().signIn(provider, {
      locale: i18n.language,
      chooseListAction: () =>
        askQuestion({
          title: t('signIn.otherAccount.title'),
          message: t('signIn.otherAccount.message'),
          answers: [
            { value: 'merge', label: t('signIn.otherAccount.merge') },
            { value: 'remove', label: t('signIn.otherAccount.remove'), variant: 'danger' },
          ],
        }),
    });
    if (outcome === 'signedIn') onSignedIn?.();
    else if (outcome !== 'cancelled') setFailure(outcome);
  }

  return { failure, signIn };
}
