import {PALETTE} from '../../utils/palette';

const {blue, pink, teal, purple, orange, green, grey} = PALETTE;

/** Each row is [key, name, type, ledger code, icon, colour]. */
const ROWS = [
  ['sales', 'Sales', 'income', '4000', 'cash', green],
  ['otherIncome', 'Other income', 'income', '4900', 'cash-plus', teal],
  ['stock', 'Stock and materials', 'expense', '5000', 'package-variant-closed', orange],
  ['contractors', 'Contractors', 'expense', '5100', 'account-hard-hat-outline', teal],
  ['advertising', 'Advertising', 'expense', '6000', 'bullhorn-outline', pink],
  ['bankFees', 'Bank fees', 'expense', '6050', 'bank-outline', grey],
  ['equipment', 'Equipment', 'expense', '6100', 'tools', blue],
  ['insurance', 'Insurance', 'expense', '6150', 'shield-outline', blue],
  ['meals', 'Meals', 'expense', '6200', 'silverware-fork-knife', pink],
  ['office', 'Office', 'expense', '6250', 'printer-outline', blue],
  ['phone', 'Phone and internet', 'expense', '6300', 'cellphone', purple],
  ['postage', 'Postage and shipping', 'expense', '6350', 'truck-outline', orange],
  ['professionalFees', 'Professional fees', 'expense', '6400', 'briefcase-outline', teal],
  ['rent', 'Rent', 'expense', '6450', 'home-outline', purple],
  ['repairs', 'Repairs', 'expense', '6500', 'wrench-outline', orange],
  ['software', 'Software', 'expense', '6550', 'laptop', purple],
  ['taxesAndLicences', 'Taxes and licences', 'expense', '6600', 'file-certificate-outline', grey],
  ['training', 'Training', 'expense', '6650', 'school-outline', green],
  ['travel', 'Travel', 'expense', '6700', 'airplane', blue],
  ['utilities', 'Utilities', 'expense', '6750', 'lightning-bolt-outline', orange],
  ['vehicle', 'Vehicle', 'expense', '6800', 'gas-station-outline', teal],
  ['wages', 'Wages', 'expense', '6850', 'account-group-outline', pink],
  ['transfer', 'Transfer', 'transfer', '1900', 'swap-horizontal', grey],
  ['taxPayments', 'VAT or sales tax payments', 'transfer', '2210', 'percent-outline', purple],
  ['loans', 'Loans', 'transfer', '2500', 'hand-coin-outline', teal],
  [
    'contributions',
    "Owner's contributions",
    'transfer',
    '3100',
    'account-arrow-left-outline',
    green,
  ],
  ['drawings', "Owner's drawings", 'transfer', '3200', 'account-arrow-right-outline', grey],
  ['incomeTax', 'Income tax', 'transfer', '3300', 'scale-balance', grey],
] as const;

export type CategoryKey = (typeof ROWS)[number][0];

export const DEFAULT_CATEGORIES = ROWS.map(([key, name, type, ledgerCode, icon, color]) => ({
  key,
  name,
  type,
  ledgerCode,
  icon,
  color,
}));

/**
 * The categories that start with the standard tax code. The others are often exempt, zero-rated or
 * not reclaimable, so a default would claim tax that was never paid.
 */
export const STANDARD_RATED_KEYS: CategoryKey[] = [
  'sales',
  'stock',
  'advertising',
  'equipment',
  'office',
  'phone',
  'professionalFees',
  'repairs',
  'software',
  'utilities',
  'vehicle',
];
