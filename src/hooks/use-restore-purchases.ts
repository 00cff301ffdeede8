import { SHOP_TEXT } from '@/constants/strings/shop';
import { toastShown } from '@/store/device-slice';
import { restorePurchases } from '@/store/purchase-thunks';
import { useAppDispatch } from './use-store';

/** Returns a function that restores purchases, adopting `restoreCode` if given, and shows the outcome. */
export function useRestorePurchases() {
  const dispatch = useAppDispatch();
  return async (restoreCode?: string) => {
    const outcome = await dispatch(restorePurchases(restoreCode));
    dispatch(toastShown(SHOP_TEXT.outcomes[outcome]));
  };
}
