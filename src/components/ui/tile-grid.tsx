import { chunk } from 'es-toolkit/array';
import type { Tone } from '@/constants/colors';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { IconSquare, type IconName } from './icon';
import { Row } from './stack';
import { Touchable } from './touchable';

/** The longest tile title, in characters. */
const TITLE_LENGTH = 6;

interface Tile {
  icon: IconName;
  tone: Tone;
  title: string;
  value: string;
  onPress: () => void;
}

/** Four tiles in a row, or two rows of two where the text is too large for that. */
export function TileGrid({ tiles }: { tiles: Tile[] }) {
  const styles = useStyles();
  return (
    <Row gap={0} wrap style={styles.grid}>
      {chunk(tiles, 2).map((pair) => (
        <Row key={pair[0].title} gap={0} style={styles.pair}>
          {pair.map(({ icon, tone, title, value, onPress }) => (
            <Touchable key={title} style={styles.tile} onPress={onPress}>
              <IconSquare name={icon} tone={tone} />
              <AppText variant="caption" bold centered style={styles.title}>
                {title}
              </AppText>
              <AppText variant="caption" color="inkMuted">
                {value}
              </AppText>
            </Touchable>
          ))}
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ getTextMetrics }) => ({
  grid: { rowGap: 12 },
  pair: { flexGrow: 1, flexBasis: 2 * TITLE_LENGTH * getTextMetrics('caption').fontSize + 8 },
  tile: { flex: 1, alignItems: 'center' },
  title: { marginTop: 6 },
}));
