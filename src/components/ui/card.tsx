import { View, type ViewProps } from 'react-native';
import type { Tone } from '@/constants/colors';
import { CARD_PADDING, RADII } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './stack';

interface CardProps extends ViewProps {
  title?: string;
  icon?: IconName;
  note?: string;
  /** Tints the whole card. */
  tone?: Tone;
}

export function Card({ title, icon, note, tone, style, children, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      style={[styles.card, tone ? { backgroundColor: colors[`${tone}Tint`] } : styles.raised, style]}
      {...viewProps}
    >
      {title && (
        <Row>
          {icon && <Icon name={icon} color={tone ?? 'accent'} />}
          <AppText role="heading" color={tone} bold style={styles.title}>
            {title}
          </AppText>
          {note && (
            <AppText variant="caption" color="inkMuted">
              {note}
            </AppText>
          )}
        </Row>
      )}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="heading" style={useStyles().sectionTitle}>
      {children}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  card: { gap: 12, padding: CARD_PADDING, borderRadius: RADII.card },
  raised: { backgroundColor: colors.surface, boxShadow: cardShadow },
  title: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.hairline },
  sectionTitle: { marginTop: 4, marginHorizontal: 4 },
}));
