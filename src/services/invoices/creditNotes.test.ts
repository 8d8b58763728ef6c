import {sql} from 'drizzle-orm';
import fc from 'fast-check';
import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {TEST_TODAY, createTestBooks} from '../../../dev/testing/testBooks';
import {issueTestDocument, payTestInvoice} from '../../../dev/testing/testInvoices';
import {taxCodes} from '../../database/schema';
import {getProfit, sumPostings, sumPostingsBy} from '../ledger/ledgerTotals';
import {rebuildLedger} from '../ledger/rebuildLedger';
import {LockedPeriodError, setLockDate} from '../settings/lockDate';
import {startCreditNote} from './creditNotes';
import {loadDocument} from './documentStore';
import {ExcessCreditError, OverpaymentError, RefundedPaymentError} from './errors';
import {issueDocument} from './issueDocument';
import {getOutstanding} from './outstanding';
import {recordRefund, removePayment} from './payments';
import {voidDocument} from './voidDocument';
import {removeWriteOff, writeOffInvoice} from './writeOffs';

let books;
let database;
beforeEach(async () => {
  books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  database = books.database;
});

const reload = ({id}) => database.read(session => loadDocument(session, id));
const getTotals = basis => database.read(session => getProfit(session, basis));
const sumLedger = (basis, ledger) =>
  database.read(session => sumPostings(session, {basis, ledgers: [ledger]}));
const creditLines = ({id}, lines) =>
  issueTestDocument(books, {kind: 'creditNote', originId: id, lines});
const creditRemainder = async ({id}) =>
  issueDocument(database, (await startCreditNote(database, id)).id);
const refund = ({id}, amount) =>
  recordRefund(database, {invoiceId: id, amount, accountId: 1, date: TEST_TODAY});
const writeOff = ({id}, amount, reason, date = TEST_TODAY) =>
  writeOffInvoice(database, {invoiceId: id, amount, reason, date});

describe('credit notes', () => {
  test('a part credit reduces the sale and what is outstanding', async () => {
    const invoice = await issueTestDocument(books);

    const creditNote = await creditLines(invoice, [{qty: '1'}]);

    expect(creditNote).toMatchObject({number: 'CN-0001', total: 2399});
    expect(getOutstanding(await reload(invoice))).toBe(4797);
    expect((await getTotals('accrual')).income).toBe(3998);
  });

  test('uses the rate of the invoice after the tax code has changed', async () => {
    const invoice = await issueTestDocument(books);
    await database.write(({db}) => db.update(taxCodes).set({ratePermille: '250'}));

    expect((await creditRemainder(invoice)).taxTotal).toBe(1199);
  });

  test('part credits of everything leave no rounding difference', async () => {
    const invoice = await issueTestDocument(books);

    for (let index = 0; index < 3; index++) {
      await creditLines(invoice, [{qty: '1'}]);
    }

    expect(await reload(invoice)).toMatchObject({status: 'paid', credited: 7196});
  });

  test('refuses more than the invoice', async () => {
    const invoice = await issueTestDocument(books);

    await expect(creditLines(invoice, [{qty: '4'}])).rejects.toThrow(ExcessCreditError);
  });

  test('refuses more of a tax code than the invoice charged', async () => {
    const invoice = await issueTestDocument(books, {lines: [{qty: '1'}, {taxCodeId: 3}]});

    await expect(creditLines(invoice, [{qty: '2'}])).rejects.toMatchObject({taxName: 'VAT 20%'});
  });

  test('voiding a credit note makes the amount payable again', async () => {
    const invoice = await issueTestDocument(books);
    const creditNote = await creditRemainder(invoice);

    await voidDocument(database, creditNote.id);

    expect(await reload(invoice)).toMatchObject({status: 'sent', credited: 0});
    expect(await sumLedger('accrual', 'receivables')).toBe(7196);
  });

  test('corrects cash-basis tax when a credit of one rate settles a part-paid invoice', async () => {
    const zeroRatedLine = {qty: '1', unitPrice: 12000, taxCodeId: 3};
    const invoice = await issueTestDocument(books, {
      lines: [{qty: '1', unitPrice: 10000}, zeroRatedLine],
    });
    await payTestInvoice(books, invoice.id, 12000);

    await creditLines(invoice, [zeroRatedLine]);

    expect(await sumLedger('cash', 'tax')).toBe(-2000);
  });
});

