import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { User } from '@/api/types';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { RowContent } from '@/components/RowContent';
import { Text } from '@/components/Text';
import { useIsPremium } from '@/hooks/useIsPremium';
import { isolateText } from '@/i18n/isolateText';
import { createStyles, spacing, useTheme } from '@/theme';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = useTheme();
  const isPremium = useIsPremium();

  return (
    <Card>
      <View style={styles.strip}>
        <Text variant="heading" color={accent.onTint} style={styles.name}>
          {user.displayName ? isolateText(user.displayName) : t('account.unnamed')}
        </Text>
        {isPremium && <Chip label={t('account.premium')} tone="card" />}
      </View>
      <RowContent
        icon={`logo-${user.authProvider}`}
        label={t(`account.provider.${user.authProvider}`)}
        detail={user.email ? isolateText(user.email) : undefined}
      />
    </Card>
  );
}

const useStyles = createStyles(({ accent }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
    backgroundColor: accent.tint,
  },
  name: { flexShrink: 1 },
}));
