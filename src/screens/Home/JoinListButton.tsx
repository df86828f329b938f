import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';

import { useJoinList } from '../Join/useJoinList';

export function JoinListButton(): ReactElement {
  const { t } = useTranslation();
  const joinList = useJoinList();
  return (
    <Button
      label={t('join.title')}
      icon="enter-outline"
      variant="text"
      onPress={joinList}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', maxWidth: '100%' },
});
