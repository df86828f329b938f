import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useRuntime';
import { sizes, spacing } from '@/theme';

export function LegalNotice(): ReactElement {
  const { t } = useTranslation();
  const { config, links } = useServices();
  const documents = [
    { label: t('paywall.terms'), url: config.termsUrl },
    { label: t('paywall.privacy'), url: config.privacyUrl },
  ];

  return (
    <>
      <Text variant="caption" isSecondary isCentered>
        {t('paywall.renewalTerms')}
      </Text>
      <View style={styles.links}>
        {documents.map(({ label, url }) => (
          <PressableScale
            key={label}
            role="link"
            aria-label={label}
            onPress={() => links.openUrl(url)}
            style={styles.link}
          >
            <Text variant="caption" isSecondary style={styles.label}>
              {label}
            </Text>
          </PressableScale>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, and reach into the space around them.
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -spacing.sm },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
