import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { openStore } from '@/components/ui/navigation';
import { ScoreBar } from '@/components/ui/score-bar';
import { Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { catalog, listSubjectQuestions } from '@/content/catalog';
import { useSettings } from '@/hooks/use-settings';
import { useAppSelector } from '@/hooks/use-store';
import { tallyScore } from '@/rules/score';
import { selectFirstAttempts } from '@/store/selectors';
import { selectFinishedTrialSubject } from '@/store/study-selectors';

const TEXT = HOME_TEXT.trialSummary;

/** Shows, once per subject, how its free questions went and what its pack adds. */
export function TrialSummaryCard() {
  const [{ dismissedTrialSummaries }, updateSettings] = useSettings();
  const firstAttempts = useAppSelector(selectFirstAttempts);
  const subjectId = useAppSelector(selectFinishedTrialSubject);
  if (!subjectId) return null;

  const questions = listSubjectQuestions(subjectId);
  const freeQuestions = questions.filter(({ trialFree }) => trialFree);
  const paperCount = catalog.papers.filter((paper) => paper.subjectId === subjectId).length;
  const dismissSummary = () =>
    updateSettings({ dismissedTrialSummaries: [...dismissedTrialSummaries, subjectId] });
  const viewPack = () => {
    dismissSummary();
    openStore(`questions.${subjectId}`);
  };

  return (
    <Card
      testID="trial-summary"
      title={TEXT.formatTitle(COMMON_TEXT.subjects[subjectId], freeQuestions.length)}
      icon="flag"
    >
      <AppText variant="caption" color="inkMuted">
        {TEXT.legend}
      </AppText>
      {catalog.fields.map(({ id, name }) => {
        const score = tallyScore(
          freeQuestions
            .filter(({ fieldId }) => fieldId === id)
            .map((question) => Boolean(firstAttempts.get(question.id)?.correct)),
        );
        return score.total > 0 && <ScoreBar key={id} label={name} score={score} color={subjectId} />;
      })}
      <AppText variant="detail">
        {TEXT.formatOffer(questions.length - freeQuestions.length, paperCount)}
      </AppText>
      <Row>
        <Button label={COMMON_TEXT.close} variant="neutral" compact onPress={dismissSummary} />
        <Button label={TEXT.viewPack} compact fill onPress={viewPack} />
      </Row>
    </Card>
  );
}
