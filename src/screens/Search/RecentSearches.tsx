import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SectionAction, SectionHeading } from '@/components/SectionHeading';
import { Separator } from '@/components/Separator';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useSettingsStore } from '@/hooks/useSettingsStore';
import { isolateText } from '@/i18n/isolateText';
import { shortenTitle } from '@/i18n/shortenTitle';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const recentSearches = useSettingsStore((state) => state.deviceSettings.recentSearches);
  const updateDeviceSettings = useSettingsStore((state) => state.updateDeviceSettings);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {recentSearches.length === 0 ? (
        <EmptyState icon="search-outline" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
      ) : (
        <>
          <SectionHeading title={t('search.recent')}>
            <SectionAction
              label={t('search.clearRecent')}
              accessibilityLabel={t('search.clearRecentLabel')}
              onPress={() => updateDeviceSettings({ recentSearches: [] })}
            />
          </SectionHeading>
          <Card>
            {recentSearches.map((query, index) => (
              <Fragment key={query}>
                {index > 0 && <Separator />}
                <ActionRow
                  icon="time-outline"
                  label={isolateText(shortenTitle(query))}
                  onPress={() => onSelect(query)}
                />
              </Fragment>
            ))}
          </Card>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
