import { router, type ErrorBoundaryProps } from 'expo-router';
import { MessageScreen } from '@/components/ui/message-screen';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SHELL_TEXT } from '@/constants/strings/shell';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const returnHome = async () => {
    router.replace('/');
    await retry();
  };
  return (
    <MessageScreen
      icon="alert-circle"
      {...SHELL_TEXT.crashed}
      actionLabel={COMMON_TEXT.goHome}
      onAction={returnHome}
    />
  );
}
