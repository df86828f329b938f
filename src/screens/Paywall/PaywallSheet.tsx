import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type Text as NativeText, View } from 'react-native';

import { SheetModal } from '@/components/sheet/SheetModal';
import { useServices } from '@/hooks/useRuntime';
import { AccentProvider, createStyles } from '@/theme';

import { OfferPage } from './OfferPage';
import { PaywallBar } from './PaywallBar';
import { STATUS_APPEARANCES } from './statusAppearance';
import { StatusPage } from './StatusPage';
import type { PaywallReason } from './types';
import { usePaywallFlow } from './usePaywallFlow';

interface PaywallSheetProps {
  reason: PaywallReason;
  onClose: () => void;
}

export function PaywallSheet({ reason, onClose }: PaywallSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { screenReader } = useServices();
  const titleRef = useRef<NativeText>(null);
  const isOpenedToRestore = reason.kind === 'restore';
  const flow = usePaywallFlow(isOpenedToRestore ? onClose : undefined);
  const isFailure = flow.status && STATUS_APPEARANCES[flow.status].isFailure;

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
        <AccentProvider color={isFailure ? 'amber' : null}>
          <PaywallBar titleRef={titleRef} onClose={onClose} />
          {flow.status ? (
            <StatusPage status={flow.status} reason={reason} flow={flow} onClose={onClose} />
          ) : (
            <OfferPage reason={reason} flow={flow} onClose={onClose} />
          )}
        </AccentProvider>
      </View>
    </SheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: { flex: 1, backgroundColor: colors.background },
}));
