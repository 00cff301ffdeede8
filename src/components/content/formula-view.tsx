import Svg, { Path } from 'react-native-svg';
import { getBankText } from '@/content/bank-loader';
import { buildFormulaPath, measureFormula, UNITS_PER_EM } from '@/typesetting/rich-text';

/** TeX letters look smaller than kanji of the same size. */
const MATH_SCALE = 1.1;
/** The distance from the middle of a line of Noto Sans JP down to its baseline, in em. */
const BASELINE_OFFSET_EM = 0.436;
const MARGIN_PX = 2;

function getPixelsPerUnit(fontSize: number): number {
  return (fontSize * MATH_SCALE) / UNITS_PER_EM;
}

/** Rounds up, because the native `Svg` truncates its size to whole pixels. */
export function getFormulaWidth(math: string, fontSize: number): number {
  return Math.ceil(measureFormula(math).width * getPixelsPerUnit(fontSize)) + MARGIN_PX;
}

/** The view is symmetric about the middle of the text line, so centring it in a row aligns the baselines. */
export function FormulaView({ math, fontSize, color }: { math: string; fontSize: number; color: string }) {
  const { ascent, depth } = measureFormula(math);
  const scale = getPixelsPerUnit(fontSize);
  const baselineOffset = fontSize * BASELINE_OFFSET_EM;
  const width = getFormulaWidth(math, fontSize);
  const halfHeight =
    Math.ceil(Math.max(ascent * scale - baselineOffset, depth * scale + baselineOffset)) + MARGIN_PX;
  const viewBox = [-MARGIN_PX / 2, -halfHeight - baselineOffset, width, 2 * halfHeight].map(
    (pixels) => pixels / scale,
  );
  return (
    <Svg width={width} height={2 * halfHeight} viewBox={viewBox.join(' ')}>
      <Path d={buildFormulaPath(math, getBankText().glyphs)} fill={color} />
    </Svg>
  );
}
