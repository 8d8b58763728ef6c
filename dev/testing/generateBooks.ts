// Seeded books with every kind of record, created through the services.
import fc from 'fast-check';
import type {Books} from '../../src/database/booksDirectory';
import type {Database} from '../../src/database/database';
import {loadDocument} from '../../src/services/invoices/documentStore';
import {getOutstanding} from '../../src/services/invoices/outstanding';
import {recordPayment, recordRefund} from '../../src/services/invoices/payments';
import {voidDocument} from '../../src/services/invoices/voidDocument';
import {writeOffInvoice} from '../../src/services/invoices/writeOffs';
import {saveAccount} from '../../src/services/settings/accounts';
import {ReferenceData, loadReferenceData} from '../../src/services/settings/referenceData';
import {saveTransaction} from '../../src/services/transactions/saveTransaction';
import type {Allocation} from '../../src/services/transactions/transactionDraft';
import type {SalesDocument} from '../../src/types/invoices';
import {requireValue} from '../../src/utils/collections';
import {IsoDate, addDays} from '../../src/utils/dates';
import type {ManualClock} from '../platform/manualClock';
import {addTestTransaction} from './testBooks';
import {issueTestDocument} from './testInvoices';

export const GENERATED_RANGE = {from: '2026-01-01', to: '2027-03-15'};

/** Names with the characters that have a meaning in a journal, a CSV file or HTML. */
const NAMES = [
  'Paper Co',
  'Brook Café',
  '=SUM(A1:A9)',
  '* (Fuel) ; date:2001-01-01 | Stop',
  'Smith,  "Jones"\n    assets:cash  5',
  '<b>Mill</b> & Sons',
];

const TRANSACTION_KINDS = ['category', 'uncategorised', 'split', 'transfer'] as const;

const INVOICE_OUTCOMES = [
  'unpaid',
  'partPaid',
  'paid',
  'overpaidDeposit',
  'void',
  'credited',
  'voidCreditNote',
  'refunded',
  'refundDue',
  'bankFee',
  'badDebt',
] as const;

const index = fc.nat(999);
const amount = fc.integer({min: 100, max: 500_000});
const date = fc.nat(390).map(dayCount => addDays(GENERATED_RANGE.from, dayCount));
const name = fc.constantFrom(...NAMES);

const transactionPlan = fc.record({
  date,
  name,
  amount,
  oppositeAmount: amount,
  direction: fc.constantFrom('in' as const, 'out' as const),
  accountIndex: index,
  taxCodeIndex: index,
});

const invoicePlan = fc.record({
  date,
  name,
  accountIndex: index,
  lines: fc.array(
    fc.record({qty: fc.constantFrom('1', '3', '1.15'), unitPrice: amount, taxCodeIndex: index}),
    {minLength: 1, maxLength: 3},
  ),
});

type Sample<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type ClockedBooks = Pick<Books, 'database'> & {clock: ManualClock};

function pickId(rows: Map<number, unknown>, rowIndex: number): number {
  return requireValue([...rows.keys()][rowIndex % rows.size], `Row ${rowIndex}`);
}

function pickTaxCodeId({taxCodes}: ReferenceData, taxCodeIndex: number): number | null {
  return [...taxCodes.keys()][taxCodeIndex % (taxCodes.size + 1)] ?? null;
}

/** Direction and category are independent, so some of these transactions are refunds. */
async function addPlannedTransaction(
  database: Database,
  reference: ReferenceData,
  kind: (typeof TRANSACTION_KINDS)[number],
  plan: Sample<typeof transactionPlan> & {categoryIndex: number},
): Promise<void> {
  const categoryId = pickId(reference.categories, plan.categoryIndex);
  const taxCodeId = pickTaxCodeId(reference, plan.taxCodeIndex);
  const oppositeLine = {
    amount: -plan.oppositeAmount,
    categoryId: pickId(reference.categories, plan.taxCodeIndex),
    taxCodeId: pickTaxCodeId(reference, plan.taxCodeIndex + 1),
  };
  const allocations: Record<typeof kind, Allocation> = {
    category: {kind: 'category', categoryId},
    uncategorised: {kind: 'automatic'},
    split: {
      kind: 'split',
      lines: [{amount: plan.amount + plan.oppositeAmount, categoryId, taxCodeId}, oppositeLine],
    },
    transfer: {kind: 'transfer', accountId: pickId(reference.accounts, plan.accountIndex + 1)},
  };
  await saveTransaction(database, {
    accountId: pickId(reference.accounts, plan.accountIndex),
    date: plan.date,
    amount: plan.amount,
    direction: plan.direction,
    displayPayee: kind === 'uncategorised' ? `Unknown ${plan.categoryIndex}` : plan.name,
    note: kind === 'split' ? plan.name : '',
    receiptId: null,
    allocation: allocations[kind],
    taxOverride: kind === 'category' ? {taxCodeId, taxAmount: null, taxSource: 'user'} : null,
    suggestion: null,
  });
}

