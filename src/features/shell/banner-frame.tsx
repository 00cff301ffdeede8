import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { CONTENT_COLUMN, GUTTER } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SHELL_TEXT } from '@/constants/strings/shell';
import { getProductName } from '@/content/titles';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { PRODUCTS } from '@/rules/products';
import { dataLossReported, examDiscardReported } from '@/store/device-slice';
import { saveUserData } from '@/store/progress-thunks';
import { revocationsAcknowledged } from '@/store/purchases-slice';
import { describeDataLoss } from './describe-data-loss';

/** Returns the most urgent message about the learner's data or purchases. */
function useBanner() {
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector((state) => state.device.hasSaveFailed);
  const dataLoss = useAppSelector((state) => state.device.dataLoss);
  const wasExamDiscarded = useAppSelector((state) => state.device.wasExamDiscarded);
  const revokedIds = useAppSelector((state) => state.purchases.revokedProductIds);

  if (dataLoss)
    return {
      message: describeDataLoss(dataLoss),
      actionLabel: COMMON_TEXT.close,
      onAction: () => dispatch(dataLossReported(null)),
    };
  if (revokedIds.length > 0 || wasExamDiscarded) {
    const names = PRODUCTS.filter(({ id }) => revokedIds.includes(id)).map(getProductName);
    return {
      message:
        (names.length > 0 ? SHELL_TEXT.formatRevocation(names) : '') +
        (wasExamDiscarded ? SHELL_TEXT.examDiscarded : ''),
      actionLabel: COMMON_TEXT.close,
      onAction: () => {
        dispatch(revocationsAcknowledged());
        dispatch(examDiscardReported(false));
      },
    };
  }
  return hasSaveFailed
    ? {
        message: SHELL_TEXT.saveFailed,
        actionLabel: COMMON_TEXT.retry,
        onAction: () => dispatch(saveUserData()),
      }
    : null;
}

/** Shows a banner above `children` and in the layout flow, so that it covers nothing. */
export function BannerFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useBanner();
  useAnnouncement(banner?.message);
  return (
    <>
      {banner && (
        <View testID="banner" role="alert" style={[styles.banner, { paddingTop: insets.top }]}>
          <Row gap={0} style={styles.content}>
            <Column fill>
              <AppText variant="caption">{banner.message}</AppText>
            </Column>
            <Button label={banner.actionLabel} variant="plain" compact onPress={banner.onAction} />
          </Row>
        </View>
      )}
      <SafeAreaInsetsContext value={banner ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { backgroundColor: colors.cautionTint },
  content: { ...CONTENT_COLUMN, paddingLeft: GUTTER, paddingVertical: 6 },
}));
