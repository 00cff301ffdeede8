import { partition } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { FieldChips } from '@/components/content/field-chips';
import { MnemonicText } from '@/components/content/study-aids';
import { SubjectControl } from '@/components/content/subject-control';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { NoMatches } from '@/components/ui/empty-state';
import { LinkRow } from '@/components/ui/link-row';
import { Screen, StackHeader } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { VirtualList } from '@/components/ui/virtual-list';
import { COMMON_TEXT } from '@/constants/strings/common';
import { KNOWLEDGE_TEXT } from '@/constants/strings/knowledge';
import { useBankText } from '@/content/bank-loader';
import { catalog } from '@/content/catalog';
import { useLessonLinks } from '@/hooks/use-entry-rows';
import { useAppSelector } from '@/hooks/use-store';
import { matchesSelection } from '@/rules/collections';
import type { KnowledgeItem } from '@/rules/content';
import { selectActiveSubjects } from '@/store/selectors';
import { FormulaList } from './lesson-cards';

interface ReferenceListProps {
  items: KnowledgeItem[];
  renderContent: (item: KnowledgeItem) => ReactNode;
}

/** One card per lesson, by subject and field. A locked lesson comes last and shows only its title. */
function ReferenceList({ items, renderContent }: ReferenceListProps) {
  const getLessonLink = useLessonLinks();
  const [firstSubjectId] = useAppSelector(selectActiveSubjects);
  const [filter, setFilter] = useState({ subjectId: firstSubjectId, fieldIds: [] as string[] });
  const { subjectId, fieldIds } = filter;
  const matches = items.filter(
    (item) => item.subjectId === subjectId && matchesSelection(fieldIds, item.fieldId),
  );

  const header = (
    <Column gap={8}>
      <SubjectControl selected={subjectId} onChange={(id) => setFilter({ subjectId: id, fieldIds: [] })} />
      <FieldChips
        subjectIds={[subjectId]}
        selection={fieldIds}
        onChange={(ids) => setFilter({ subjectId, fieldIds: ids })}
      />
    </Column>
  );

  const renderCard = (item: KnowledgeItem) => {
    const link = getLessonLink(item);
    return (
      <Card testID="reference-card" style={{ gap: 8, paddingTop: 4, paddingBottom: link.isLocked ? 4 : 16 }}>
        <LinkRow label={item.title} {...link} />
        {!link.isLocked && renderContent(item)}
      </Card>
    );
  };

  return (
    <VirtualList
      data={partition(matches, (item) => !getLessonLink(item).isLocked).flat()}
      resetKey={filter}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoMatches onClear={() => setFilter({ subjectId, fieldIds: [] })} />}
      renderItem={({ item }) => renderCard(item)}
    />
  );
}

export function FormulasScreen() {
  const [isConcealed, setIsConcealed] = useState(false);
  return (
    <Screen>
      <StackHeader
        title={KNOWLEDGE_TEXT.formulaSheet}
        trailing={
          <Chip
            label={KNOWLEDGE_TEXT.recall.title}
            checked={isConcealed}
            onPress={() => setIsConcealed(!isConcealed)}
          />
        }
      />
      <ReferenceList
        items={catalog.knowledge.filter(({ formulaCount }) => formulaCount > 0)}
        renderContent={(item) => <FormulaList item={item} isConcealed={isConcealed} />}
      />
    </Screen>
  );
}

export function MnemonicsScreen() {
  const bankText = useBankText();
  const renderMnemonic = (item: KnowledgeItem) => {
    const { mnemonic } = bankText.getTopicBody(item.id);
    return mnemonic && <MnemonicText mnemonic={mnemonic} />;
  };
  return (
    <Screen>
      <StackHeader title={COMMON_TEXT.mnemonic} />
      <ReferenceList
        items={catalog.knowledge.filter(({ hasMnemonic }) => hasMnemonic)}
        renderContent={renderMnemonic}
      />
    </Screen>
  );
}
