import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { UpNextSection } from '@/domain/upNext';
import { spacing, useTheme } from '@/theme';

export function UpNextSectionHeader({ section }: { section: UpNextSection }): ReactElement {
  const { t } = useTranslation();
  const { colors, accent, palette } = useTheme();
  const { tint, onTint } = {
    overdue: palette.rose,
    today: accent,
    upcoming: { tint: colors.controlBackground, onTint: colors.text },
  }[section];

  return (
    <Card isLast={false} style={[styles.strip, { backgroundColor: tint }]}>
      <Text role="heading" variant="heading" color={onTint}>
        {t(`upNext.section.${section}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
