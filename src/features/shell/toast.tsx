import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/app-text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { CONTENT_COLUMN, GUTTER, RADII } from '@/constants/layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { toastDismissed } from '@/store/device-slice';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and pinned footers. */
const BOTTOM_OFFSET = 88;

export function Toast() {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useAppSelector((state) => state.device.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, toast]);

  return (
    <View role="status" style={[styles.layer, { bottom: bottom + BOTTOM_OFFSET }]}>
      {toast && (
        <AppText variant="label" color="canvas" style={styles.toast}>
          {toast.message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { ...CONTENT_COLUMN, position: 'absolute', paddingHorizontal: GUTTER, pointerEvents: 'none' },
  toast: {
    alignSelf: 'center',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.control,
    backgroundColor: colors.ink,
  },
}));
