import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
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
import { useBankText } from '@/content/bank-loader';
import { useKnowledgeRows, useProblemRows } from '@/hooks/use-entry-rows';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppDispatch } from '@/hooks/use-store';
import { isKnowledgeItem } from '@/rules/content';
import { countFilters, NO_FILTERS } from '@/rules/search/filters';
import { MAX_QUERY_LENGTH, splitQuery } from '@/rules/search/query';
import { searchRecorded } from '@/store/recent-searches-slice';
import { AnswerCard } from './answer-card';
import type { SearchResult } from './find-results';
import { ResultRow } from './result-row';
import { SearchFilterSheet, SearchSubjectChips } from './search-filter-sheet';
import { SearchSuggestions } from './search-suggestions';
import { useSearchResults } from './use-search-results';

export function SearchScreen() {
  const dispatch = useAppDispatch();
  const startSession = useStartSession();
  const bankText = useBankText();
  const inputRef = useRef<TextInput>(null);
  const getKnowledgeRow = useKnowledgeRows();
  const getProblemRow = useProblemRows('search');
  const [query, setQuery] = useState('');
  // The field is uncontrolled, so filling in a suggestion remounts it under a new key.
  const [preset, setPreset] = useState({ key: 0, text: '' });
  const [filters, setFilters] = useState(NO_FILTERS);

  const isTooLong = query.length > MAX_QUERY_LENGTH;
  const isSearching = !isTooLong && (splitQuery(query).length > 0 || countFilters(filters) > 0);
  const { results, words, answers, correction, lockedCount, usableQuestions } = useSearchResults(
    query,
    filters,
    isSearching,
  );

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
    startSession({ mode: 'practice', source: 'search', problems: usableQuestions });
  };

  const clearQuery = () => {
    inputRef.current?.clear();
    setQuery('');
  };

  const clearSearch = () => {
    clearQuery();
    setFilters(NO_FILTERS);
  };

  const renderResult = ({ entry, documentIndex }: SearchResult) => {
    const row = isKnowledgeItem(entry) ? getKnowledgeRow(entry) : getProblemRow(entry);
    const openResult = () => {
      recordQuery();
      row.onPress();
    };
    return <ResultRow {...row} documentIndex={documentIndex} words={words} onPress={openResult} />;
  };

  const header = (
    <Column gap={6}>
      <SearchSubjectChips filters={filters} onChange={setFilters} />
      {isTooLong && <Notice message={SEARCH_TEXT.formatTooLong(MAX_QUERY_LENGTH)} />}
      {correction && <Notice tone="accent" icon="bulb" message={SEARCH_TEXT.formatCorrection(correction)} />}
      {answers.map((answer) => (
        <AnswerCard key={answer.kind} {...answer} />
      ))}
      {isSearching && (
        <Row spread>
          <AppText testID="result-count" variant="caption" color="inkMuted">
            {COMMON_TEXT.formatResultCount(results.length, lockedCount)}
          </AppText>
          {usableQuestions.length > 0 && (
            <Button
              label={COMMON_TEXT.formatPractise(COMMON_TEXT.formatQuestionCount(usableQuestions.length))}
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
            ref={inputRef}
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
                  onPress={clearQuery}
                >
                  <Icon name="close-circle" color="inkMuted" />
                </Touchable>
              )
            }
            // Loads the index before the first keystroke.
            onFocus={() => [bankText.getSearchIndex(), bankText.getLexicon()]}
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
