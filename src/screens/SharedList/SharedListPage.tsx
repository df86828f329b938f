import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/BackButton';
import { FixedBar } from '@/components/FixedBar';
import { OfflinePill } from '@/components/OfflinePill';
import { Text } from '@/components/Text';
import { TintedHeader } from '@/components/TintedHeader';
import { isListOwner } from '@/domain/sharing';
import type { TaskList } from '@/domain/types';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useScreenFocusTarget } from '@/hooks/useScreenFocusTarget';
import { isolateText } from '@/i18n/isolateText';
import { createStyles, spacing, useTheme } from '@/theme';
import { getTitleVariant } from '@/theme/typography';

import { EndSharingCard } from './EndSharingCard';
import { FreeLimitCard } from './FreeLimitCard';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { SharingIntro } from './SharingIntro';
import { SharingNotice } from './SharingNotice';
import { useSharingActions } from './useSharingActions';

export function SharedListPage({ list }: { list: TaskList }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useTheme().accent.onTint;
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const titleRef = useScreenFocusTarget();
  const user = useAccountStore((state) => state.user);
  const actions = useSharingActions(list);
  const canManage = user !== null && isListOwner(list, user.id);
  const scrollViewRef = useRef<ScrollView>(null);

  // The invite code appears at the top, and the button that shares can be below the first screenful.
  useEffect(() => scrollViewRef.current?.scrollTo({ y: 0, animated: false }), [list.shared]);

  return (
    <View style={styles.screen}>
      <FixedBar style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
        <BackButton color={color} />
        <OfflinePill />
      </FixedBar>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <TintedHeader>
          <Text variant="detailStrong" color={color}>
            {list.shared ? t('sharing.sharedList') : t('sharing.privateList')}
          </Text>
          <Text
            ref={titleRef}
            role="heading"
            variant={getTitleVariant(list.title)}
            color={color}
            numberOfLines={3}
          >
            {isolateText(list.title)}
          </Text>
        </TintedHeader>
        <SharingNotice isShared={list.shared} />
        <View style={styles.body}>
          {list.shared ? (
            <>
              {canManage && <InviteCard list={list} actions={actions} />}
              <MemberList listId={list.id} onRemove={canManage ? actions.removeMember : undefined} />
              {user && <EndSharingCard userId={user.id} isOwner={canManage} actions={actions} />}
            </>
          ) : (
            <SharingIntro actions={actions} />
          )}
        </View>
        {user && <FreeLimitCard />}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, accent }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, backgroundColor: accent.tint },
  content: { flexGrow: 1, gap: spacing.md },
  body: { flexGrow: 1 },
}));
