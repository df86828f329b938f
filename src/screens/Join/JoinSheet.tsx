import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import type { SharingError } from '@/api/sharing';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import type { CloseSheet } from '@/components/sheet/SheetContext';
import { Text } from '@/components/Text';
import { formatInviteCode, INVITE_CODE_LENGTH, normalizeInviteCode } from '@/domain/invites';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useRuntime } from '@/hooks/useRuntime';
import { spacing } from '@/theme';

import { type CodeError, InviteCodeField } from './InviteCodeField';
import { useRequireAccount } from '../Account/useRequireAccount';
import { useLimitPaywall } from '../Paywall/useLimitPaywall';

interface JoinSheetProps {
  linkedCode: string | undefined;
  /** Receives the id of the joined list. */
  onClose: CloseSheet<string>;
}

export function JoinSheet({ linkedCode, onClose }: JoinSheetProps): ReactElement {
  const { t } = useTranslation();
  const { joinList, blockedInviteCode } = useRuntime().sharingStore.getState();
  const requireAccount = useRequireAccount();
  const requestWithPaywall = useLimitPaywall();
  const { isRunning, runAction } = useExclusiveAction();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(
    formatInviteCode(normalizeInviteCode(linkedCode ?? blockedInviteCode ?? '')),
  );
  const [error, setError] = useState<SharingError | CodeError | null>(null);
  const isCodeError = error === 'wrong_length' || error === 'invite_not_valid';

  async function submitCode(): Promise<void> {
    const code = normalizeInviteCode(text);
    if (code.length !== INVITE_CODE_LENGTH) return setError('wrong_length');
    setError(null);
    if (!(await requireAccount(t('join.signInReason')))) return;

    const result = await requestWithPaywall({ kind: 'join', onNavigate: onClose }, () => joinList(code));
    if (!result) return;
    if (result.error) setError(result.error);
    else onClose(result.data.listId);
  }

  const handleSubmit = (): Promise<void> => runAction(submitCode);

  function handleChange(newText: string): void {
    setText(newText);
    setError(null);
  }

  return (
    <Sheet title={t('join.title')} onDismiss={onClose} onShown={() => !text && inputRef.current?.focus()}>
      <View style={styles.group}>
        <Text isSecondary>{linkedCode ? t('join.invited') : t('join.instructions')}</Text>
        <InviteCodeField
          ref={inputRef}
          value={text}
          error={isCodeError ? error : null}
          onChange={handleChange}
          onSubmit={handleSubmit}
        />
      </View>
      {error && !isCodeError && (
        <Banner
          icon={error === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
          message={t(`sharing.error.${error}`)}
        />
      )}
      <View style={styles.group}>
        <Button label={t('join.submit')} isLoading={isRunning} onPress={handleSubmit} />
        <Button label={t('common.cancel')} variant="text" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
