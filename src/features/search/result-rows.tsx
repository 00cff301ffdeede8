import { Text } from 'react-native';
import { EntryRow, type EntryRowProps } from '@/components/content/entry-row';
import { Column } from '@/components/ui/stack';
import { SEARCH_TEXT } from '@/constants/strings/search';
import { FONT_FAMILIES } from '@/constants/typography';
import { useBankText } from '@/content/bank-loader';
import { useKnowledgeRows, useProblemRows } from '@/hooks/use-entry-rows';
import { createThemedStyles } from '@/hooks/use-theme';
import { isKnowledgeItem } from '@/rules/content';
import { findWord, getExcerpt, highlightMatches } from '@/rules/search/highlight';
import type { SearchIndex } from '@/rules/search/search-index';
import type { SearchResult } from './find-results';

interface ResultRowProps extends EntryRowProps {
  title: string;
  documentIndex: number | undefined;
  words: string[][];
}

function describeMatch(index: SearchIndex, documentIndex: number, spellings: string[]): string {
  const kind = index.kinds[documentIndex];
  const names = index.displayNames[documentIndex].split('\n');
  if (kind === 'term' || kind === 'glossary' || kind === 'formula')
    return SEARCH_TEXT.matchPrefixes[kind] + (names.find((name) => findWord(name, spellings)) ?? names[0]);
  return getExcerpt(index, documentIndex, spellings) ?? SEARCH_TEXT.matchInChoices;
}

/** A match outside the title adds an excerpt, except on a locked row, which shows nothing beyond its title. */
function ResultRow({ documentIndex, words, title, ...rowProps }: ResultRowProps) {
  const styles = useStyles();
  const bankText = useBankText();
  if (documentIndex === undefined) return <EntryRow title={title} {...rowProps} />;

  const renderHighlighted = (text: string) =>
    highlightMatches(text, words).map((segment, index) =>
      segment.isMatch ? (
        <Text key={index} testID="match" style={styles.match}>
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    );
  const unshownWord = rowProps.isLocked ? undefined : words.find((spellings) => !findWord(title, spellings));
  return (
    <EntryRow
      {...rowProps}
      title={renderHighlighted(title)}
      excerpt={
        unshownWord && renderHighlighted(describeMatch(bankText.getSearchIndex(), documentIndex, unshownWord))
      }
    />
  );
}

export function ResultRows({
  results,
  words,
  onOpen,
}: {
  results: SearchResult[];
  words: string[][];
  onOpen: () => void;
}) {
  const getKnowledgeRow = useKnowledgeRows();
  const getProblemRow = useProblemRows('search');
  return (
    <Column gap={8} style={useStyles().rows}>
      {results.map(({ entry, documentIndex }, index) => {
        const row = isKnowledgeItem(entry) ? getKnowledgeRow(entry) : getProblemRow(entry);
        const openResult = () => {
          onOpen();
          row.onPress();
        };
        return (
          <ResultRow key={index} {...row} documentIndex={documentIndex} words={words} onPress={openResult} />
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rows: { marginBottom: -8 },
  match: { fontFamily: FONT_FAMILIES.bold, color: colors.caution, backgroundColor: colors.cautionTint },
}));
