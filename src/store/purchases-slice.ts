import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate';
import { addPurchase, applyListing, type Purchase, type PurchaseListing } from '@/rules/entitlements';
import { NO_PURCHASES } from '@/rules/user-data';

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState: NO_PURCHASES,
  reducers: {
    purchaseReceived: (state, { payload }: PayloadAction<Purchase>) => addPurchase(current(state), payload),
    listingReceived(state, { payload }: PayloadAction<PurchaseListing>) {
      const purchases = applyListing(current(state), payload);
      // Most listings change nothing, and must not cause a save or recompute every lock.
      return isEqual(purchases, current(state)) ? state : purchases;
    },
    entitlementVerified(state, { payload: paymentRef }: PayloadAction<string>) {
      for (const entitlement of state.entitlements)
        if (entitlement.paymentRef === paymentRef) entitlement.verified = true;
    },
    revocationsAcknowledged(state) {
      state.revokedProductIds = [];
    },
  },
});

export const { purchaseReceived, listingReceived, entitlementVerified, revocationsAcknowledged } =
  purchasesSlice.actions;