describe('refunds', () => {
  let invoice;
  let payment;
  beforeEach(async () => {
    invoice = await issueTestDocument(books);
    payment = await payTestInvoice(books, invoice.id, 7196);
    await creditLines(invoice, [{qty: '1'}]);
  });

  test('reduce cash-basis income when the money leaves', async () => {
    expect((await getTotals('cash')).income).toBe(5997);

    await refund(invoice, 2399);

    expect((await getTotals('cash')).income).toBe(3998);
  });

  test('cannot exceed what the customer overpaid', async () => {
    await expect(refund(invoice, 2400)).rejects.toThrow(OverpaymentError);
  });

  test('keep their payment from being removed', async () => {
    await refund(invoice, 2399);

    await expect(removePayment(database, payment.id)).rejects.toThrow(RefundedPaymentError);
  });
});

describe('write-offs', () => {
  test('a bank fee is income and an expense on the cash basis', async () => {
    const invoice = await issueTestDocument(books);
    await payTestInvoice(books, invoice.id, 7000);

    await writeOff(invoice, 196, 'bankFee');

    expect((await reload(invoice)).status).toBe('paid');
    expect(await getTotals('cash')).toMatchObject({income: 5997, expenses: 196});
  });

  test('a bad debt is an expense on the accrual basis only', async () => {
    await writeOff(await issueTestDocument(books), 7196, 'badDebt');

    expect(await getTotals('accrual')).toMatchObject({income: 5997, expenses: 7196});
    expect(await getTotals('cash')).toMatchObject({income: 0, expenses: 0});
  });

  test('bad debts share one category', async () => {
    const invoice = await issueTestDocument(books);

    const first = await writeOff(invoice, 100, 'badDebt');
    const second = await writeOff(invoice, 100, 'badDebt');

    expect(second.categoryId).toBe(first.categoryId);
  });

  test('removing one makes the amount payable again', async () => {
    const invoice = await issueTestDocument(books);
    const {id} = await writeOff(invoice, 7196, 'badDebt');

    await removeWriteOff(database, id);

    expect(await reload(invoice)).toMatchObject({status: 'sent', writtenOff: 0});
  });

  test('one in the locked period cannot be removed', async () => {
    const invoice = await issueTestDocument(books, {issueDate: '2027-02-01'});
    const {id} = await writeOff(invoice, 100, 'bankFee', '2027-02-10');
    await setLockDate(database, '2027-02-28');

    await expect(removeWriteOff(database, id)).rejects.toThrow(LockedPeriodError);
  });
});

describe('any settled invoice', () => {
  const lineArbitrary = fc.record({
    qty: fc.constantFrom('1', '3', '1.15', '0.333'),
    unitPrice: fc.integer({min: 100, max: 99999}),
    taxCodeId: fc.constantFrom(1, 2, 3, null),
  });
  const scenarioArbitrary = fc.record({
    lines: fc.array(lineArbitrary, {minLength: 2, maxLength: 4}),
    paidPercent: fc.integer({min: 5, max: 100}),
  });

  beforeEach(async () => {
    for (const {lines, paidPercent} of fc.sample(scenarioArbitrary, {seed: 1, numRuns: 12})) {
      const invoice = await issueTestDocument(books, {lines});
      await payTestInvoice(books, invoice.id, Math.ceil((invoice.total * paidPercent) / 100));
      await creditLines(invoice, lines.slice(0, 1));
      const outstanding = getOutstanding(await reload(invoice));
      if (outstanding < 0) {
        await refund(invoice, -outstanding);
      } else if (outstanding > 0) {
        await writeOff(invoice, outstanding, 'bankFee');
      }
    }
  });

  test('has the same income and tax per code on both bases', async () => {
    const sumByCode = basis =>
      database.read(session =>
        sumPostingsBy(session, {basis, ledgers: ['income', 'tax', 'receivables']}, 'taxCodeId'),
      );

    expect(await sumByCode('cash')).toEqual(await sumByCode('accrual'));
  });

  test('has the postings that a rebuild derives', async () => {
    const listPostings = () =>
      database.read(({db}) =>
        db.all(sql`select source, source_id, date, basis, ledger, amount, category_id, tax_code_id,
          invoice_id from postings order by 1, 2, 3, 4, 5, 6, 7, 8`),
      );
    const expected = await listPostings();

    await database.write(session => rebuildLedger(session));

    expect(await listPostings()).toEqual(expected);
  });
});

test('removing the only payment of a twice credited invoice leaves no tax on the cash basis', async () => {
  const standardLine = {qty: '1', unitPrice: 10_000, taxCodeId: 1};
  const zeroRatedLine = {...standardLine, taxCodeId: 3};
  const invoice = await issueTestDocument(books, {lines: [standardLine, zeroRatedLine]});
  const payment = await payTestInvoice(books, invoice.id, 12_000);
  await creditLines(invoice, [zeroRatedLine]);
  await creditLines(invoice, [{...standardLine, unitPrice: 1000}]);

  await removePayment(database, payment.id);

  expect(await sumLedger('cash', 'tax')).toBe(0);
});
