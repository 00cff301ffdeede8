import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { Card } from './card';
import { Icon, IconSquare, type IconName } from './icon';
import { Column, Row } from './stack';
import { Touchable, type TouchableProps } from './touchable';

interface MenuRowProps extends TouchableProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  value?: string;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function MenuRow({
  icon,
  tone = 'accent',
  title,
  hint,
  value,
  accessory,
  ...touchableProps
}: MenuRowProps) {
  const { hasLargeText } = useTheme();
  const content = (
    <Row gap={12}>
      <IconSquare name={icon} tone={tone} size={hasLargeText ? 32 : 40} />
      <Column fill>
        <Row gap={0} wrap spread>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          {value && (
            <AppText variant="detail" color="inkSoft" selectable={!touchableProps.onPress}>
              {value}
            </AppText>
          )}
        </Row>
        {hint && (
          <AppText variant="caption" color="inkMuted">
            {hint}
          </AppText>
        )}
      </Column>
      {accessory ?? (touchableProps.onPress && <Icon name="chevron-forward" color="inkMuted" size={18} />)}
    </Row>
  );
  return touchableProps.onPress ? <Touchable {...touchableProps}>{content}</Touchable> : content;
}

export function MenuCard(props: MenuRowProps) {
  return (
    <Card style={styles.card}>
      <MenuRow {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
  title: { maxWidth: '100%', paddingRight: 8 },
});
