import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { NoMatches } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { HeaderBar, Screen, TabHeader } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { VirtualList } from '@/components/ui/virtual-list';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SEARCH_TEXT } from '@/constants/strings/search';
import { getBankText } from '@/content/bank-loader';
import { useKnowledgeRows, useQuestionRows } from '@/hooks/use-entry-rows';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { isQuestion } from '@/rules/content';
import { isUsable } from '@/rules/products';
import { countFilters, NO_FILTERS } from '@/rules/search/filters';
import { MAX_QUERY_LENGTH, splitQuery } from '@/rules/search/search-documents';
import { searchRecorded } from '@/store/recent-searches-slice';
import { selectUnlockedScopes } from '@/store/selectors';
import { ResultRow } from './result-row';
import { SearchFilterSheet, SearchSubjectChips } from './search-filter-sheet';
import { SearchSuggestions } from './search-suggestions';
import { useSearchResults, type SearchResult } from './use-search-results';

export function SearchScreen() {
  const dispatch = useAppDispatch();
  const startSession = useStartSession();
  const scopes = useAppSelector(selectUnlockedScopes);
  const getKnowledgeRow = useKnowledgeRows();
  const getQuestionRow = useQuestionRows('search');
  const [query, setQuery] = useState('');
  // The field is uncontrolled, so setting its text from here remounts it under a new key.
  const [preset, setPreset] = useState({ key: 0, text: '' });
  const [filters, setFilters] = useState(NO_FILTERS);

  const isTooLong = query.length > MAX_QUERY_LENGTH;
  const isSearching = !isTooLong && (splitQuery(query).length > 0 || countFilters(filters) > 0);
  const results = useSearchResults(isTooLong ? '' : query, filters);
  const usableEntries = results.map(({ entry }) => entry).filter((entry) => isUsable(entry, scopes));
  const questions = usableEntries.filter(isQuestion);

  const replaceQuery = (text: string) => {
    setQuery(text);
    setPreset({ key: preset.key + 1, text });
  };

  /** Runs on submit or on opening a result, never while typing, so that no fragment is recorded. */
  const recordQuery = () => {
    if (!isTooLong && query.trim() !== '') dispatch(searchRecorded(query.trim()));
  };

  const practiseResults = () => {
    recordQuery();
    startSession({ mode: 'practice', source: 'search', questions });
  };

  const clearSearch = () => {
    replaceQuery('');
    setFilters(NO_FILTERS);
  };

  const renderResult = ({ entry, match }: SearchResult) => {
    const row = isQuestion(entry) ? getQuestionRow(entry) : getKnowledgeRow(entry);
    const openResult = () => {
      recordQuery();
      row.onPress();
    };
    return <ResultRow {...row} match={match} onPress={openResult} />;
  };

  const header = (
    <Column gap={4}>
      <SearchSubjectChips filters={filters} onChange={setFilters} />
      {isTooLong && <Notice message={SEARCH_TEXT.formatTooLong(MAX_QUERY_LENGTH)} />}
      {isSearching && (
        <Row spread>
          <AppText testID="result-count" variant="caption" color="inkMuted">
            {COMMON_TEXT.formatResultCount(results.length, results.length - usableEntries.length)}
          </AppText>
          {questions.length > 0 && (
            <Button
              label={SEARCH_TEXT.formatPractise(questions.length)}
              icon="play"
              variant="tinted"
              compact
              onPress={practiseResults}
            />
          )}
        </Row>
      )}
    </Column>
  );

  return (
    <Screen isTab>
      <TabHeader title={COMMON_TEXT.tabs.search}>
        <SearchFilterSheet filters={filters} resultCount={results.length} onChange={setFilters} />
      </TabHeader>
      <HeaderBar>
        <Column fill>
          <TextField
            key={preset.key}
            defaultValue={preset.text}
            label={SEARCH_TEXT.label}
            placeholder={SEARCH_TEXT.placeholder}
            enterKeyHint="search"
            autoCapitalize="none"
            leading={<Icon name="search" color="inkMuted" />}
            trailing={
              query !== '' && (
                <Touchable
                  aria-label={SEARCH_TEXT.clearQuery}
                  style={styles.clearButton}
                  onPress={() => replaceQuery('')}
                >
                  <Icon name="close-circle" color="inkMuted" />
                </Touchable>
              )
            }
            // Loads the documents before the first keystroke.
            onFocus={getBankText().getSearchDocuments}
            onChangeText={setQuery}
            onSubmitEditing={recordQuery}
          />
        </Column>
      </HeaderBar>
      <VirtualList
        data={isSearching ? results : []}
        resetKey={JSON.stringify([query, filters])}
        ListHeaderComponent={header}
        ListEmptyComponent={
          isSearching ? <NoMatches onClear={clearSearch} /> : <SearchSuggestions onSelect={replaceQuery} />
        }
        renderItem={({ item }) => renderResult(item)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ clearButton: { alignItems: 'center' } });
