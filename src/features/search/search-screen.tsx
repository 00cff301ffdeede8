import { chunk } from 'es-toolkit/array';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { NoMatches } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { HeaderBar, Screen, TabHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SEARCH_TEXT } from '@/constants/strings/search';
import { useBankText } from '@/content/bank-loader';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppDispatch } from '@/hooks/use-store';
import { countFilters, NO_FILTERS } from '@/rules/search/filters';
import { MAX_QUERY_LENGTH, splitQuery } from '@/rules/search/query';
import { searchRecorded } from '@/store/recent-searches-slice';
import { AnswerCard } from './answer-card';
import { ResultRows } from './result-rows';
import { SearchFilterSheet, SearchSubjectChips } from './search-filter-sheet';
import { SearchSuggestions } from './search-suggestions';
import { useSearchResults } from './use-search-results';

const PAGE_SIZE = 100;
const ROWS_PER_SECTION = 7;

export function SearchScreen() {
  const dispatch = useAppDispatch();
  const startSession = useStartSession();
  const bankText = useBankText();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  // The field is uncontrolled, so filling in a suggestion remounts it under a new key.
  const [preset, setPreset] = useState({ key: 0, text: '' });
  const [filters, setFilters] = useState(NO_FILTERS);
  const [expansion, setExpansion] = useState({ query, count: PAGE_SIZE });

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

  const shownCount = expansion.query === query ? expansion.count : PAGE_SIZE;
  const [firstRows, ...laterSections] = chunk(results.slice(0, shownCount), ROWS_PER_SECTION).map(
    (rows, index) => <ResultRows key={index} results={rows} words={words} onOpen={recordQuery} />,
  );
  const moreButton = results.length > shownCount && (
    <Button
      key="more"
      label={SEARCH_TEXT.showMore}
      variant="tinted"
      onPress={() => setExpansion({ query, count: shownCount + PAGE_SIZE })}
    />
  );

  const header = (
    <Column gap={6} style={styles.header}>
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
      <ScrollBody
        resetKey={JSON.stringify([query, filters])}
        keyboardDismissMode="on-drag"
        laterSections={[...laterSections, moreButton]}
      >
        {header}
        {isSearching ? (
          (firstRows ?? <NoMatches onClear={clearSearch} />)
        ) : (
          <SearchSuggestions onSelect={replaceQuery} />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -4, marginBottom: -8 },
  clearButton: { alignItems: 'center' },
});
