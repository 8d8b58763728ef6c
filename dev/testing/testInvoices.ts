import type {Books} from '../../src/database/booksDirectory';
import {listCustomers, saveCustomer} from '../../src/services/invoices/customers';
import {DraftInput, saveDraft} from '../../src/services/invoices/drafts';
import {issueDocument} from '../../src/services/invoices/issueDocument';
import {recordPayment} from '../../src/services/invoices/payments';
import type {LineInput} from '../../src/services/invoices/pricing';
import {getCategoryByKey, loadReferenceData} from '../../src/services/settings/referenceData';
import type {Payment} from '../../src/types';
import type {SalesDocument} from '../../src/types/invoices';
import {FIRST_ACCOUNT_ID, TEST_TODAY} from './testBooks';

export interface TestDocumentInput extends Partial<Omit<DraftInput, 'lines'>> {
  customerName?: string;
  lines?: Partial<LineInput>[];
}

/**
 * Saves a draft invoice to "Brook Café", dated today and due in 30 days, with `input` applied. A line
 * defaults to 3 × 19.99 with tax code 1, which makes 71.96 in VAT_REGISTERED_BUSINESS.
 */
export async function createTestDraft(
  {database}: Pick<Books, 'database'>,
  {customerName = 'Brook Café', lines = [{}], ...input}: TestDocumentInput = {},
): Promise<SalesDocument> {
  const categoryId = getCategoryByKey(await database.read(loadReferenceData), 'sales').id;
  const [customer] = await database.read(session => listCustomers(session, customerName));
  const details = {email: 'accounts@example.com', address: '9 Mill Lane\nYork', country: 'GB'};
  const defaultLine = {description: 'Socket', qty: '3', unitPrice: 1999, categoryId, taxCodeId: 1};
  return saveDraft(database, {
    kind: 'invoice',
    customerId: customer?.id ?? (await saveCustomer(database, {name: customerName, ...details})),
    issueDate: TEST_TODAY,
    dueDate: '2027-04-14',
    lines: lines.map(line => ({...defaultLine, ...line})),
    ...input,
  });
}

/** Issues the draft of `createTestDraft`. */
export async function issueTestDocument(
  books: Pick<Books, 'database'>,
  input: TestDocumentInput = {},
): Promise<SalesDocument> {
  return issueDocument(books.database, (await createTestDraft(books, input)).id);
}

/** Records a payment with a new deposit in the first account. */
export function payTestInvoice(
  {database}: Pick<Books, 'database'>,
  invoiceId: number,
  amount: number,
  date = TEST_TODAY,
): Promise<Payment> {
  return recordPayment(database, {invoiceId, amount, date, accountId: FIRST_ACCOUNT_ID});
}
