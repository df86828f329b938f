import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type Text as NativeText, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { SheetModal } from '@/components/sheet/SheetModal';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useRuntime';
import { createStyles, sizes, spacing, useTheme } from '@/theme';

import { OfferPage } from './OfferPage';
import { StatusPage } from './StatusPage';
import type { PaywallReason } from './types';
import { usePaywallFlow } from './usePaywallFlow';

const LOGO_SIZE = 30;

interface PaywallSheetProps {
  reason: PaywallReason;
  onClose: () => void;
}

export function PaywallSheet({ reason, onClose }: PaywallSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useTheme().accent.onTint;
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();
  const titleRef = useRef<NativeText>(null);
  const isOpenedToRestore = reason.kind === 'restore';
  const flow = usePaywallFlow(isOpenedToRestore ? onClose : undefined);

  const startRestore = useEffectEvent(flow.restorePurchases);
  useEffect(() => {
    if (isOpenedToRestore) void startRestore();
  }, [isOpenedToRestore]);

  return (
    <SheetModal
      title={t('premium.name')}
      onDismiss={onClose}
      onShown={() => titleRef.current && screenReader.moveFocus(titleRef.current)}
    >
      <View style={styles.sheet}>
        <View style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
          <Logo size={LOGO_SIZE} />
          <Text ref={titleRef} variant="bodyStrong" color={color} style={styles.title}>
            {t('premium.name')}
          </Text>
          <IconButton icon="close" label={t('common.close')} color={color} onPress={onClose} />
        </View>
        {flow.status ? (
          <StatusPage status={flow.status} reason={reason} flow={flow} onClose={onClose} />
        ) : (
          <OfferPage reason={reason} flow={flow} onClose={onClose} />
        )}
      </View>
    </SheetModal>
  );
}

const useStyles = createStyles(({ colors, accent }) => ({
  sheet: { flex: 1, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingStart: spacing.xl,
    paddingEnd: spacing.sm,
    backgroundColor: accent.tint,
  },
  title: { flex: 1 },
}));
