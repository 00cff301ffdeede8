import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, GUTTER, MIN_TARGET_SIZE } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { goBack } from './navigation';
import { Row } from './stack';

interface ScreenProps {
  /** The tab bar already clears the bottom inset. */
  isTab?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ isTab, footer, children }: ScreenProps) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingRight: right, paddingLeft: left }]}>
      {children}
      <View style={[Boolean(footer) && styles.footer, !isTab && { paddingBottom: bottom }]}>
        {footer && <View style={styles.footerContent}>{footer}</View>}
      </View>
    </View>
  );
}

export function HeaderBar({ children }: { children: ReactNode }) {
  return <Row style={useStyles().header}>{children}</Row>;
}

export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <HeaderBar>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
    </HeaderBar>
  );
}

export function StackHeader({
  title,
  leading,
  trailing,
}: {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <HeaderBar>
      {leading ?? <IconButton icon="chevron-back" label={COMMON_TEXT.back} onPress={goBack} />}
      <AppText role="heading" bold centered style={styles.title}>
        {title}
      </AppText>
      <Row style={styles.trailing}>{trailing}</Row>
    </HeaderBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: { ...CONTENT_COLUMN, minHeight: 60, paddingHorizontal: GUTTER, paddingVertical: 8 },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TARGET_SIZE },
  footer: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  footerContent: { ...CONTENT_COLUMN, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10 },
}));
