import type {Posting} from '../../types';

/** The user's name for each kind of record in the ledger. */
export const SOURCE_LABELS: Record<Posting['source'], string> = {
  transaction: 'Transaction',
  openingBalance: 'Opening balance',
  invoice: 'Invoice',
  void: 'Voided',
  payment: 'Payment',
  creditNote: 'Credit note',
  writeOff: 'Write-off',
};
