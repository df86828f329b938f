import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { SectionHeading } from '@/components/SectionHeading';
import { Separator } from '@/components/Separator';
import { useOptionPicker } from '@/components/sheet/useOptionPicker';
import { Text } from '@/components/Text';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useRuntime } from '@/hooks/useRuntime';
import { useListIds } from '@/hooks/useTaskStore';
import { isolateText } from '@/i18n/isolateText';
import { shortenTitle } from '@/i18n/shortenTitle';
import { spacing } from '@/theme';

import { useExport } from './useExport';
import { useFileImport } from './useFileImport';

const IMPORT_FORMATS = ['markdown', 'text', 'opml', 'todoist'] as const;

function ImportCard(): ReactElement {
  const { t } = useTranslation();
  const { isReading, importFile } = useFileImport();

  return (
    <Card style={styles.paddedCard}>
      <Text>{t('import.intro')}</Text>
      <View style={styles.formats}>
        {IMPORT_FORMATS.map((format) => (
          <Chip key={format} label={t(`import.format.${format}`)} tone="accent" />
        ))}
      </View>
      <Button
        label={t('import.chooseFile')}
        icon="document-outline"
        isLoading={isReading}
        onPress={importFile}
      />
    </Card>
  );
}

function ExportCard(): ReactElement {
  const { t } = useTranslation();
  const { taskStore } = useRuntime();
  const listIds = useListIds();
  const { exportList, exportAllLists } = useExport();
  const pickOption = useOptionPicker();

  async function pickListToExport(): Promise<void> {
    const options = listIds
      .flatMap((id) => taskStore.getState().tree.getList(id) ?? [])
      .map(({ id, title }) => ({ value: id, label: isolateText(shortenTitle(title)) }));
    const listId = await pickOption({ title: t('export.chooseList'), options });
    if (listId) await exportList(listId);
  }

  if (listIds.length === 0) {
    return (
      <Card style={styles.paddedCard}>
        <Text isSecondary>{t('export.noLists')}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <ActionRow
        icon="albums-outline"
        label={t('export.allLists')}
        detail={t('export.allListsDetail')}
        hasChevron
        onPress={() => exportAllLists(listIds)}
      />
      <Separator />
      <ActionRow icon="list-outline" label={t('export.oneList')} hasChevron onPress={pickListToExport} />
    </Card>
  );
}

export function ImportExportScreen(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <ScreenTitle title={t('importExport.title')} />
        <SectionHeading title={t('import.heading')} />
        <ImportCard />
        <Text variant="detail" isSecondary style={styles.hint}>
          {t('import.pasteHint')}
        </Text>
        <SectionHeading title={t('export.heading')} />
        <ExportCard />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  paddedCard: { gap: spacing.lg, padding: spacing.lg },
  formats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  hint: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
