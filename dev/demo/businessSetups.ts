import type {BusinessSetup} from '../../src/services/setup/createBusiness';

/** A UK business that is not registered for VAT, so that amounts equal their net amounts. */
export const UNREGISTERED_BUSINESS: BusinessSetup = {
  name: 'Harbour Electrical',
  currency: 'GBP',
  country: 'GB',
  fiscalStartMonth: 4,
  isTaxRegistered: false,
  invoicePrefix: 'INV-',
  nextInvoiceNo: 1,
  address: '4 Quay Street\nWhitby\nYO21 1DN',
  registrationNumber: '01234567',
  taxCodes: [],
};

/** The same business registered for VAT. Its tax codes get the ids 1 to 4. */
export const VAT_REGISTERED_BUSINESS: BusinessSetup = {
  ...UNREGISTERED_BUSINESS,
  isTaxRegistered: true,
  taxId: 'GB123456789',
  taxCodes: [
    {code: 'VAT 20%', ratePermille: '200', kind: 'both', category: 'S'},
    {code: 'VAT 5%', ratePermille: '50', kind: 'both', category: 'S'},
    {code: 'Zero-rated', ratePermille: '0', kind: 'both', category: 'Z'},
    {
      code: 'Exempt',
      ratePermille: '0',
      kind: 'both',
      category: 'E',
      exemptionReason: 'Exempt from VAT',
    },
  ],
};
