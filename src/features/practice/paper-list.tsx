import { Fragment, useState } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { MenuCard, MenuRow } from '@/components/ui/menu-row';
import { openResult, openStore } from '@/components/ui/navigation';
import { IconLine } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { COMMON_TEXT } from '@/constants/strings/common';
import { MOCK_TEXT } from '@/constants/strings/mock';
import { catalog, listProblems } from '@/content/catalog';
import { getPaperTitle } from '@/content/titles';
import { useStartSession } from '@/hooks/use-start-session';
import { useAppSelector } from '@/hooks/use-store';
import type { Paper } from '@/rules/content';
import { toDate } from '@/rules/day';
import { listElectiveIds, PAPER_FORMATS } from '@/rules/papers';
import type { SubjectId } from '@/rules/subjects';
import { selectReviewStates } from '@/store/selectors';
import { selectPaperResults } from '@/store/study-selectors';
import { useSessionSheet } from './use-session-sheet';

const TEXT = MOCK_TEXT.paper;

function usePaperResults(paper: Paper) {
  return useAppSelector(selectPaperResults).filter((result) => result.paper === paper);
}

function PaperSheet({ paper, onClose }: { paper: Paper; onClose: () => void }) {
  const results = usePaperResults(paper);
  const { sheetProps, closeAndRun, requestSession } = useSessionSheet(onClose);
  const rules = TEXT.listRules(
    PAPER_FORMATS[paper.subjectId].minutes,
    listElectiveIds(paper.passageIds).length > 0,
  );
  const startPaper = () =>
    requestSession({ mode: 'paper', source: 'subject', problems: listProblems(paper.passageIds) });
  return (
    <Sheet
      title={getPaperTitle(paper)}
      footer={<Button label={COMMON_TEXT.start} onPress={startPaper} />}
      {...sheetProps}
    >
      {rules.map((rule) => (
        <IconLine key={rule} icon="checkmark-circle" tone="right" message={rule} />
      ))}
      {results.map(({ session, score }) => (
        <MenuRow
          key={session.id}
          icon="clipboard"
          tone={paper.subjectId}
          title={COMMON_TEXT.formatDate(toDate(session.attempts[0].day))}
          value={COMMON_TEXT.formatPoints(score.earned)}
          hint={COMMON_TEXT.formatElapsed(session.elapsedMs)}
          onPress={() => closeAndRun(() => openResult(session.id))}
        />
      ))}
    </Sheet>
  );
}

function PaperRow({ paper, isLocked, onPress }: { paper: Paper; isLocked: boolean; onPress: () => void }) {
  const states = useAppSelector(selectReviewStates);
  const points = usePaperResults(paper).map(({ score }) => score.earned);
  const unlockedIcon = points.length > 0 ? 'checkmark-done' : paper.sealed ? 'mail' : 'document-text';
  return (
    <MenuRow
      testID={paper.id}
      icon={isLocked ? 'lock-closed' : unlockedIcon}
      tone={isLocked ? 'neutral' : paper.subjectId}
      title={COMMON_TEXT.formatPaperNumber(paper.number)}
      value={isLocked ? COMMON_TEXT.locked : TEXT.formatScores(points)}
      hint={TEXT.formatSeen(paper.passageIds.filter((id) => states.has(id)).length, paper.passageIds.length)}
      onPress={onPress}
    />
  );
}

export function PaperList({ subjectId, isLocked }: { subjectId: SubjectId; isLocked: boolean }) {
  const startSession = useStartSession();
  const [openPaper, setOpenPaper] = useState<Paper | null>(null);
  const freePassages = catalog.passages.filter(
    (passage) => passage.subjectId === subjectId && passage.trialFree,
  );
  return (
    <>
      {isLocked && (
        <MenuCard
          icon="play"
          title={TEXT.trySample}
          hint={freePassages[0].title}
          onPress={() => startSession({ mode: 'practice', source: 'subject', problems: freePassages })}
        />
      )}
      {[false, true].map((sealed) => {
        const { title, note } = sealed ? TEXT.sealedPapers : TEXT.openPapers;
        return (
          <Card key={title} title={title} style={{ gap: 8 }}>
            <AppText variant="caption" color="inkMuted">
              {note}
            </AppText>
            {catalog.papers
              .filter((paper) => paper.subjectId === subjectId && paper.sealed === sealed)
              .map((paper) => (
                <Fragment key={paper.id}>
                  <Divider />
                  <PaperRow
                    paper={paper}
                    isLocked={isLocked}
                    onPress={() => (isLocked ? openStore(`questions.${subjectId}`) : setOpenPaper(paper))}
                  />
                </Fragment>
              ))}
          </Card>
        );
      })}
      {openPaper && <PaperSheet paper={openPaper} onClose={() => setOpenPaper(null)} />}
    </>
  );
}
