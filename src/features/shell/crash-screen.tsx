import { router, type ErrorBoundaryProps } from 'expo-router';
import { MessageScreen } from '@/components/ui/message-screen';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SHELL_TEXT } from '@/constants/strings/shell';
import { resetBankLoader } from '@/content/bank-loader';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const returnHome = async () => {
    resetBankLoader();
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
