import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { getBillingFailure, type BillingFailure, type Listing } from '@/services/billing';
import { synchronizePurchases } from '@/store/purchase-thunks';

/** Loads prices and reconciles purchases, again whenever connectivity changes. Neither field is set while loading. */
export function useListings() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [loadCount, setLoadCount] = useState(0);
  const [result, setResult] = useState<{ listings?: Listing[]; failure?: BillingFailure }>({});

  useEffect(() => billing.subscribe(() => setLoadCount((count) => count + 1)), [billing]);

  useEffect(() => {
    let isCurrent = true;
    // A price enables its button, so it shows only once pending payments are known.
    Promise.all([billing.listProducts(), dispatch(synchronizePurchases('listPurchases'))]).then(
      ([listings]) => isCurrent && setResult({ listings }),
      (error: unknown) => isCurrent && setResult({ failure: getBillingFailure(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, dispatch, loadCount]);

  const reloadListings = () => {
    setResult({});
    setLoadCount(loadCount + 1);
  };
  return { ...result, reloadListings };
}
