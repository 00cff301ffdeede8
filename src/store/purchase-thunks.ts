import { getBillingFailure, type BillingFailure } from '@/services/billing';
import type { AppThunk } from './create-store';
import { entitlementVerified, ownershipReported, purchaseReceived } from './purchases-slice';

export type PurchaseOutcome = 'purchased' | 'pending' | BillingFailure;
export type RestoreOutcome = 'restored' | 'nothingToRestore' | BillingFailure;

/** An entitlement that cannot be verified stays usable, and the next synchronization retries it. */
function verifyEntitlements(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    for (const { paymentRef, verified } of getState().purchases.entitlements) {
      if (!verified && (await billing.verify(paymentRef).catch(() => false)))
        dispatch(entitlementVerified(paymentRef));
    }
  };
}

export function buyProduct(productId: string): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    try {
      const purchase = await billing.purchase(productId);
      dispatch(purchaseReceived(purchase));
      await dispatch(verifyEntitlements());
      return purchase.pending ? 'pending' : 'purchased';
    } catch (error) {
      return getBillingFailure(error);
    }
  };
}

/** Brings entitlements in line with the store. An unreachable store changes nothing. */
export function synchronizePurchases(query: 'restore' | 'listPurchases'): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, { billing }) => {
    const queriedRefs = getState().purchases.entitlements.map(({ paymentRef }) => paymentRef);
    try {
      dispatch(ownershipReported({ purchases: await billing[query](), queriedRefs }));
    } catch (error) {
      return getBillingFailure(error);
    }
    await dispatch(verifyEntitlements());
    return getState().purchases.entitlements.length > 0 ? 'restored' : 'nothingToRestore';
  };
}
