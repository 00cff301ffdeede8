import { partition, union } from 'es-toolkit/array';
import { MS_PER_DAY } from './day';
import { getOwnership, getUnlockedScopes, type Product } from './products';
import type { Entitlement, Payment, Purchases } from './user-data';

const MIN_ABSENT_LISTING_COUNT = 3;
const MIN_ABSENCE_MS = 7 * MS_PER_DAY;

export interface Purchase extends Payment {
  /** `pending` is an outstanding payment (konbini, Ask to Buy). Only the App Store lists `revoked` purchases. */
  state: 'purchased' | 'pending' | 'revoked';
}

export interface PurchaseListing {
  purchases: Purchase[];
  /** The references held when the query began. A stale answer says nothing about a payment made meanwhile. */
  queriedRefs: string[];
  /** False for Google Play, where a refund shows only as a lasting absence. */
  listsRevocations: boolean;
  now: number;
}

/** Adds a purchased or pending payment. */
export function addPurchase(
  purchases: Purchases,
  { state, productId, paymentRef, purchasedAt }: Purchase,
): Purchases {
  const isHeld = purchases.entitlements.some(
    (held) => held.paymentRef === paymentRef && held.productId === productId,
  );
  if (state === 'revoked' || isHeld) return purchases;
  const payment = { productId, paymentRef, purchasedAt };
  const pendingPayments = purchases.pendingPayments.filter((other) => other.productId !== productId);
  return state === 'pending'
    ? { ...purchases, pendingPayments: [...pendingPayments, payment] }
    : {
        ...purchases,
        pendingPayments,
        entitlements: [...purchases.entitlements, { ...payment, verified: false }],
      };
}

function listStates({ paymentRef }: Payment, listing: PurchaseListing): Purchase['state'][] {
  return listing.purchases.filter((listed) => listed.paymentRef === paymentRef).map(({ state }) => state);
}

function isOmitted(payment: Payment, listing: PurchaseListing): boolean {
  return listing.queriedRefs.includes(payment.paymentRef) && listStates(payment, listing).length === 0;
}

function trackAbsence({ absence, ...entitlement }: Entitlement, listing: PurchaseListing): Entitlement {
  if (listing.listsRevocations || !isOmitted(entitlement, listing)) return entitlement;
  return {
    ...entitlement,
    absence: { since: absence?.since ?? listing.now, listingCount: (absence?.listingCount ?? 0) + 1 },
  };
}

function isRevoked(entitlement: Entitlement, listing: PurchaseListing): boolean {
  const { absence } = entitlement;
  if (absence)
    return absence.listingCount >= MIN_ABSENT_LISTING_COUNT && listing.now - absence.since >= MIN_ABSENCE_MS;
  const states = listStates(entitlement, listing);
  return states.includes('revoked') && !states.includes('purchased');
}

/** iOS never reports that an Ask to Buy request was declined, so it must not block a new purchase. */
function isApprovalRequest({ paymentRef }: Payment): boolean {
  return paymentRef === '';
}

/** Applies a successful listing. An entitlement is removed only on evidence, which one empty list is not. */
export function applyListing(purchases: Purchases, listing: PurchaseListing): Purchases {
  const [revoked, entitlements] = partition(
    purchases.entitlements.map((entitlement) => trackAbsence(entitlement, listing)),
    (entitlement) => isRevoked(entitlement, listing),
  );
  return listing.purchases.reduce(addPurchase, {
    entitlements,
    pendingPayments: purchases.pendingPayments.filter(
      (payment) => isApprovalRequest(payment) || !isOmitted(payment, listing),
    ),
    revokedProductIds: union(
      purchases.revokedProductIds,
      revoked.map(({ productId }) => productId),
    ),
  });
}

export interface Offer {
  state: 'owned' | 'pending' | 'available';
  warnings: ('unverified' | 'pending' | 'approvalRequested' | 'overlapsOwned' | 'overlapsPending')[];
}

/** Says whether `product` can be bought, and what the learner must know first. */
export function getOffer(product: Product, { entitlements, pendingPayments }: Purchases): Offer {
  const getCoverage = (payments: Payment[]) =>
    getOwnership(product, getUnlockedScopes(payments.map(({ productId }) => productId)));
  const [[ownPayment], otherPayments] = partition(
    pendingPayments,
    ({ productId }) => productId === product.id,
  );
  if (getCoverage(entitlements) === 'owned') {
    const isUnverified = entitlements.some(
      ({ productId, verified }) => productId === product.id && !verified,
    );
    return { state: 'owned', warnings: isUnverified ? ['unverified'] : [] };
  }
  if (ownPayment && !isApprovalRequest(ownPayment)) return { state: 'pending', warnings: ['pending'] };
  const warnings: Offer['warnings'] = [];
  if (ownPayment) warnings.push('approvalRequested');
  if (getCoverage(entitlements) === 'partial') warnings.push('overlapsOwned');
  if (getCoverage(otherPayments) !== 'none') warnings.push('overlapsPending');
  return { state: 'available', warnings };
}
