import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { AppText } from './app-text';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { useAnnouncement } from './use-announcement';

interface IconLineProps {
  icon: IconName;
  tone: Tone;
  message: string;
}

export function IconLine({ icon, tone, message }: IconLineProps) {
  return (
    <Row style={styles.line}>
      <Icon name={icon} color={tone} size={22} />
      <AppText variant="detail">{message}</AppText>
    </Row>
  );
}

export function Notice({
  message,
  icon = 'information-circle',
  tone = 'caution',
  children,
}: Partial<IconLineProps> & { message: string; children?: ReactNode }) {
  useAnnouncement(message);
  return (
    <Card role="alert" tone={tone} style={styles.notice}>
      <IconLine icon={icon} tone={tone} message={message} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  notice: { gap: 0, padding: 12, borderRadius: RADII.control },
});
