import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { COMMON_TEXT } from '@/constants/strings/common';
import type { Score } from '@/rules/score';
import { AppText } from './app-text';
import { Icon } from './icon';
import { ProgressBar } from './progress-bar';
import { Row } from './stack';
import { Touchable } from './touchable';

interface ScoreBarProps {
  label: string;
  score: Score;
  color: ColorName;
  threshold?: number;
  onPress?: () => void;
}

export function ScoreBar({ label, score: { earned, total }, color, threshold, onPress }: ScoreBarProps) {
  const content = (
    <>
      <Row>
        <AppText variant="detail" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" style={styles.score}>
          {COMMON_TEXT.formatFraction(earned, total)}
        </AppText>
        {onPress && <Icon name="chevron-forward" color="inkMuted" size={16} />}
      </Row>
      <ProgressBar fraction={earned / total} threshold={threshold} color={color} height={6} />
    </>
  );
  return onPress ? (
    <Touchable style={styles.bar} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.bar}>{content}</View>
  );
}

const styles = StyleSheet.create({ bar: { gap: 4 }, label: { flexGrow: 1 }, score: { flexShrink: 0 } });
