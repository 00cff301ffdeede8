import { useNetworkState } from 'expo-network';
import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/use-services';
import { getBillingFailure, type BillingFailure, type Listing } from '@/services/billing';

/** Loads prices, again whenever connectivity changes. Neither field is set during the first load. */
export function useListings() {
  const { billing } = useServices();
  const { isConnected } = useNetworkState();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ listings?: Listing[]; failure?: BillingFailure }>({});

  useEffect(() => {
    let isCurrent = true;
    billing.listProducts().then(
      (listings) => isCurrent && setResult({ listings }),
      (error: unknown) => isCurrent && setResult({ failure: getBillingFailure(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isConnected, retryCount]);

  return { ...result, reloadListings: () => setRetryCount(retryCount + 1) };
}
