import { useTransition } from 'react';
import { SHOP_TEXT } from '@/constants/strings/shop';
import { toastShown } from '@/store/device-slice';
import { synchronizePurchases } from '@/store/purchase-thunks';
import { useAppDispatch } from './use-store';

export function useRestorePurchases() {
  const dispatch = useAppDispatch();
  const [isRestoring, startTransition] = useTransition();
  const restorePurchases = () =>
    startTransition(async () => {
      const outcome = await dispatch(synchronizePurchases('restore'));
      dispatch(toastShown(SHOP_TEXT.outcomes[outcome]));
    });
  return { isRestoring, restorePurchases };
}
