import { RichTextView } from '@/components/content/rich-text-view';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/gradient-card';
import { openPapers } from '@/components/ui/navigation';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { COMMON_TEXT } from '@/constants/strings/common';
import { GUIDE_TEXT } from '@/constants/strings/guide';
import { PAPER_FORMATS } from '@/rules/papers';
import { SUBJECT_IDS } from '@/rules/subjects';
import type { RichText } from '@/typesetting/rich-text';

const TIME_ROWS = [
  GUIDE_TEXT.timeHeader,
  ...SUBJECT_IDS.map((id) => [
    COMMON_TEXT.subjects[id],
    ...GUIDE_TEXT.formatTimeCells(PAPER_FORMATS[id].minutes, PAPER_FORMATS[id].passageCount),
  ]),
];

const SECTIONS = [
  { ...GUIDE_TEXT.format, icon: 'document-text' },
  { ...GUIDE_TEXT.points, icon: 'stats-chart', rows: GUIDE_TEXT.pointRows },
  { ...GUIDE_TEXT.times, icon: 'stopwatch', rows: TIME_ROWS },
  { ...GUIDE_TEXT.passingScore, icon: 'flag' },
  { ...GUIDE_TEXT.subjectPasses, icon: 'ribbon' },
  { ...GUIDE_TEXT.calculator, icon: 'calculator' },
] as const;

function createTable(rows: string[][]): RichText {
  return [{ kind: 'table', rows: rows.map((row) => row.map((text) => [{ text }])) }];
}

export function GuideScreen() {
  return (
    <Screen footer={<Button label={GUIDE_TEXT.openPapers} onPress={() => openPapers()} />}>
      <StackHeader title={GUIDE_TEXT.title} />
      <ScrollBody>
        <HeroCard icon="school" {...GUIDE_TEXT.hero} />
        {SECTIONS.map((section) => (
          <Card key={section.title} title={section.title} icon={section.icon}>
            {'rows' in section && <RichTextView text={createTable(section.rows)} />}
            <AppText variant="detail">{section.text}</AppText>
          </Card>
        ))}
        <AppText variant="caption" color="inkMuted">
          {GUIDE_TEXT.notice}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
