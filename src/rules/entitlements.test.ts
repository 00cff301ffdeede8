import { MS_PER_DAY } from './day';
import { addPurchase, applyListing, getOffer } from './entitlements';
import { COMPLETE_PACK, PRODUCTS } from './products';
import { NO_PURCHASES } from './user-data';

const purchase = { productId: COMPLETE_PACK.id, paymentRef: 'token', purchasedAt: 1, state: 'purchased' };
const owned = addPurchase(NO_PURCHASES, purchase);
const pending = addPurchase(NO_PURCHASES, { ...purchase, state: 'pending' });
const awaitingApproval = addPurchase(NO_PURCHASES, { ...purchase, paymentRef: '', state: 'pending' });

/** Applies each `[day, purchases]` listing in turn. */
function applyListings(initial, platform, ...listings) {
  return listings.reduce(
    (state, [day, purchases = []]) =>
      applyListing(state, {
        purchases,
        queriedRefs: ['token', ''],
        listsRevocations: platform === 'ios',
        now: day * MS_PER_DAY,
      }),
    initial,
  );
}

test.each([
  ['ios', 'empty listings for a month', [[0], [10], [30]]],
  ['android', 'one empty listing', [[0]]],
  ['android', 'three empty listings within a week', [[0], [3], [6]]],
  ['android', 'two empty listings a month apart', [[0], [30]]],
  ['android', 'empty listings that a full one interrupts', [[0], [4], [5, [purchase]], [8]]],
])('on %s an entitlement survives %s', (platform, _title, listings) => {
  expect(applyListings(owned, platform, ...listings)).toMatchObject({
    entitlements: [{ productId: COMPLETE_PACK.id }],
    revokedProductIds: [],
  });
});

test.each([
  ['ios', 'a revoked transaction', [[0, [{ ...purchase, state: 'revoked' }]]]],
  ['android', 'three empty listings over seven days', [[0], [3], [7]]],
])('on %s an entitlement is removed and reported after %s', (platform, _title, listings) => {
  expect(applyListings(owned, platform, ...listings)).toMatchObject({
    entitlements: [],
    revokedProductIds: [COMPLETE_PACK.id],
  });
});

test('on Android a pending payment ends when a listing omits it', () => {
  expect(applyListings(pending, 'android', [0]).pendingPayments).toEqual([]);
});

test('an Ask to Buy request survives a listing, which never contains it', () => {
  expect(applyListings(awaitingApproval, 'ios', [0]).pendingPayments).toHaveLength(1);
});

test('a pending product cannot be bought again', () => {
  expect(getOffer(COMPLETE_PACK, pending).state).toBe('pending');
});

test('a product that awaits approval stays available behind a warning', () => {
  expect(getOffer(COMPLETE_PACK, awaitingApproval)).toEqual({
    state: 'available',
    warnings: ['approvalRequested'],
  });
});

test('a pack that a pending payment covers warns of the overlap', () => {
  expect(
    getOffer(
      PRODUCTS.find(({ kind }) => kind === 'q_all'),
      pending,
    ).warnings,
  ).toEqual(['overlapsPending']);
});
