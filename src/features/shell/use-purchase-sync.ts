import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useServices } from '@/hooks/use-services';
import { synchronizePurchases } from '@/store/purchase-thunks';
import { selectIsForeground } from '@/store/selectors';

/** Picks up confirmed payments, refunds and failed verifications: at launch, on resume, on store events and when the network returns. */
export function usePurchaseSync(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  useEffect(() => {
    if (!isForeground) return;
    const queryStore = () => void dispatch(synchronizePurchases('listPurchases'));
    queryStore();
    return billing.subscribe(queryStore);
  }, [billing, dispatch, isForeground]);
}
