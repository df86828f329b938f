import { StackActions, useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { FREE_SHARED_LIST_LIMIT } from '@/domain/sharing';
import type { TaskList } from '@/domain/types';
import { useSharedLists } from '@/hooks/useSharedLists';
import { shortenTitle } from '@/i18n/shortenTitle';
import { sizes, spacing, useTheme } from '@/theme';

import { getHeadlineVariant } from './getHeadlineVariant';
import type { PaywallReason } from './types';

function describeLimit(t: TFunction, sharedLists: TaskList[]): string {
  const [list] = sharedLists;
  if (!list) return t('paywall.intro.limit');
  const key = sharedLists.length > FREE_SHARED_LIST_LIMIT ? 'limitExceeded' : 'limitUsedBy';
  return t(`paywall.intro.${key}`, { title: shortenTitle(list.title) });
}

function getTexts(
  t: TFunction,
  reason: PaywallReason,
  sharedLists: TaskList[],
): [headline: string, intro: string] {
  switch (reason.kind) {
    case 'share':
      return [
        t('paywall.headline.share', { title: shortenTitle(reason.listTitle) }),
        describeLimit(t, sharedLists),
      ];
    case 'join':
      return [t('paywall.headline.join'), describeLimit(t, sharedLists)];
    case 'voice':
    case 'ad':
      return [t(`paywall.headline.${reason.kind}`), t(`paywall.intro.${reason.kind}`)];
    default:
      return [t('paywall.headline.general'), t('paywall.intro.general')];
  }
}

interface OfferHeadlineProps {
  reason: PaywallReason;
  onClose: () => void;
}

export function OfferHeadline({ reason, onClose }: OfferHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().accent.onTint;
  const navigation = useNavigation();
  const sharedLists = useSharedLists();
  const [headline, intro] = getTexts(t, reason, sharedLists);
  const blockingList = reason.kind === 'share' || reason.kind === 'join' ? sharedLists[0] : undefined;
  const manageLabel = blockingList && t('paywall.manageList', { title: shortenTitle(blockingList.title) });

  function openSharedList(listId: string): void {
    onClose();
    if (reason.kind === 'join') reason.onNavigate();
    navigation.dispatch(StackActions.push('SharedList', { listId }));
  }

  return (
    <>
      <Text role="heading" variant={getHeadlineVariant(headline)} color={color} style={styles.headline}>
        {headline}
      </Text>
      <Text variant="label" color={color}>
        {intro}
      </Text>
      {manageLabel !== undefined && blockingList && (
        <PressableScale
          aria-label={manageLabel}
          onPress={() => openSharedList(blockingList.id)}
          style={styles.link}
        >
          <Text variant="label" color={color} style={styles.linkLabel}>
            {manageLabel}
          </Text>
          <Icon name="chevron-forward" size="sm" color={color} />
        </PressableScale>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { paddingVertical: spacing.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
  },
  linkLabel: { flexShrink: 1, textDecorationLine: 'underline' },
});
