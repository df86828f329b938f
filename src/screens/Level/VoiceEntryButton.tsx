import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useOpenSheet } from '@/components/sheet/SheetContext';
import { getNodeTitle } from '@/domain/tree/nodes';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useRuntime } from '@/hooks/useRuntime';

import { usePaywall } from '../Paywall/usePaywall';
import { VoiceEntrySheet } from '../VoiceEntry/VoiceEntrySheet';

interface VoiceEntryButtonProps {
  nodeId: string;
  onConfirm: (title: string) => void;
}

/** Opens voice entry. A free user sees the Paywall first, and continues after buying or restoring. */
export function VoiceEntryButton({ nodeId, onConfirm }: VoiceEntryButtonProps): ReactElement {
  const { t } = useTranslation();
  const { taskStore } = useRuntime();
  const isPremium = useIsPremium();
  const openPaywall = usePaywall();
  const openSheet = useOpenSheet();

  async function handlePress(): Promise<void> {
    const node = taskStore.getState().tree.getNode(nodeId);
    if (!node || !(isPremium || (await openPaywall({ kind: 'voice' })))) return;
    const title = await openSheet<string>((close) => (
      <VoiceEntrySheet levelTitle={getNodeTitle(node)} onClose={close} />
    ));
    if (title !== undefined) onConfirm(title);
  }

  return <IconButton icon="mic-outline" label={t('voice.open')} onPress={handlePress} />;
}
