import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { OperationProgress } from '@/components/OperationProgress';
import { useAccountStore } from '@/hooks/useAccountStore';
import { spacing } from '@/theme';

import { useSignIn } from './useSignIn';

const PROVIDER_BUTTONS = [
  { provider: 'apple', icon: 'logo-apple', variant: 'primary' },
  { provider: 'google', icon: 'logo-google', variant: 'outline' },
] as const;

/** The provider buttons, with the progress and the failure of a sign-in. */
export function SignInButtons({ onSignedIn }: { onSignedIn?: () => void }): ReactElement {
  const { t } = useTranslation();
  const progress = useAccountStore((state) => state.signInProgress);
  const { failure, signIn } = useSignIn(onSignedIn);

  if (progress && progress.mergedFraction !== null)
    return <OperationProgress label={t('signIn.merging')} progress={progress.mergedFraction} />;

  return (
    <View style={styles.buttons}>
      {failure && (
        <Banner icon="alert-circle-outline" tone="danger" message={t(`signIn.failure.${failure}`)} />
      )}
      {PROVIDER_BUTTONS.map(({ provider, icon, variant }) => {
        const isLoading = progress?.provider === provider;
        return (
          <Button
            key={provider}
            label={isLoading ? t('signIn.inProgress') : t(`signIn.${provider}`)}
            icon={icon}
            variant={variant}
            isLoading={isLoading}
            isDisabled={progress !== null && !isLoading}
            onPress={() => signIn(provider)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