function creditHalfOfFirstLine(
  books: ClockedBooks,
  invoice: SalesDocument,
  issueDate: IsoDate,
): Promise<SalesDocument> {
  const line = requireValue(invoice.lines[0], 'The first invoice line');
  return issueTestDocument(books, {
    kind: 'creditNote',
    originId: invoice.id,
    customerId: invoice.customerId,
    issueDate,
    lines: [{...line, unitPrice: Math.floor(line.unitPrice / 2)}],
  });
}

async function settleInvoice(
  books: ClockedBooks,
  invoice: SalesDocument,
  accountId: number,
  outcome: (typeof INVOICE_OUTCOMES)[number],
): Promise<void> {
  const {database, clock} = books;
  const {id: invoiceId, total, issueDate} = invoice;
  const payment = {invoiceId, accountId, date: addDays(issueDate, 10)};
  const laterDate = addDays(issueDate, 40);
  const loadOutstanding = async (): Promise<number> =>
    getOutstanding(await database.read(session => loadDocument(session, invoiceId)));
  clock.setToday(laterDate);

  if (['partPaid', 'paid', 'credited', 'bankFee', 'badDebt'].includes(outcome)) {
    await recordPayment(database, {...payment, amount: Math.floor(total / 3)});
  } else if (outcome === 'refunded' || outcome === 'refundDue') {
    await recordPayment(database, {...payment, amount: total});
  }
  switch (outcome) {
    case 'paid':
      await recordPayment(database, {...payment, date: laterDate, amount: await loadOutstanding()});
      break;
    case 'overpaidDeposit': {
      const deposit = {accountId, date: laterDate, amount: total + 500, direction: 'in' as const};
      const {id: transactionId} = await addTestTransaction(books, deposit);
      await recordPayment(database, {transactionId, invoiceId, amount: total});
      break;
    }
    case 'void':
      await voidDocument(database, invoiceId);
      break;
    case 'credited':
    case 'refundDue':
      await creditHalfOfFirstLine(books, invoice, laterDate);
      break;
    case 'voidCreditNote':
      await voidDocument(database, (await creditHalfOfFirstLine(books, invoice, payment.date)).id);
      break;
    case 'refunded':
      await creditHalfOfFirstLine(books, invoice, laterDate);
      await recordRefund(database, {
        ...payment,
        date: laterDate,
        amount: -(await loadOutstanding()),
      });
      break;
    case 'bankFee':
    case 'badDebt': {
      const remainder = await loadOutstanding();
      await writeOffInvoice(database, {
        invoiceId,
        date: laterDate,
        amount: remainder,
        reason: outcome,
      });
      break;
    }
  }
}

/**
 * Adds `roundCount` records of each kind, dated within GENERATED_RANGE, to books that were just set
 * up. It leaves the clock on the last day of the range.
 */
export async function generateBooks(
  books: ClockedBooks,
  seed: number,
  roundCount: number,
): Promise<void> {
  const {database} = books;
  const openingDate = GENERATED_RANGE.from;
  await saveAccount(database, {
    name: 'Savings:  tax; pot',
    type: 'bank',
    openingBalance: 250_000,
    openingDate,
  });
  await saveAccount(database, {name: 'Card', type: 'card', openingBalance: -41_050, openingDate});
  const reference = await database.read(loadReferenceData);
  const sampling = {seed, numRuns: roundCount, unbiased: true};

  for (const [kindIndex, kind] of TRANSACTION_KINDS.entries()) {
    // Each category gets a transaction, so that every account of the journal is in use.
    const numRuns = kind === 'category' ? roundCount * reference.categories.size : roundCount * 3;
    const plans = fc.sample(transactionPlan, {...sampling, seed: seed * 100 + kindIndex, numRuns});
    for (const [categoryIndex, plan] of plans.entries()) {
      await addPlannedTransaction(database, reference, kind, {...plan, categoryIndex});
    }
  }
  for (const [outcomeIndex, outcome] of INVOICE_OUTCOMES.entries()) {
    for (const plan of fc.sample(invoicePlan, {...sampling, seed: seed * 100 + outcomeIndex})) {
      const invoice = await issueTestDocument(books, {
        customerName: plan.name,
        issueDate: plan.date,
        dueDate: addDays(plan.date, 30),
        lines: plan.lines.map(({qty, unitPrice, taxCodeIndex}) => ({
          qty,
          unitPrice,
          taxCodeId: pickTaxCodeId(reference, taxCodeIndex),
        })),
      });
      await settleInvoice(books, invoice, pickId(reference.accounts, plan.accountIndex), outcome);
    }
  }
  books.clock.setToday(GENERATED_RANGE.to);
}
