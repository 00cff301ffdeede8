import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getFigurePalette } from '@/constants/colors';
import { COMMON_TEXT } from '@/constants/strings/common';
import { getBankText } from '@/content/bank-loader';
import { useTheme } from '@/hooks/use-theme';
import { listFigurePaths, type Figure } from '@/typesetting/figure';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';

/** The body text size at which a figure is drawn at its authored size. */
const AUTHORED_FONT_SIZE = 14;

/** Fills its parent. */
export function FigureView({ figure }: { figure: Figure }) {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={figure.viewBox.join(' ')}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {listFigurePaths(figure, getBankText().glyphs, getFigurePalette(colors)).map((attributes, index) => (
        <Path key={index} {...attributes} />
      ))}
    </Svg>
  );
}

/** A figure in running text, which opens full screen when tapped. */
export function InlineFigure({ figureId }: { figureId: string }) {
  const { fontSize } = useTheme().getTextMetrics('body');
  const figure = getBankText().getFigure(figureId);
  const [, , width, height] = figure.viewBox;
  return (
    <Touchable
      aria-label={COMMON_TEXT.formatEnlargeFigure(figure.alt)}
      onPress={() => router.navigate({ pathname: '/diagram', params: { figureId } })}
    >
      <View style={[styles.frame, { maxWidth: (width * fontSize) / AUTHORED_FONT_SIZE }]}>
        <View style={{ aspectRatio: width / height }}>
          <FigureView figure={figure} />
        </View>
      </View>
      <Row gap={4} style={styles.hint}>
        <Icon name="expand-outline" color="inkMuted" size={14} />
        <AppText variant="caption" color="inkMuted">
          {COMMON_TEXT.enlarge}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center' },
  hint: { alignSelf: 'flex-end' },
});
