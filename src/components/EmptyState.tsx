import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_CONTENT_WIDTH = 320;

interface EmptyStateProps {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, illustration, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { accent } = useTheme();

  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} size="xl" color={accent.onTint} />
        </View>
      )}
      <View style={styles.block}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text isSecondary isCentered>
          {message}
        </Text>
      </View>
      {children && <View style={styles.block}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ accent }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  iconTile: { padding: spacing.xl, borderRadius: radii.header, backgroundColor: accent.tint },
  block: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: spacing.sm },
}));
