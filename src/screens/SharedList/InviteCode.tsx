import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { formatInviteCode, type Invite } from '@/domain/invites';
import { getInviteUrl } from '@/domain/links';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';
import { shortenTitle } from '@/i18n/shortenTitle';
import { spacing } from '@/theme';

import type { SharingActions } from './useSharingActions';

interface InviteCodeProps {
  invite: Invite;
  listTitle: string;
  actions: SharingActions;
}

export function InviteCode({
  invite: { code, expiresAt },
  listTitle,
  actions,
}: InviteCodeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { textSharing } = useServices();
  const showMessage = useShowMessage();

  async function copyCode(): Promise<void> {
    await textSharing.copyText(code);
    showMessage(t('sharing.copied'));
  }

  function sendInvitation(): Promise<void> {
    const title = shortenTitle(listTitle);
    return textSharing.shareText(t('sharing.invitation', { title, url: getInviteUrl(code), code }));
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('sharing.inviteCodeSpelled', { characters: [...code].join(' ') })}
      >
        <Text variant="title" isCentered selectable style={styles.code}>
          {formatInviteCode(code)}
        </Text>
      </View>
      <View style={styles.row}>
        <Text variant="detail" isSecondary isCentered>
          {t('sharing.worksUntil', { date: formatDate(new Date(expiresAt), 'monthDay') })}
        </Text>
        <Button
          label={t('sharing.newCode')}
          variant="text"
          isCompact
          isLoading={actions.runningAction === 'replaceInvite'}
          onPress={actions.replaceInvite}
          style={styles.textButton}
        />
      </View>
      <View style={[styles.row, styles.buttons]}>
        <Button
          label={t('sharing.copy')}
          icon="copy-outline"
          variant="tonal"
          isCompact
          onPress={copyCode}
          style={styles.button}
        />
        <Button
          label={t('sharing.send')}
          icon="share-outline"
          isCompact
          onPress={sendInvitation}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingTop: spacing.xs,
    letterSpacing: spacing.xxs,
    writingDirection: 'ltr',
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  textButton: { paddingHorizontal: spacing.xs },
  buttons: { rowGap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
