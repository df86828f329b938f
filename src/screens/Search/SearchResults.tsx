import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { MAX_SEARCH_RESULTS, searchTree } from '@/domain/search';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useFormatter } from '@/hooks/useFormatter';
import { SNACKBAR_CLEARANCE } from '@/hooks/useSnackbar';
import { useTreeQuery } from '@/hooks/useTreeQuery';
import { shortenTitle } from '@/i18n/shortenTitle';
import { spacing } from '@/theme';

import { SearchResultRow, type SearchResultRowProps } from './SearchResultRow';

interface SearchResultsProps extends Pick<SearchResultRowProps, 'query' | 'onOpen'> {
  onClear: () => void;
}

export function SearchResults({ query, onOpen, onClear }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const paddingBottom = useBottomPadding() + SNACKBAR_CLEARANCE;
  const { results, isCapped } = useTreeQuery(useCallback((tree) => searchTree(tree, query), [query]));
  useAnnouncement(t('search.resultCount', { count: results.length }));

  const header = (
    <>
      <SectionHeading title={t('search.results')}>
        <Text variant="detail" isSecondary>
          {formatNumber(results.length)}
        </Text>
      </SectionHeading>
      {isCapped && (
        <Banner
          tone="accent"
          icon="funnel-outline"
          message={t('search.capped', { limit: MAX_SEARCH_RESULTS })}
          style={styles.banner}
        />
      )}
    </>
  );

  return (
    <FlatList
      data={results}
      keyExtractor={({ node }) => node.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={results.length > 0 ? header : null}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t('search.noResultsTitle', { query: shortenTitle(query) })}
          message={t('picker.noMatchesHint')}
        >
          <Button label={t('search.clearSearch')} variant="tonal" onPress={onClear} />
        </EmptyState>
      }
      renderItem={({ item, index }) => (
        <SearchResultRow
          result={item}
          query={query}
          isFirst={index === 0}
          isLast={index === results.length - 1}
          onOpen={onOpen}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
