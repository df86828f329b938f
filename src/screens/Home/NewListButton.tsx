import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { createStyles, radii, shadows, sizes, spacing, useTheme } from '@/theme';

/** The floating action button of Home. */
export function NewListButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { inverseAccent } = useTheme();

  return (
    <PressableScale aria-label={t('home.newList')} onPress={onPress} style={styles.button}>
      <Icon name="add" size="xl" color={inverseAccent} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignSelf: 'flex-end',
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.lg,
    borderRadius: radii.fab,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
}));
