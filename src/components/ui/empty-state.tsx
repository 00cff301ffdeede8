import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COMMON_TEXT } from '@/constants/strings/common';
import { AppText } from './app-text';
import { Button } from './button';
import { IconSquare, type IconName } from './icon';
import { Column } from './stack';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Column gap={12} style={styles.container}>
      <IconSquare name={icon} tone="accent" size={64} />
      <AppText role="heading" variant="heading" centered>
        {title}
      </AppText>
      {message && (
        <AppText variant="detail" color="inkSoft" centered>
          {message}
        </AppText>
      )}
      {children}
    </Column>
  );
}

export function NoMatches({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState icon="search" title={COMMON_TEXT.noMatches}>
      <Button label={COMMON_TEXT.clearFilters} variant="tinted" compact onPress={onClear} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: 12, paddingVertical: 40 },
});
