import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '@/rules/user-data';
import type { Purchase } from '@/services/billing';

interface PurchasesState {
  entitlements: Entitlement[];
  pendingPurchases: Purchase[];
}

const initialState: PurchasesState = { entitlements: [], pendingPurchases: [] };

function addPurchase(state: PurchasesState, purchase: Purchase): void {
  const { productId, paymentRef, purchasedAt } = purchase;
  state.pendingPurchases = state.pendingPurchases.filter((other) => other.productId !== productId);
  if (purchase.pending) state.pendingPurchases.push(purchase);
  else if (!state.entitlements.some((owned) => owned.paymentRef === paymentRef)) {
    state.entitlements.push({ productId, paymentRef, purchasedAt, verified: false });
  }
}

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    purchaseReceived: (state, { payload }: PayloadAction<Purchase>) => addPurchase(state, payload),
    /**
     * Applies the store's full list. Only the `queriedRefs`, held when the query began, can be revoked,
     * so that a stale answer never removes a purchase made meanwhile.
     */
    ownershipReported(state, { payload }: PayloadAction<{ purchases: Purchase[]; queriedRefs: string[] }>) {
      const listedRefs = payload.purchases.map(({ paymentRef }) => paymentRef);
      state.entitlements = state.entitlements.filter(
        ({ paymentRef }) => listedRefs.includes(paymentRef) || !payload.queriedRefs.includes(paymentRef),
      );
      // StoreKit neither lists an Ask to Buy request nor gives it a reference.
      state.pendingPurchases = state.pendingPurchases.filter(({ paymentRef }) => paymentRef === '');
      for (const purchase of payload.purchases) addPurchase(state, purchase);
    },
    entitlementVerified(state, { payload: paymentRef }: PayloadAction<string>) {
      const entitlement = state.entitlements.find((owned) => owned.paymentRef === paymentRef);
      if (entitlement) entitlement.verified = true;
    },
  },
});

export const { purchaseReceived, ownershipReported, entitlementVerified } = purchasesSlice.actions;
