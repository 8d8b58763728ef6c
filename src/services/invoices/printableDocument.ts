import type {Session} from '../../database/database';
import type {Party, SalesDocument, Seller} from '../../types/invoices';
import {loadBusiness} from '../settings/referenceData';
import {loadCustomer} from './customers';
import {loadDocument} from './documentStore';
import {copyParty, copySeller} from './issueDocument';

/** A document with everything that its PDF and XML show. */
export interface PrintableDocument extends SalesDocument {
  buyer: Party;
  seller: Seller;
  /** The invoice that a credit note corrects. */
  creditedInvoice: Pick<SalesDocument, 'number' | 'issueDate'> | null;
}

const NO_BUYER: Party = {name: '', email: '', address: '', country: '', taxId: ''};

export async function loadCurrentParties(
  session: Session,
  customerId: number | null,
): Promise<{buyer: Party; seller: Seller}> {
  return {
    buyer: customerId === null ? NO_BUYER : copyParty(await loadCustomer(session, customerId)),
    seller: copySeller(await loadBusiness(session)),
  };
}

/** An issued document has the parties as they were at issue, and a draft has today's. */
export async function loadPrintableDocument(
  session: Session,
  id: number,
): Promise<PrintableDocument> {
  const salesDocument = await loadDocument(session, id);
  const {kind, originId, customerId, buyer, seller} = salesDocument;
  return {
    ...salesDocument,
    ...(buyer && seller ? {buyer, seller} : await loadCurrentParties(session, customerId)),
    creditedInvoice:
      kind === 'creditNote' && originId !== null ? await loadDocument(session, originId) : null,
  };
}

export function splitAddress(address: string): string[] {
  return address
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '');
}

/** Greece and Northern Ireland have VAT prefixes that differ from their country codes. */
const OTHER_VAT_PREFIXES: Record<string, string> = {GR: 'EL', GB: 'XI'};

/** Returns the party's tax ID when it is a VAT number, which starts with its country's prefix. */
export function getVatNumber({taxId, country}: Party): string | null {
  const compactId = taxId.replace(/\s/g, '').toUpperCase();
  const prefix = compactId.slice(0, 2);
  const hasPrefix = prefix === country || prefix === OTHER_VAT_PREFIXES[country];
  return hasPrefix && compactId.length > 2 ? compactId : null;
}
