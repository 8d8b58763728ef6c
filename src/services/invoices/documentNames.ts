import type {DocumentKind} from '../../types/invoices';

export const DOCUMENT_NAMES: Record<DocumentKind, string> = {
  invoice: 'Invoice',
  creditNote: 'Credit note',
  quote: 'Quote',
  repeating: 'Repeating invoice',
};
