import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { GUTTER, RADII } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { IconSquare, type IconName } from './icon';
import { Row } from './stack';

export interface DialogProps {
  icon: IconName;
  /** `wrong` marks a destructive confirmation. */
  tone?: Tone;
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  /** Shows that the confirmed action is running, and takes no tap meanwhile. */
  busy?: boolean;
  onShow?: () => void;
  onConfirm?: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog({
  icon,
  tone = 'accent',
  title,
  message,
  confirmLabel,
  cancelLabel,
  busy,
  onShow,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={onShow}
      aria-label={title}
      onRequestClose={() => !busy && onCancel()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
          <Card style={styles.card}>
            <View style={styles.icon}>
              <IconSquare name={icon} tone={tone} size={56} />
            </View>
            <AppText role="heading" variant="heading" centered>
              {title}
            </AppText>
            {message && (
              <AppText variant="detail" color="inkSoft" style={styles.message}>
                {message}
              </AppText>
            )}
            {children}
            <Row wrap>
              <Button
                label={cancelLabel ?? COMMON_TEXT.cancel}
                variant="neutral"
                fill
                disabled={busy}
                onPress={onCancel}
              />
              {onConfirm && (
                <Button
                  label={confirmLabel ?? COMMON_TEXT.save}
                  variant={tone === 'wrong' ? 'danger' : 'primary'}
                  fill
                  busy={busy}
                  onPress={onConfirm}
                />
              )}
            </Row>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 56,
  },
  card: { width: '100%', maxWidth: 400, padding: 20, borderRadius: RADII.sheet },
  icon: { alignSelf: 'center', borderRadius: RADII.pill, overflow: 'hidden' },
  message: { padding: 12, borderRadius: RADII.icon, backgroundColor: colors.inset },
}));
