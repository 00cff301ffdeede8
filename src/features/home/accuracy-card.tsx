import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { PROGRESS_TEXT } from '@/constants/strings/progress';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { useAppSelector } from '@/hooks/use-store';
import { PASSING_PERCENT, toPercent } from '@/rules/score';
import { getLastExemptYear, listExemptSubjects } from '@/rules/settings';
import { SUBJECT_IDS, type SubjectId } from '@/rules/subjects';
import { selectSettings, selectToday } from '@/store/selectors';
import { selectReadiness, selectSubjectScores } from '@/store/study-selectors';
import { RadarChart } from './radar-chart';

function ReadinessLine() {
  const readiness = useAppSelector(selectReadiness);
  return (
    <Touchable testID="readiness" onPress={() => router.navigate('/progress')}>
      <Row spread>
        <AppText variant="label">{PROGRESS_TEXT.readiness.title}</AppText>
        <Row gap={0}>
          <AppText variant="caption" color="accent" bold>
            {PROGRESS_TEXT.title}
          </AppText>
          <Icon name="chevron-forward" color="accent" size={16} />
        </Row>
      </Row>
      <Row gap={0}>
        {SUBJECT_IDS.map((subjectId) => {
          const { recent } = readiness[subjectId];
          return (
            <Column key={subjectId} fill>
              <AppText variant="heading" color={recent.total > 0 ? subjectId : 'inkMuted'} centered>
                {COMMON_TEXT.formatPercent(recent.total > 0 ? toPercent(recent) : null)}
              </AppText>
              <AppText variant="caption" color="inkMuted" centered>
                {`${COMMON_TEXT.subjects[subjectId]} ${COMMON_TEXT.formatQuestionCount(recent.total)}`}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Touchable>
  );
}

export function AccuracyCard() {
  const scores = useAppSelector(selectSubjectScores);
  const settings = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);

  const renderAxisLabel = (subjectId: SubjectId, separator: string) => (
    <AppText
      testID="radar-label"
      variant="label"
      color={scores[subjectId].total > 0 ? subjectId : 'inkMuted'}
      centered
      style={styles.label}
    >
      {`${COMMON_TEXT.subjects[subjectId]}${separator}${toPercent(scores[subjectId])}%`}
    </AppText>
  );

  return (
    <Card title={HOME_TEXT.accuracy} icon="analytics">
      <View>
        {renderAxisLabel('theory', ' ')}
        <Row gap={0} style={styles.middleRow}>
          {renderAxisLabel('law', '\n')}
          <View style={styles.chart}>
            <RadarChart scores={scores} />
          </View>
          {renderAxisLabel('power', '\n')}
        </Row>
        {renderAxisLabel('machines', ' ')}
      </View>
      <AppText variant="caption" color="inkMuted" centered>
        {HOME_TEXT.formatRadarLegend(PASSING_PERCENT)}
      </AppText>
      {SUBJECT_IDS.map((subjectId) => {
        const lastYear = getLastExemptYear(settings, subjectId, today);
        return lastYear === null ? null : (
          <Badge
            key={subjectId}
            icon="ribbon"
            tone={subjectId}
            large
            label={`${COMMON_TEXT.subjects[subjectId]} ${COMMON_TEXT.formatExemption(lastYear)}`}
          />
        );
      })}
      {listExemptSubjects(settings, today).length === SUBJECT_IDS.length && (
        <AppText variant="caption" color="inkMuted">
          {SETTINGS_TEXT.passes.allExempt}
        </AppText>
      )}
      <Divider />
      <ReadinessLine />
    </Card>
  );
}

const styles = StyleSheet.create({
  middleRow: { justifyContent: 'center' },
  label: { minWidth: 52, flexShrink: 0 },
  chart: { flex: 1, maxWidth: 180, height: 170 },
});
