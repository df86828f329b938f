import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { normalizeSearchText } from '@/domain/search';
import { joinPhrases } from '@/i18n/joinPhrases';
import { spacing, useTheme } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Icon, type IconName } from '../Icon';
import { PressableRow } from '../PressableRow';
import { RowContent } from '../RowContent';
import { SearchField } from '../SearchField';
import { Separator } from '../Separator';
import { Sheet } from './Sheet';
import { type CloseSheet, useOpenSheet } from './SheetContext';

const INITIAL_OPTION_COUNT = 32;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface OptionPicker<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** Makes the options radio buttons. Without it the sheet is a menu. */
  selectedValue?: Value;
  /** Adds a search field with this label. */
  searchLabel?: string;
}

interface OptionSheetProps<Value> extends OptionPicker<Value> {
  onClose: CloseSheet<Value>;
}

function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  searchLabel,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeSearchText(query.trim());
  const matches = options.filter(({ label, detail = '' }) =>
    normalizeSearchText(`${label} ${detail}`).includes(normalizedQuery),
  );
  const isMenu = selectedValue === undefined;

  return (
    <Sheet title={title} onDismiss={onClose} isFullHeight={searchLabel !== undefined} hasCustomBody>
      {searchLabel !== undefined && (
        <View style={styles.search}>
          <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        data={matches}
        initialNumToRender={INITIAL_OPTION_COUNT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('picker.noMatches')}
            message={t('picker.noMatchesHint')}
          />
        }
        renderItem={({ item: { value, label, detail, icon }, index }) => (
          <Card isFirst={index === 0} isLast={index === matches.length - 1}>
            {index > 0 && <Separator hasLeadingIcon={icon !== undefined} />}
            <PressableRow
              role={isMenu ? 'button' : 'radio'}
              aria-label={joinPhrases([label, detail])}
              aria-checked={isMenu ? undefined : value === selectedValue}
              onPress={() => onClose(value)}
            >
              <RowContent icon={icon} label={label} detail={detail}>
                {value === selectedValue && <Icon name="checkmark-sharp" color={accent.main} />}
              </RowContent>
            </PressableRow>
          </Card>
        )}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Sheet>
  );
}

/** Returns a function that shows options in a sheet. It resolves with undefined on Cancel. */
export function useOptionPicker(): <Value>(picker: OptionPicker<Value>) => Promise<Value | undefined> {
  const openSheet = useOpenSheet();
  return useCallback(
    (picker) => openSheet((close) => <OptionSheet {...picker} onClose={close} />),
    [openSheet],
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  options: { paddingVertical: spacing.sm },
});
