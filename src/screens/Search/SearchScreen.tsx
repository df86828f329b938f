import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/BackButton';
import { SearchField } from '@/components/SearchField';
import { addRecentSearch } from '@/domain/recentSearches';
import type { TreeNode } from '@/domain/tree/types';
import { useLevelNavigation } from '@/hooks/useLevelNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { createStyles, spacing } from '@/theme';

import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { settingsStore } = useRuntime();
  const { openLevel, revealTask } = useLevelNavigation();
  const [query, setQuery] = useState('');
  // The field updates first, so typing never waits for the results.
  const deferredQuery = useDeferredValue(query).trim();

  function saveRecentSearch(): void {
    const { deviceSettings, updateDeviceSettings } = settingsStore.getState();
    updateDeviceSettings({ recentSearches: addRecentSearch(deviceSettings.recentSearches, query) });
  }

  function openResult(node: TreeNode): void {
    Keyboard.dismiss();
    saveRecentSearch();
    if (node.kind === 'list') openLevel(node.id);
    else revealTask(node.id);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        <BackButton />
        <View style={styles.field}>
          <SearchField
            label={t('search.label')}
            value={query}
            autoFocus
            onChangeText={setQuery}
            onSubmitEditing={saveRecentSearch}
          />
        </View>
      </View>
      {deferredQuery === '' ? (
        <RecentSearches onSelect={setQuery} />
      ) : (
        <SearchResults query={deferredQuery} onOpen={openResult} onClear={() => setQuery('')} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingEnd: spacing.md },
  field: { flex: 1 },
}));
