import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useScreenFocusTarget } from '@/hooks/useScreenFocusTarget';
import { useSettingsStore } from '@/hooks/useSettingsStore';
import { useSyncStore } from '@/hooks/useSyncStore';
import { SignInButtons } from '@/screens/Account/SignInButtons';
import { createStyles, sizes, spacing, useTheme } from '@/theme';

import { OnboardingHero } from './OnboardingHero';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const titleRef = useScreenFocusTarget();
  const updateDeviceSettings = useSettingsStore((state) => state.updateDeviceSettings);
  const isSignedIn = useAccountStore((state) => state.user !== null);
  const isSigningIn = useAccountStore((state) => state.signInProgress !== null);
  const hasFirstSyncEnded = useSyncStore((state) => state.lastSyncedAt !== null || state.hasFailed);

  // Home opens after the first sync, so that a returning user does not see "No lists yet".
  useEffect(() => {
    if (isSignedIn && hasFirstSyncEnded) updateDeviceSettings({ hasCompletedOnboarding: true });
  }, [isSignedIn, hasFirstSyncEnded, updateDeviceSettings]);

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <OnboardingHero />
        <View style={styles.introduction}>
          <Text ref={titleRef} role="heading" variant="title">
            {t('onboarding.title')}
          </Text>
          <Text isSecondary>{t('onboarding.message')}</Text>
        </View>
        <View style={styles.actions}>
          {isSignedIn ? (
            <View accessible aria-busy style={styles.loading}>
              <ActivityIndicator aria-hidden color={accent.main} />
              <Text variant="label" isSecondary isCentered>
                {t('onboarding.loadingLists')}
              </Text>
            </View>
          ) : (
            <SignInButtons />
          )}
          <Button
            label={isSignedIn ? t('onboarding.continue') : t('onboarding.useOffline')}
            variant="text"
            isDisabled={isSigningIn}
            onPress={() => updateDeviceSettings({ hasCompletedOnboarding: true })}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ accent, colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { backgroundColor: accent.tint },
  content: { flexGrow: 1 },
  introduction: { flexGrow: 2, gap: spacing.md, padding: spacing.xxl },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xxl },
  loading: { justifyContent: 'center', gap: spacing.md, minHeight: 2 * sizes.button + spacing.sm },
}));
