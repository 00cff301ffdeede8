import { router } from 'expo-router';
import { useState } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Card, Divider, SectionTitle } from '@/components/ui/card';
import { IconSquare, type IconName } from '@/components/ui/icon';
import { MenuRow } from '@/components/ui/menu-row';
import { Screen, TabHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import type { Tone } from '@/constants/colors';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRACTICE_TEXT } from '@/constants/strings/practice';
import { useScreenSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import type { PoolSource } from '@/rules/practice-pools';
import { MOCK_QUESTION_COUNT } from '@/rules/sampling';
import { SUBJECT_IDS } from '@/rules/subjects';
import { selectActiveSubjects, selectPools } from '@/store/selectors';
import { SetupSheet } from './setup-sheet';
import { SubjectCard } from './subject-card';

/** The longest tile title, in characters. */
const TILE_TITLE_LENGTH = 6;

interface PurposeTileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  value: string;
  onPress: () => void;
}

function PurposeTile({ icon, tone, title, value, onPress }: PurposeTileProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.tile} onPress={onPress}>
      <IconSquare name={icon} tone={tone} />
      <AppText variant="caption" bold centered style={styles.tileTitle}>
        {title}
      </AppText>
      <AppText variant="caption" color="inkMuted">
        {value}
      </AppText>
    </Touchable>
  );
}

export function PracticeScreen() {
  const styles = useStyles();
  const pools = useScreenSelector(selectPools);
  const activeSubjects = useScreenSelector(selectActiveSubjects);
  const [setupSource, setSetupSource] = useState<PoolSource | null>(null);

  const describeSource = (source: PoolSource) => ({
    title: COMMON_TEXT.sources[source],
    value: COMMON_TEXT.formatQuestionCount(
      pools[source].filter(({ subjectId }) => activeSubjects.includes(subjectId)).length,
    ),
    onPress: () => setSetupSource(source),
  });

  return (
    <Screen isTab>
      <TabHeader title={COMMON_TEXT.tabs.practice} />
      <ScrollBody>
        <Card style={styles.tiles}>
          <Row gap={0} style={styles.tilePair}>
            <PurposeTile icon="alarm" tone="accent" {...describeSource('due')} />
            <PurposeTile icon="close-circle" tone="wrong" {...describeSource('wrong')} />
          </Row>
          <Row gap={0} style={styles.tilePair}>
            <PurposeTile icon="locate" tone="caution" {...describeSource('weak')} />
            <PurposeTile
              icon="stopwatch"
              tone="right"
              title={COMMON_TEXT.modes.mock}
              value={COMMON_TEXT.formatQuestionCount(MOCK_QUESTION_COUNT)}
              onPress={() => router.navigate('/mock')}
            />
          </Row>
        </Card>
        <SectionTitle>{PRACTICE_TEXT.bySubject}</SectionTitle>
        <Row gap={12} wrap style={styles.subjects}>
          {SUBJECT_IDS.map((subjectId) => (
            <SubjectCard key={subjectId} subjectId={subjectId} />
          ))}
        </Row>
        <Card>
          <MenuRow icon="sparkles" tone="theory" {...describeSource('unanswered')} />
          <Divider />
          <MenuRow icon="bookmark" {...describeSource('bookmark')} />
        </Card>
      </ScrollBody>
      {setupSource && (
        <SetupSheet
          source={setupSource}
          initialSubjectIds={activeSubjects}
          onClose={() => setSetupSource(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ getTextMetrics }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: 8 },
  tilePair: { flexGrow: 1, flexBasis: 2 * TILE_TITLE_LENGTH * getTextMetrics('caption').fontSize + 8 },
  tile: { flex: 1, alignItems: 'center' },
  tileTitle: { marginTop: 6 },
  subjects: { alignItems: 'stretch' },
}));
