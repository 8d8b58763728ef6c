import type {Business} from '../../types';

/** Returns whether the seller's invoices must show its tax number and the customer's address. */
export function issuesTaxInvoices(seller: Pick<Business, 'isTaxRegistered' | 'country'>): boolean {
  // US sales tax cannot be reclaimed, so no invoice has to prove it.
  return seller.isTaxRegistered && seller.country !== 'US';
}
