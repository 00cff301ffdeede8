import { useEffect } from 'react';
import { useAppStore } from '@/hooks/use-store';
import { COMPLETE_PACK } from '@/rules/products';
import { replaceProgress } from '@/store/progress-thunks';
import { selectToday } from '@/store/selectors';
import type { FakeBilling } from './fake-billing';
import { PaymentSheet } from './payment-sheet';
import { createSampleHistory } from './sample-history';

/** Shows the test payment sheet, and gives the debugger console `loadSampleHistory(dayCount)`. */
export function DevTools({ fakeBilling }: { fakeBilling: FakeBilling }) {
  const store = useAppStore();
  useEffect(() => {
    const loadSampleHistory = async (dayCount: number) => {
      await fakeBilling.grantProduct(COMPLETE_PACK.id);
      await store.dispatch(
        replaceProgress(createSampleHistory(dayCount, selectToday(store.getState()), Math.random)),
      );
    };
    Object.assign(globalThis, { loadSampleHistory });
  }, [fakeBilling, store]);
  return <PaymentSheet />;
}
