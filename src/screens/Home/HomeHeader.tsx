import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { OfflinePill } from '@/components/OfflinePill';
import { Text } from '@/components/Text';
import { useScreenFocusTarget } from '@/hooks/useScreenFocusTarget';
import { spacing } from '@/theme';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titleRef = useScreenFocusTarget();

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Text ref={titleRef} role="heading" variant="title">
          {t('home.title')}
        </Text>
        <OfflinePill />
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="search-outline"
          label={t('home.search')}
          onPress={() => navigation.navigate('Search')}
        />
        <IconButton
          icon="calendar-clear-outline"
          label={t('home.calendar')}
          onPress={() => navigation.navigate('Calendar')}
        />
        <IconButton
          icon="settings-outline"
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // When the title and the actions do not fit on one line, the actions move above it.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    paddingStart: spacing.xl,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.md,
  },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
