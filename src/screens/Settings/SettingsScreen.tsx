import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SectionHeading } from '@/components/SectionHeading';
import { Separator } from '@/components/Separator';
import { Text } from '@/components/Text';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useServices } from '@/hooks/useRuntime';
import { spacing } from '@/theme';

import { AccountCard } from './AccountCard';
import { CalendarSyncRow } from './CalendarSyncRow';
import { DefaultReminderRow } from './DefaultReminderRow';
import { HolidayCountryRow } from './HolidayCountryRow';
import { LanguageRow } from './LanguageRow';
import { PremiumSection } from './PremiumSection';
import { SpeechLanguageRow } from './SpeechLanguageRow';
import { ThemeControls } from './ThemeControls';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { config } = useServices();
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <ScreenTitle title={t('settings.title')} />
        <AccountCard />

        <SectionHeading title={t('settings.appearance')} />
        <Card>
          <ThemeControls />
          <Separator />
          <LanguageRow />
          <Separator />
          <SpeechLanguageRow />
        </Card>

        <SectionHeading title={t('settings.dates')} />
        <Card>
          <HolidayCountryRow />
          <Separator />
          <DefaultReminderRow />
          <Separator />
          <CalendarSyncRow />
        </Card>

        <SectionHeading title={t('settings.yourData')} />
        <Card>
          <ActionRow
            icon="trash-outline"
            label={t('settings.recentlyDeleted')}
            hasChevron
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
          <Separator />
          <ActionRow
            icon="swap-vertical-outline"
            label={t('settings.importExport')}
            hasChevron
            onPress={() => navigation.navigate('ImportExport')}
          />
        </Card>

        <PremiumSection />
        <Text variant="detail" isSecondary isCentered selectable style={styles.version}>
          {t('settings.version', { version: config.version })}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { padding: spacing.xxl },
});
