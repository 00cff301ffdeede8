import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { CONTENT_COLUMN, GUTTER, RADII } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SHELL_TEXT } from '@/constants/strings/shell';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { storageProblemsChanged, toastDismissed } from '@/store/device-slice';
import { saveUserData } from '@/store/progress-thunks';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and pinned footers. */
const BOTTOM_OFFSET = 88;

/** Shows the current toast and any storage problem above every screen. */
export function Notifications() {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useAppSelector((state) => state.device.toast);
  const { saveFailed, damaged } = useAppSelector((state) => state.device.storageProblems);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, toast]);

  return (
    <View style={[styles.layer, { bottom: bottom + BOTTOM_OFFSET }]}>
      {saveFailed && (
        <Notice icon="alert-circle" tone="wrong" message={SHELL_TEXT.saveFailed}>
          <Button
            label={COMMON_TEXT.retry}
            variant="plain"
            compact
            onPress={() => dispatch(saveUserData())}
          />
        </Notice>
      )}
      {damaged && (
        <Notice message={SHELL_TEXT.damaged}>
          <Button
            label={COMMON_TEXT.close}
            variant="plain"
            compact
            onPress={() => dispatch(storageProblemsChanged({ damaged: false }))}
          />
        </Notice>
      )}
      {toast && (
        <AppText role="status" variant="label" color="canvas" style={styles.toast}>
          {toast.message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    gap: 8,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  toast: {
    alignSelf: 'center',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));
