import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/Chip';
import { FixedBar } from '@/components/FixedBar';
import { Logo } from '@/components/Logo';
import { PressableRow } from '@/components/PressableRow';
import { Text } from '@/components/Text';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useServices } from '@/hooks/useRuntime';
import { joinPhrases } from '@/i18n/joinPhrases';
import type { Ad } from '@/services/adSlot';
import { createStyles, sizes, spacing } from '@/theme';

import { usePaywall } from '../Paywall/usePaywall';

function AdContent(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { adSlot, links } = useServices();
  const openPaywall = usePaywall();
  const [ad, setAd] = useState<Ad | null>(null);
  const title = ad?.title ?? t('premium.name');
  const body = ad?.body ?? t('premium.pitch');

  useEffect(() => void adSlot.loadAd().then(setAd), [adSlot]);

  return (
    // Home pads this view's container by the inset; the negative margin draws the background under it.
    <FixedBar style={[styles.banner, { paddingBottom: bottom, marginBottom: -bottom }]}>
      <PressableRow
        aria-label={joinPhrases([t('premium.adLabel'), title, body])}
        onPress={() => (ad ? links.openUrl(ad.url) : openPaywall({ kind: 'ad' }))}
        style={styles.row}
      >
        {!ad && <Logo size={sizes.swatch} />}
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="detail" isSecondary numberOfLines={2}>
            {body}
          </Text>
        </View>
        <Chip label={t('premium.adLabel')} />
      </PressableRow>
    </FixedBar>
  );
}

export function AdBanner(): ReactElement | null {
  return useIsPremium() ? null : <AdContent />;
}

const useStyles = createStyles(({ colors }) => ({
  banner: { borderTopWidth: sizes.border, borderTopColor: colors.separator, backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
}));
