import { Suspense, use, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SHELL_TEXT } from '@/constants/strings/shell';
import { loadBankText } from '@/content/bank-loader';
import { useTheme } from '@/hooks/use-theme';

function LoadedContent({ children }: { children: ReactNode }) {
  use(loadBankText());
  return children;
}

/** Loads the bank's text, and then renders `children`, which may call `getBankText`. */
export function BankTextBoundary({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const spinner = (
    <ActivityIndicator
      aria-label={SHELL_TEXT.loading}
      color={colors.accent}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.canvas }]}
    />
  );
  return (
    <Suspense fallback={spinner}>
      <LoadedContent>{children}</LoadedContent>
    </Suspense>
  );
}
