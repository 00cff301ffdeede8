import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, GUTTER, RADII } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Row } from './stack';
import { useSingleTap } from './use-single-tap';

interface SheetProps {
  title: string;
  /** Stays in view while the content scrolls. */
  footer: ReactNode;
  /** False dismisses the sheet. */
  visible?: boolean;
  onClose: () => void;
  /** Called once the sheet has gone, which is when iOS can present another modal. */
  onDismiss?: () => void;
  children: ReactNode;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

/** A bottom sheet in a modal, so that it covers the tab bar and system Back closes it. */
export function Sheet({ title, footer, visible = true, onClose, onDismiss, children }: SheetProps) {
  const pressBackdrop = useSingleTap(onClose);
  // Android dismisses a modal at once and sends no event.
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible && Platform.OS === 'android') reportDismissal();
  }, [visible]);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      visible={visible}
      onDismiss={onDismiss}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.scrim, { paddingTop: top + GUTTER }]}>
        <View style={styles.sheetArea}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={pressBackdrop} />
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
            onClose={onClose}
          >
            <BottomSheetScrollView contentContainerStyle={styles.content}>
              <Row spread>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                <IconButton icon="close" label={COMMON_TEXT.close} onPress={onClose} />
              </Row>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        <View style={[styles.footer, { paddingBottom: bottom + 10 }]}>{footer}</View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheetArea: { ...CONTENT_COLUMN, flex: 1, overflow: 'hidden' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: 16 },
  footer: {
    ...CONTENT_COLUMN,
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
