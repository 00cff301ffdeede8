import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/stack';
import { SEARCH_TEXT } from '@/constants/strings/search';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { recentSearchesCleared } from '@/store/recent-searches-slice';
import { selectRecentSearches } from '@/store/selectors';

/** Shows recent searches, or examples until there are any. */
export function SearchSuggestions({ onSelect }: { onSelect: (query: string) => void }) {
  const dispatch = useAppDispatch();
  const recentSearches = useAppSelector(selectRecentSearches);
  const renderChip = (query: string) => <Chip key={query} label={query} onPress={() => onSelect(query)} />;

  if (recentSearches.length === 0) {
    return (
      <EmptyState icon="search" title={SEARCH_TEXT.introTitle} message={SEARCH_TEXT.introMessage}>
        <Row wrap style={[styles.chips, styles.centered]}>
          {SEARCH_TEXT.examples.map(renderChip)}
        </Row>
      </EmptyState>
    );
  }
  return (
    <Card title={SEARCH_TEXT.recent} icon="time">
      <Row testID="recent-searches" wrap style={styles.chips}>
        {recentSearches.map(renderChip)}
      </Row>
      <Button
        label={SEARCH_TEXT.clearRecent}
        variant="plain"
        compact
        onPress={() => dispatch(recentSearchesCleared())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 }, centered: { justifyContent: 'center' } });
