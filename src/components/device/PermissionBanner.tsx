import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/useRuntime';
import { spacing } from '@/theme';

import { Banner } from '../Banner';

const ICONS = { notifications: 'notifications-off-outline', calendar: 'calendar-outline' } as const;

interface PermissionBannerProps {
  capability: keyof typeof ICONS;
  /** Set while the system can still show its prompt. Without it the banner links to the system settings. */
  onRequest?: () => void;
}

/** Explains a missing permission. */
export function PermissionBanner({ capability, onRequest }: PermissionBannerProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const action = onRequest
    ? { label: t('permission.allow'), onPress: onRequest }
    : { label: t('common.openSettings'), onPress: links.openSystemSettings };

  return (
    <Banner
      icon={ICONS[capability]}
      message={t(`permission.${capability}`)}
      action={action}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
