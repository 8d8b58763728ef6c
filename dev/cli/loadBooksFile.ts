// Creates books from a JSON description, through the same services as the screens.
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {Books, openCurrentBooks} from '../../src/database/booksDirectory';
import type {Database} from '../../src/database/database';
import {saveCustomer} from '../../src/services/invoices/customers';
import {saveDraft} from '../../src/services/invoices/drafts';
import {issueDocument} from '../../src/services/invoices/issueDocument';
import {markOverdueInvoices} from '../../src/services/invoices/overdue';
import {recordPayment} from '../../src/services/invoices/payments';
import {
  ReferenceData,
  getCategoryByKey,
  loadReferenceData,
} from '../../src/services/settings/referenceData';
import {BusinessSetup, createBusiness} from '../../src/services/setup/createBusiness';
import {insertTransaction} from '../../src/services/transactions/addTransaction';
import {calculateTaxForCode} from '../../src/services/transactions/tax';
import {requireValue} from '../../src/utils/collections';
import {convertRateToPercent} from '../../src/utils/money';
import {ManualClock, createManualClock} from '../platform/manualClock';
import {NodeStorage, createTemporaryStorage} from '../platform/node/nodeStorage';

const decimalSchema = z.union([z.string(), z.number()]).transform(String);

/** `taxCategory` is needed only for a rate of 0 that is not zero-rated. */
const rateSchema = z.object({
  ratePermille: decimalSchema.optional(),
  taxCategory: z.enum(['S', 'Z', 'E', 'AE', 'O']).optional(),
});

const partySchema = z.object({
  name: z.string(),
  address: z.string().default(''),
  email: z.string().default(''),
  taxId: z.string().default(''),
});

const booksFileSchema = z.object({
  today: z.iso.date(),
  business: partySchema.extend({
    currency: z.string(),
    country: z.string(),
    registrationNumber: z.string().default(''),
    isTaxRegistered: z.boolean().default(false),
    fiscalStartMonth: z.int().default(1),
    fiscalStartDay: z.int().default(1),
  }),
  transactions: z
    .array(
      rateSchema.extend({
        date: z.iso.date(),
        amount: z.int(),
        payee: z.string(),
        category: z.string().nullish(),
      }),
    )
    .default([]),
  invoices: z
    .array(
      z.object({
        customer: partySchema.extend({country: z.string().optional()}),
        issueDate: z.iso.date(),
        dueDate: z.iso.date(),
        lines: z.array(
          rateSchema.extend({description: z.string(), qty: decimalSchema, unitPrice: z.int()}),
        ),
        payments: z.array(z.object({date: z.iso.date(), amount: z.int()})).default([]),
      }),
    )
    .default([]),
});

type BooksFile = z.infer<typeof booksFileSchema>;
type Rate = z.infer<typeof rateSchema>;

export interface LoadedBooks extends Books, NodeStorage {
  /** Set to the file's `today`. */
  clock: ManualClock;
}

const ACCOUNT_ID = 1;

function createTaxCode({
  ratePermille,
  taxCategory,
}: Rate): BusinessSetup['taxCodes'][number] | null {
  if (ratePermille === undefined) {
    return null;
  }
  const category = taxCategory ?? (Number(ratePermille) > 0 ? 'S' : 'Z');
  const code = `Tax ${convertRateToPercent(ratePermille)}%${category === 'S' ? '' : ` ${category}`}`;
  return {code, ratePermille, kind: 'both', category};
}

function listTaxCodes(file: BooksFile): BusinessSetup['taxCodes'] {
  const rates = [...file.transactions, ...file.invoices.flatMap(invoice => invoice.lines)];
  const taxCodes = rates.flatMap(rate => createTaxCode(rate) ?? []);
  return [...new Map(taxCodes.map(taxCode => [taxCode.code, taxCode])).values()];
}

function findTaxCodeId(reference: ReferenceData, rate: Rate): number | null {
  const code = createTaxCode(rate)?.code;
  return [...reference.taxCodes.values()].find(taxCode => taxCode.code === code)?.id ?? null;
}

function getCategoryId(reference: ReferenceData, name: string): number {
  const category = [...reference.categories.values()].find(candidate => candidate.name === name);
  return requireValue(category, `The category "${name}"`).id;
}

function addTransactions(
  database: Database,
  reference: ReferenceData,
  file: BooksFile,
): Promise<void> {
  return database.write(async session => {
    for (const entry of file.transactions) {
      const amount = Math.abs(entry.amount);
      const taxCodeId = findTaxCodeId(reference, entry);
      await insertTransaction(session, reference, {
        accountId: ACCOUNT_ID,
        date: entry.date,
        amount,
        direction: entry.amount < 0 ? 'out' : 'in',
        payee: entry.payee,
        categoryId: entry.category ? getCategoryId(reference, entry.category) : undefined,
        // An entry without a rate has no tax, whatever its category's default.
        tax: {
          taxCodeId,
          taxAmount: calculateTaxForCode(reference, taxCodeId, amount),
          taxSource: 'user',
        },
      });
    }
  });
}

async function addInvoices(
  database: Database,
  reference: ReferenceData,
  file: BooksFile,
): Promise<void> {
  const categoryId = getCategoryByKey(reference, 'sales').id;
  const customerIds = new Map<string, number>();
  for (const {customer, issueDate, dueDate, lines, payments} of file.invoices) {
    const customerId = await saveCustomer(
      database,
      {...customer, country: customer.country ?? file.business.country},
      customerIds.get(customer.name),
    );
    customerIds.set(customer.name, customerId);
    const {id} = await saveDraft(database, {
      kind: 'invoice',
      customerId,
      issueDate,
      dueDate,
      lines: lines.map(line => ({...line, categoryId, taxCodeId: findTaxCodeId(reference, line)})),
    });
    await issueDocument(database, id);
    for (const payment of payments) {
      await recordPayment(database, {...payment, invoiceId: id, accountId: ACCOUNT_ID});
    }
  }
  await database.write(markOverdueInvoices);
}

/** Opens the books that the file at `path` describes, in temporary storage. */
export async function loadBooksFile(path: string): Promise<LoadedBooks> {
  const file = booksFileSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  const clock = createManualClock(file.today);
  const storage = createTemporaryStorage(clock);
  const books = await openCurrentBooks(storage);
  await createBusiness(books.database, {
    ...file.business,
    invoicePrefix: 'INV-',
    nextInvoiceNo: 1,
    taxCodes: listTaxCodes(file),
  });
  const reference = await books.database.read(loadReferenceData);
  await addTransactions(books.database, reference, file);
  await addInvoices(books.database, reference, file);
  return {...storage, ...books, clock};
}
