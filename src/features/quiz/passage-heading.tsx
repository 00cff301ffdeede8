import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldBadge } from '@/components/content/field-badge';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import type { Passage } from '@/rules/content';
import { BLANK_POINTS, getPaperSection } from '@/rules/papers';
import { ElectiveControl } from './elective-control';

export function PassageHeading({
  passage,
  isExam,
  children,
}: {
  passage: Passage;
  isExam: boolean;
  children: ReactNode;
}) {
  const section = getPaperSection(passage.paperIndex);
  return (
    <Column gap={6} style={styles.heading}>
      <Row>
        <Row fill>
          {isExam ? (
            <Badge
              tone={passage.subjectId}
              label={QUIZ_TEXT.passage.formatSection(section, BLANK_POINTS[section] * passage.keys.length)}
            />
          ) : (
            <FieldBadge entry={passage} />
          )}
        </Row>
        {children}
      </Row>
      {isExam && <ElectiveControl problemId={passage.id} />}
      <AppText role="heading" variant="heading">
        {isExam
          ? `${COMMON_TEXT.formatProblemNumber(passage.paperIndex + 1)}  ${passage.title}`
          : passage.title}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 6, marginBottom: -6 } });
