import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { GRADIENTS, type GradientName } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { Badge } from './badge';
import { IconSquare, type IconName } from './icon';
import { Column, Row } from './stack';
import { useContentWidth } from './use-content-width';

/** The card's padding, and the icon with its gap. */
const TITLE_INSET = 100;

export function GradientCard({
  gradient = 'accent',
  style,
  ...viewProps
}: ViewProps & { gradient?: GradientName }) {
  return <LinearGradient colors={GRADIENTS[gradient]} style={[styles.card, style]} {...viewProps} />;
}

interface HeroCardProps {
  gradient?: GradientName;
  icon: IconName;
  title: string;
  subtitle: string;
  facts?: string[];
  children?: ReactNode;
}

export function HeroCard({ gradient, icon, title, subtitle, facts, children }: HeroCardProps) {
  const fitsOneLine =
    title.length * useTheme().getTextMetrics('title').fontSize <= useContentWidth() - TITLE_INSET;
  return (
    <GradientCard gradient={gradient}>
      <Row gap={12}>
        <IconSquare name={icon} size={48} />
        <Column gap={2} fill>
          <AppText role="heading" variant={fitsOneLine ? 'title' : 'heading'} color="onAction">
            {title}
          </AppText>
          <AppText variant="detail" color="onAction">
            {subtitle}
          </AppText>
        </Column>
      </Row>
      {children}
      {facts && (
        <Row wrap>
          {facts.map((fact) => (
            <Badge key={fact} label={fact} />
          ))}
        </Row>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 20, borderRadius: RADII.sheet, boxShadow: '0 4px 6px rgba(0, 0, 0, 0.1)' },
});
