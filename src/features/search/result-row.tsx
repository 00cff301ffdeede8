import { Text } from 'react-native';
import { EntryRow, type EntryRowProps } from '@/components/content/entry-row';
import { FONT_FAMILIES } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-theme';
import { foldText } from '@/rules/search/fold';
import { getExcerpt, highlightMatches } from '@/rules/search/highlight';
import type { SearchResult } from './use-search-results';

interface ResultRowProps extends EntryRowProps {
  title: string;
  match: SearchResult['match'];
}

/** A match outside the title adds an excerpt, except on a locked row, which shows nothing beyond its title. */
export function ResultRow({ match, title, ...rowProps }: ResultRowProps) {
  const styles = useStyles();
  if (!match) return <EntryRow title={title} {...rowProps} />;

  const { document, matchers } = match;
  const renderHighlighted = (text: string) =>
    highlightMatches(text, matchers).map((segment, index) =>
      segment.isMatch ? (
        <Text key={index} testID="match" style={styles.match}>
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    );
  const unshownMatchers = matchers.filter((matchTerm) => !matchTerm(foldText(title)));
  const hasExcerpt = !rowProps.isLocked && unshownMatchers.length > 0;
  return (
    <EntryRow
      {...rowProps}
      title={renderHighlighted(title)}
      excerpt={hasExcerpt && renderHighlighted(getExcerpt(document, unshownMatchers))}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { fontFamily: FONT_FAMILIES.bold, color: colors.caution, backgroundColor: colors.cautionTint },
}));
