import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { createStyles } from '@/theme';

interface RecoveryScreenProps {
  cause: 'storage' | 'crash';
  onRetry: () => void;
}

/** Shown when the app cannot continue. Its only action is a retry, so it can never reset data. */
export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <EmptyState
        icon={cause === 'storage' ? 'file-tray-full-outline' : 'bandage-outline'}
        title={t(`recovery.${cause}Title`)}
        message={t(`recovery.${cause}Message`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
