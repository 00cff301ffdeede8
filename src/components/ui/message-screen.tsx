import { router } from 'expo-router';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SHELL_TEXT } from '@/constants/strings/shell';
import type { Scope } from '@/rules/products';
import { Button } from './button';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { openStore } from './navigation';
import { Screen, StackHeader, TabHeader } from './screen';
import { ScrollBody } from './scroll-body';

export interface MessageScreenProps extends EmptyStateProps {
  canGoBack?: boolean;
  actionLabel?: string;
  onAction?: () => void;
}

export function MessageScreen({ canGoBack, actionLabel, onAction, ...emptyStateProps }: MessageScreenProps) {
  return (
    <Screen footer={actionLabel && <Button label={actionLabel} onPress={onAction} />}>
      {canGoBack ? <StackHeader title={COMMON_TEXT.appName} /> : <TabHeader title={COMMON_TEXT.appName} />}
      <ScrollBody>
        <EmptyState {...emptyStateProps} />
      </ScrollBody>
    </Screen>
  );
}

export function NotFoundScreen() {
  return (
    <MessageScreen
      icon="compass"
      {...SHELL_TEXT.notFound}
      canGoBack
      actionLabel={COMMON_TEXT.goHome}
      onAction={() => router.dismissTo('/')}
    />
  );
}

export function LockedScreen({ scope }: { scope: Scope }) {
  return (
    <MessageScreen
      icon="lock-closed"
      {...SHELL_TEXT.locked}
      canGoBack
      actionLabel={COMMON_TEXT.viewStore}
      onAction={() => openStore(scope)}
    />
  );
}
