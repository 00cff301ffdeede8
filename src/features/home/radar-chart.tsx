import Svg, { Circle, Path, Polygon } from 'react-native-svg';
import { useTheme } from '@/hooks/use-theme';
import { PASSING_PERCENT, toPercent, type Score } from '@/rules/score';
import { SUBJECT_IDS, type SubjectId } from '@/rules/subjects';

const GRID_PERCENTS = [20, 40, 80, 100];
const AXES: Record<SubjectId, { x: number; y: number }> = {
  theory: { x: 0, y: -1 },
  power: { x: 1, y: 0 },
  machines: { x: 0, y: 1 },
  law: { x: -1, y: 0 },
};

function formatPoints(getPercent: (subjectId: SubjectId) => number): string {
  return SUBJECT_IDS.map((id) => `${AXES[id].x * getPercent(id)},${AXES[id].y * getPercent(id)}`).join(' ');
}

/** One unit is one percent. The dashed ring is the passing score. */
export function RadarChart({ scores }: { scores: Record<SubjectId, Score> }) {
  const { colors } = useTheme();
  const getPercent = (subjectId: SubjectId) => toPercent(scores[subjectId]);
  return (
    <Svg width="100%" height="100%" viewBox="-108 -108 216 216">
      {GRID_PERCENTS.map((percent) => (
        <Polygon
          key={percent}
          points={formatPoints(() => percent)}
          fill="none"
          stroke={colors.hairline}
          strokeWidth={1.5}
        />
      ))}
      <Path d="M-100 0H100M0 -100V100" stroke={colors.hairline} strokeWidth={1.5} />
      <Polygon
        points={formatPoints(() => PASSING_PERCENT)}
        fill="none"
        stroke={colors.outline}
        strokeDasharray="4 4"
      />
      <Polygon
        points={formatPoints(getPercent)}
        fill={colors.accent}
        fillOpacity={0.2}
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {SUBJECT_IDS.map((id) => (
        <Circle
          key={id}
          cx={AXES[id].x * getPercent(id)}
          cy={AXES[id].y * getPercent(id)}
          r={5}
          fill={scores[id].total > 0 ? colors[id] : colors.outline}
        />
      ))}
    </Svg>
  );
}
