import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

const BENEFITS = [
  { name: 'sharing', icon: 'people-outline' },
  { name: 'voice', icon: 'mic-outline' },
  { name: 'noAds', icon: 'eye-off-outline' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = useTheme();

  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.row}>
          <View style={styles.iconTile}>
            <Icon name={icon} color={accent.onTint} />
          </View>
          <View style={styles.texts}>
            <Text variant="bodyStrong">{t(`premium.benefit.${name}.title`)}</Text>
            <Text variant="detail" isSecondary>
              {t(`premium.benefit.${name}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ accent }) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: accent.tint,
  },
  texts: { flex: 1 },
}));
