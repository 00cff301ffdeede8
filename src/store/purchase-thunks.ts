import { getBillingFailure, type BillingFailure } from '@/services/billing';
import type { AppThunk } from './create-store';
import { storeOperationChanged, type StoreOperation } from './device-slice';
import { reconcileActiveSession } from './progress-thunks';
import { entitlementVerified, listingReceived, purchaseReceived } from './purchases-slice';
import { settingsChanged } from './settings-slice';

export type StoreOutcome =
  'purchased' | 'pending' | 'restored' | 'nothingToRestore' | 'busy' | BillingFailure;

/** An entitlement that cannot be verified stays usable, and the next synchronization retries it. */
function verifyEntitlements(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    for (const { paymentRef, verified } of getState().purchases.entitlements) {
      if (!verified && (await billing.verify(paymentRef).catch(() => false)))
        dispatch(entitlementVerified(paymentRef));
    }
  };
}

/** Brings the purchases in line with the store. An unreachable store changes nothing. */
export function synchronizePurchases(query: 'restore' | 'listPurchases'): AppThunk<Promise<StoreOutcome>> {
  return async (dispatch, getState, { billing }) => {
    const { entitlements, pendingPayments } = getState().purchases;
    const queriedRefs = [...entitlements, ...pendingPayments].map(({ paymentRef }) => paymentRef);
    try {
      const purchases = await billing[query]();
      dispatch(
        listingReceived({
          purchases,
          queriedRefs,
          listsRevocations: billing.listsRevocations,
          now: Date.now(),
        }),
      );
      dispatch(reconcileActiveSession());
      await dispatch(verifyEntitlements());
      return purchases.some(({ state }) => state === 'purchased') ? 'restored' : 'nothingToRestore';
    } catch (error) {
      return getBillingFailure(error);
    }
  };
}

/** Runs one payment or restore at a time, whichever screen is open. */
function runStoreOperation(
  operation: StoreOperation,
  runThunk: AppThunk<Promise<StoreOutcome>>,
): AppThunk<Promise<StoreOutcome>> {
  return async (dispatch, getState) => {
    if (getState().device.storeOperation) return 'busy';
    dispatch(storeOperationChanged(operation));
    try {
      return await dispatch(runThunk);
    } finally {
      dispatch(storeOperationChanged(null));
    }
  };
}

export function buyProduct(productId: string): AppThunk<Promise<StoreOutcome>> {
  return runStoreOperation({ kind: 'purchase', productId }, async (dispatch, getState, { billing }) => {
    try {
      const purchase = await billing.purchase(productId);
      dispatch(purchaseReceived(purchase));
      await dispatch(verifyEntitlements());
      return purchase.state === 'revoked' ? 'declined' : purchase.state;
    } catch (error) {
      const failure = getBillingFailure(error);
      if (failure !== 'alreadyOwned') return failure;
      await dispatch(synchronizePurchases('restore'));
      return getState().purchases.entitlements.some((held) => held.productId === productId)
        ? 'restored'
        : failure;
    }
  });
}

/** Restores purchases, and adopts `restoreCode` if the store answers. */
export function restorePurchases(restoreCode?: string): AppThunk<Promise<StoreOutcome>> {
  return runStoreOperation({ kind: 'restore' }, async (dispatch) => {
    const outcome = await dispatch(synchronizePurchases('restore'));
    if (restoreCode && (outcome === 'restored' || outcome === 'nothingToRestore'))
      dispatch(settingsChanged({ restoreCode }));
    return outcome;
  });
}
