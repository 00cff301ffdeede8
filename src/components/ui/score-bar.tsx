import type { ColorName } from '@/constants/colors';
import { COMMON_TEXT } from '@/constants/strings/common';
import type { Score } from '@/rules/score';
import { AppText } from './app-text';
import { Icon } from './icon';
import { ProgressBar } from './progress-bar';
import { Column, Row } from './stack';
import { Touchable } from './touchable';

interface ScoreBarProps {
  label: string;
  score: Score;
  color: ColorName;
  threshold?: number;
  onPress?: () => void;
}

export function ScoreBar({ label, score: { earned, total }, color, threshold, onPress }: ScoreBarProps) {
  const bar = (
    <Row>
      <Column gap={4} fill>
        <Row spread>
          <AppText variant="detail">{label}</AppText>
          <AppText variant="label" style={{ flexShrink: 0 }}>
            {COMMON_TEXT.formatFraction(earned, total)}
          </AppText>
        </Row>
        <ProgressBar fraction={earned / total} threshold={threshold} color={color} height={6} />
      </Column>
      {onPress && <Icon name="chevron-forward" color="inkMuted" size={18} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{bar}</Touchable> : bar;
}
