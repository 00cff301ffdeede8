import { Card } from '@/components/ui/card';
import { openLesson } from '@/components/ui/navigation';
import { TileGrid } from '@/components/ui/tile-grid';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SHOP_TEXT } from '@/constants/strings/shop';
import { catalog, PROBLEMS_BY_KIND } from '@/content/catalog';
import { useStartSession } from '@/hooks/use-start-session';
import type { Entry, ProblemKind } from '@/rules/content';
import type { SubjectId } from '@/rules/subjects';

const SAMPLE_SIZES: Record<ProblemKind, number> = { question: 1, passage: 1, term: 5 };

export function SamplesCard({ subjectId }: { subjectId: SubjectId }) {
  const startSession = useStartSession();
  const isSample = (entry: Entry) => entry.subjectId === subjectId && entry.trialFree;
  const [lesson] = catalog.knowledge.filter((item) => isSample(item) && item.kind === 'keypoint');
  const describeSample = (kind: ProblemKind) => {
    const problems = PROBLEMS_BY_KIND[kind].filter(isSample).slice(0, SAMPLE_SIZES[kind]);
    return {
      title: COMMON_TEXT.problemKinds[kind],
      value: COMMON_TEXT.formatProblemCount(kind, problems.length),
      onPress: () => startSession({ mode: 'practice', source: 'subject', problems }),
    };
  };
  return (
    <Card testID="samples" title={SHOP_TEXT.samples} icon="gift" note={COMMON_TEXT.subjects[subjectId]}>
      <TileGrid
        tiles={[
          { icon: 'create', tone: 'accent', ...describeSample('question') },
          { icon: 'document-text', tone: 'theory', ...describeSample('passage') },
          {
            icon: 'book',
            tone: 'right',
            title: COMMON_TEXT.tabs.knowledge,
            value: SHOP_TEXT.oneLesson,
            onPress: () => openLesson(lesson.id),
          },
          { icon: 'flash', tone: 'caution', ...describeSample('term') },
        ]}
      />
    </Card>
  );
}
