import { partition } from 'es-toolkit/array';
import { router } from 'expo-router';
import { useState } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { NoMatches } from '@/components/ui/empty-state';
import { EntryRow } from '@/components/content/entry-row';
import { FieldChips } from '@/components/content/field-chips';
import { SubjectChips } from '@/components/content/filter-chips';
import { FilterSheet } from '@/components/ui/filter-sheet';
import { Screen, TabHeader } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column, Row } from '@/components/ui/stack';
import { VirtualList } from '@/components/ui/virtual-list';
import { COMMON_TEXT } from '@/constants/strings/common';
import { KNOWLEDGE_TEXT } from '@/constants/strings/knowledge';
import { catalog } from '@/content/catalog';
import { useKnowledgeRows } from '@/hooks/use-entry-rows';
import { matchesSelection } from '@/rules/collections';
import type { KnowledgeKind } from '@/rules/content';
import type { SubjectId } from '@/rules/subjects';
import { MASTERY_LEVELS, type Mastery } from '@/rules/user-data';

interface KnowledgeFilters {
  subjectIds: SubjectId[];
  fieldIds: string[];
  masteryLevels: Mastery[];
}

const KINDS: KnowledgeKind[] = ['basic', 'keypoint'];
const NO_FILTERS: KnowledgeFilters = { subjectIds: [], fieldIds: [], masteryLevels: [] };

export function KnowledgeScreen() {
  const getKnowledgeRow = useKnowledgeRows();
  const [kind, setKind] = useState<KnowledgeKind>('basic');
  const [filters, setFilters] = useState(NO_FILTERS);
  const clearFilters = () => setFilters(NO_FILTERS);
  const selectSubjects = (subjectIds: SubjectId[]) => setFilters({ ...filters, subjectIds, fieldIds: [] });

  const matchingRows = catalog.knowledge
    .filter(
      (item) =>
        item.kind === kind &&
        matchesSelection(filters.subjectIds, item.subjectId) &&
        matchesSelection(filters.fieldIds, item.fieldId),
    )
    .map(getKnowledgeRow)
    .filter(({ state }) => matchesSelection(filters.masteryLevels, state));
  const rows = partition(matchingRows, ({ isLocked }) => !isLocked).flat();

  const header = (
    <Column gap={8}>
      <Row wrap>
        <Button
          label={KNOWLEDGE_TEXT.formulaSheet}
          icon="infinite"
          variant="tinted"
          compact
          fill
          onPress={() => router.navigate('/formulas')}
        />
        <Button
          label={COMMON_TEXT.mnemonic}
          icon="musical-notes"
          variant="tinted"
          compact
          fill
          onPress={() => router.navigate('/mnemonics')}
        />
      </Row>
      <SegmentedControl
        title={KNOWLEDGE_TEXT.kind}
        hideTitle
        values={KINDS}
        getLabel={(value) => COMMON_TEXT.knowledgeKinds[value]}
        selected={kind}
        onChange={setKind}
      />
      <SubjectChips selection={filters.subjectIds} onChange={selectSubjects} />
      <AppText variant="caption" color="inkMuted">
        {COMMON_TEXT.formatResultCount(rows.length, rows.filter(({ isLocked }) => isLocked).length)}
      </AppText>
    </Column>
  );

  return (
    <Screen isTab>
      <TabHeader title={COMMON_TEXT.tabs.knowledge}>
        <FilterSheet
          activeCount={Object.values(filters).flat().length}
          resultCount={rows.length}
          onClear={clearFilters}
        >
          <ChipGroup
            title={KNOWLEDGE_TEXT.mastery}
            values={MASTERY_LEVELS}
            getLabel={(level) => COMMON_TEXT.masteryLevels[level]}
            selection={filters.masteryLevels}
            onChange={(masteryLevels) => setFilters({ ...filters, masteryLevels })}
          />
          <SubjectChips
            title={COMMON_TEXT.subject}
            selection={filters.subjectIds}
            onChange={selectSubjects}
          />
          <FieldChips
            subjectIds={filters.subjectIds}
            selection={filters.fieldIds}
            onChange={(fieldIds) => setFilters({ ...filters, fieldIds })}
          />
        </FilterSheet>
      </TabHeader>
      <VirtualList
        data={rows}
        resetKey={filters}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoMatches onClear={clearFilters} />}
        renderItem={({ item }) => <EntryRow {...item} />}
      />
    </Screen>
  );
}
