import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getFigurePalette } from '@/constants/colors';
import { COMMON_TEXT } from '@/constants/strings/common';
import { useBankText } from '@/content/bank-loader';
import { useTheme } from '@/hooks/use-theme';
import { listFigurePaths, type Figure } from '@/typesetting/figure';
import { Icon } from '@/components/ui/icon';
import { openFigures } from '@/components/ui/navigation';
import { useCardWidth } from '@/components/ui/use-content-width';
import { Touchable } from '@/components/ui/touchable';

/** The body text size at which a figure is drawn at its authored size. */
const AUTHORED_FONT_SIZE = 15;

/** Fills its parent. */
export function FigureView({ figure }: { figure: Figure }) {
  const { colors } = useTheme();
  const bankText = useBankText();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={figure.viewBox.join(' ')}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {listFigurePaths(figure, bankText.getGlyphs(), getFigurePalette(colors)).map((attributes, index) => (
        <Path key={index} {...attributes} />
      ))}
    </Svg>
  );
}

/** A figure at its authored size, scaled with the text. */
export function SizedFigure({ figureId }: { figureId: string }) {
  const { fontSize } = useTheme().getTextMetrics('body');
  const figure = useBankText().getFigure(figureId);
  const [, , width, height] = figure.viewBox;
  const shownWidth = Math.min(useCardWidth(), (width * fontSize) / AUTHORED_FONT_SIZE);
  return (
    <View
      role="img"
      aria-label={figure.alt}
      style={[styles.frame, { width: shownWidth, height: (shownWidth * height) / width }]}
    >
      <FigureView figure={figure} />
    </View>
  );
}

/** A figure in running text, which opens full screen when tapped. */
export function InlineFigure({ figureId }: { figureId: string }) {
  const { alt } = useBankText().getFigure(figureId);
  return (
    <Touchable
      aria-label={COMMON_TEXT.formatEnlargeFigure(alt)}
      style={styles.target}
      onPress={() => openFigures([figureId])}
    >
      <SizedFigure figureId={figureId} />
      <Icon name="expand-outline" color="inkMuted" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { alignItems: 'flex-end' }, frame: { alignSelf: 'center' } });
