// The demo business's customers, with invoices in every state.
import type {Books} from '../../src/database/booksDirectory';
import type {Database} from '../../src/database/database';
import type {Clock} from '../../src/platform/clock';
import {saveCustomer} from '../../src/services/invoices/customers';
import {DraftInput, saveDraft} from '../../src/services/invoices/drafts';
import {issueDocument} from '../../src/services/invoices/issueDocument';
import {updateSequence} from '../../src/services/invoices/numbering';
import {recordPayment, recordRefund} from '../../src/services/invoices/payments';
import {setQuoteOutcome} from '../../src/services/invoices/quotes';
import {saveTemplate, startRepeating} from '../../src/services/invoices/repeatingInvoices';
import {voidDocument} from '../../src/services/invoices/voidDocument';
import {writeOffInvoice} from '../../src/services/invoices/writeOffs';
import {getCategoryByKey, loadReferenceData} from '../../src/services/settings/referenceData';
import type {SalesDocument} from '../../src/types/invoices';
import {IsoDate, addDays, getLocalDate} from '../../src/utils/dates';
import type {DemoScale} from './demoStatement';

const CUSTOMERS = {
  brook: ['Brook Café', 'hello@brookcafe.example', '9 Mill Lane\nYork\nYO1 7HH'],
  orchard: ['Orchard School', 'finance@orchard.example', 'Orchard Road\nPickering\nYO18 8NG'],
  alder: ['Alder Lettings', 'accounts@alder.example', '31 Baxtergate\nWhitby\nYO21 1BW'],
  millPond: ['Mill Pond Bakery', 'sam@millpond.example', '2 The Green\nSleights\nYO22 5AA'],
  marina: ['Eskside Marina', 'office@eskside.example', 'Langborne Road\nWhitby\nYO21 1YW'],
} as const;

type CustomerKey = keyof typeof CUSTOMERS;
type DemoLine = [description: string, qty: string, unitPrice: number];

const ACCOUNT_ID = 1;
const STANDARD_RATE_ID = 1;
const TERM_DAYS = 30;

interface Writer {
  database: Database;
  getDate(daysAgo: number): IsoDate;
  describe(customer: CustomerKey, daysAgo: number, lines: DemoLine[]): DraftInput;
  issue(input: DraftInput): Promise<SalesDocument>;
  pay(invoice: SalesDocument, daysAgo: number, amount?: number): Promise<unknown>;
}

async function createWriter(database: Database, today: IsoDate, scale: DemoScale): Promise<Writer> {
  const categoryId = getCategoryByKey(await database.read(loadReferenceData), 'sales').id;
  const customerIds = new Map<string, number>();
  for (const [key, [name, email, address]] of Object.entries(CUSTOMERS)) {
    const customer = {name: name + scale.nameSuffix, email, address, country: 'GB'};
    customerIds.set(key, await saveCustomer(database, customer));
  }
  const getDate = (daysAgo: number): IsoDate => addDays(today, -daysAgo);
  return {
    database,
    getDate,
    describe: (customer, daysAgo, lines) => ({
      kind: 'invoice',
      customerId: customerIds.get(customer) ?? null,
      issueDate: getDate(daysAgo),
      dueDate: getDate(daysAgo - TERM_DAYS),
      lines: lines.map(([description, qty, unitPrice]) => ({
        description,
        qty,
        unitPrice: unitPrice * scale.amountFactor,
        categoryId,
        taxCodeId: STANDARD_RATE_ID,
      })),
    }),
    issue: async input => issueDocument(database, (await saveDraft(database, input)).id),
    pay: ({id, total}, daysAgo, amount = total) =>
      recordPayment(database, {
        invoiceId: id,
        amount,
        date: getDate(daysAgo),
        accountId: ACCOUNT_ID,
      }),
  };
}

/** Paid, short by a bank fee, partly refunded, and void. */
async function addSettledInvoices({
  database,
  getDate,
  describe,
  issue,
  pay,
}: Writer): Promise<void> {
  await pay(await issue(describe('orchard', 160, [['Emergency lighting test', '1', 48000]])), 135);
  await pay(await issue(describe('brook', 128, [['Extractor fan wiring', '1', 26500]])), 110);

  const shortPaid = await issue(describe('marina', 104, [['Pontoon supply point', '4', 21000]]));
  const fee = 1200;
  await pay(shortPaid, 80, shortPaid.total - fee);
  await writeOffInvoice(database, {
    invoiceId: shortPaid.id,
    amount: fee,
    date: getDate(80),
    reason: 'bankFee',
  });

  const refunded = await issue(describe('alder', 75, [['Safety certificate', '5', 15000]]));
  await pay(refunded, 58);
  const creditNote = await issue({
    ...describe('alder', 52, [['Safety certificate', '1', 15000]]),
    kind: 'creditNote',
    originId: refunded.id,
    notes: 'Flat 4 was sold before the inspection.',
  });
  await recordRefund(database, {
    invoiceId: refunded.id,
    amount: creditNote.total,
    date: getDate(50),
    accountId: ACCOUNT_ID,
  });

  const mistake = await issue(describe('millPond', 42, [['Oven circuit, labour', '12', 5500]]));
  await voidDocument(database, mistake.id);
}

async function addOpenInvoices({database, describe, issue, pay}: Writer): Promise<void> {
  await issue(
    describe('millPond', 42, [
      ['Oven circuit, labour', '12', 5500],
      ['Three-phase isolator and cable', '1', 39000],
    ]),
  );
  const partPaid = await issue(
    describe('brook', 24, [
      ['Kitchen rewire, labour', '9', 5500],
      ['Consumer unit', '1', 16000],
    ]),
  );
  await pay(partPaid, 13, 30000);
  await issue({
    ...describe('orchard', 12, [['LED panel, fitted', '20', 5500]]),
    reference: 'PO 2291',
  });
  await issue(describe('alder', 1, [['Safety certificate', '2', 15000]]));
  await saveDraft(database, describe('marina', 0, [['Fault finding', '2.5', 5500]]));
  await saveDraft(database, describe('brook', 0, [['Outdoor socket', '2', 6500]]));
}

async function addQuotes({database, describe, issue}: Writer): Promise<void> {
  const declined = await issue({
    ...describe('marina', 66, [['Floodlight, fitted', '6', 18500]]),
    kind: 'quote',
  });
  await setQuoteOutcome(database, declined.id, 'declined');
  await issue({
    ...describe('orchard', 5, [
      ['Car charger, 7 kW', '2', 64000],
      ['Trenching and cable', '18', 2400],
    ]),
    kind: 'quote',
    notes: 'Work would take two days, outside term time.',
  });
}

export async function addDemoInvoices(
  {database}: Books,
  clock: Clock,
  scale: DemoScale = {amountFactor: 1, nameSuffix: ''},
): Promise<void> {
  const writer = await createWriter(database, getLocalDate(clock.getNow()), scale);
  await updateSequence(database, 'invoice', {prefix: 'INV-', nextNo: 38});
  await addSettledInvoices(writer);
  await addOpenInvoices(writer);
  await addQuotes(writer);
  const content = writer.describe('alder', -17, [['Maintenance contract', '1', 12000]]);
  const template = await saveTemplate(database, {...content, frequency: 'monthly', endDate: null});
  await startRepeating(database, template.id);
}
