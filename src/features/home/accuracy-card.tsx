import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { useScreenSelector } from '@/hooks/use-store';
import { PASS_MARK_PERCENT, toPercent } from '@/rules/score';
import { getLastExemptYear } from '@/rules/settings';
import { SUBJECT_IDS, type SubjectId } from '@/rules/subjects';
import { selectSettings, selectSubjectScores, selectToday } from '@/store/selectors';
import { RadarChart } from './radar-chart';

export function AccuracyCard() {
  const scores = useScreenSelector(selectSubjectScores);
  const settings = useScreenSelector(selectSettings);
  const today = useScreenSelector(selectToday);

  const renderAxisLabel = (subjectId: SubjectId, separator: string) => (
    <AppText
      testID="radar-label"
      variant="label"
      color={scores[subjectId].totalCount > 0 ? subjectId : 'inkMuted'}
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
        {HOME_TEXT.formatRadarLegend(PASS_MARK_PERCENT)}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  middleRow: { justifyContent: 'center' },
  label: { minWidth: 52, flexShrink: 0 },
  chart: { flex: 1, maxWidth: 180, height: 170 },
});
