import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/SectionHeading';
import { Separator } from '@/components/Separator';
import { Text } from '@/components/Text';
import { sortMembers } from '@/domain/sharing';
import type { Membership, PaletteKey } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useTaskStore } from '@/hooks/useTaskStore';
import { isolateText } from '@/i18n/isolateText';
import { AccentProvider, sizes, spacing } from '@/theme';

// Ordered so that neighboring rows differ clearly in hue.
const AVATAR_COLORS: PaletteKey[] = ['teal', 'rose', 'blue', 'amber', 'violet', 'green'];

type RemoveMember = (userId: string, name: string) => void;

function MemberRow({ member, onRemove }: { member: Membership; onRemove?: RemoveMember }): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useTaskStore((state) => state.accountId === member.userId);
  const name = member.displayName ?? t('sharing.unnamedMember');

  return (
    <View style={styles.row}>
      <Avatar name={member.displayName} />
      <View accessible style={styles.texts}>
        <Text numberOfLines={2}>{isCurrentUser ? t('sharing.you') : isolateText(name)}</Text>
        <Text variant="detail" isSecondary>
          {t(`sharing.role.${member.role}`)}
        </Text>
      </View>
      {onRemove && !isCurrentUser && (
        <Button
          label={t('sharing.removeMember.button')}
          accessibilityLabel={t('sharing.removeNamed', { name })}
          variant="dangerText"
          isCompact
          onPress={() => onRemove(member.userId, name)}
        />
      )}
    </View>
  );
}

export function MemberList({ listId, onRemove }: { listId: string; onRemove?: RemoveMember }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const members = sortMembers(useTaskStore((state) => state.memberships.get(listId)) ?? []);

  return (
    <>
      <SectionHeading title={t('sharing.members')}>
        <Text variant="detailStrong" isSecondary>
          {formatNumber(members.length)}
        </Text>
      </SectionHeading>
      <Card>
        {members.map((member, index) => (
          <Fragment key={member.userId}>
            <View style={styles.separator}>{index > 0 && <Separator />}</View>
            <AccentProvider color={AVATAR_COLORS[index % AVATAR_COLORS.length] ?? null}>
              <MemberRow member={member} onRemove={onRemove} />
            </AccentProvider>
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flexGrow: 1, flexBasis: '35%', justifyContent: 'center', minHeight: sizes.touchTarget },
  separator: { marginStart: sizes.swatch - sizes.checkbox },
});
