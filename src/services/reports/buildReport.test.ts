import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {TEST_TODAY, addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {issueTestDocument, payTestInvoice} from '../../../dev/testing/testInvoices';
import {buildTestReport, listSectionRows} from '../../../dev/testing/testReports';
import {addDays} from '../../utils/dates';
import {saveAccount} from '../settings/accounts';
import {REPORT_IDS} from './reportDefinitions';

const AT_TODAY = {period: {from: TEST_TODAY, to: TEST_TODAY}};

test.each(REPORT_IDS)('%s is empty in new books', async reportId => {
  const report = await buildTestReport(await createTestBooks(), reportId, {period: 'allTime'});

  expect(report.isEmpty).toBe(true);
});

describe('profit and loss', () => {
  test('gives uncategorised money a row of its own', async () => {
    const books = await createTestBooks();
    await addTestTransaction(books, {amount: 500, categoryId: books.categoryIds.office});
    await addTestTransaction(books, {amount: 1200, payee: 'Unknown'});

    const report = await buildTestReport(books, 'profitAndLoss');

    expect(listSectionRows(report, 'Expenses')).toEqual([
      ['Uncategorised expenses', 1200],
      ['Office', 500],
    ]);
    expect(report.hasUncategorised).toBe(true);
  });

  test.each([
    ['cash', 2500],
    ['accrual', 5997],
  ])('counts a part-paid invoice once on the %s basis', async (basis, expectedProfit) => {
    const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
    await payTestInvoice(books, (await issueTestDocument(books)).id, 3000);

    const report = await buildTestReport(books, 'profitAndLoss', {basis});

    expect(report.headline.figure.amount).toBe(expectedProfit);
  });

  test('a comparison keeps a category that only the previous period has', async () => {
    const books = await createTestBooks();
    await addTestTransaction(books, {date: '2027-02-10', categoryId: books.categoryIds.rent});

    const report = await buildTestReport(books, 'profitAndLoss', {isCompared: true});

    expect(report.sections[1].rows).toMatchObject([
      {label: 'Rent', figures: [{amount: 0, previous: {amount: 1000}}]},
    ]);
  });
});

test('spending by category gives each slice its own colour', async () => {
  const books = await createTestBooks();
  for (const key of ['office', 'insurance', 'travel']) {
    await addTestTransaction(books, {payee: key, categoryId: books.categoryIds[key]});
  }

  const {chart} = await buildTestReport(books, 'spendingByCategory');

  expect(new Set(chart.slices.map(slice => slice.color)).size).toBe(3);
});

test('top merchants nets refunds and leaves out drawings', async () => {
  const books = await createTestBooks();
  const {office, drawings} = books.categoryIds;
  await addTestTransaction(books, {amount: 5000, categoryId: office});
  await addTestTransaction(books, {amount: 1500, direction: 'in', categoryId: office});
  await addTestTransaction(books, {amount: 9000, payee: 'Owner', categoryId: drawings});

  const report = await buildTestReport(books, 'topMerchants');

  expect(listSectionRows(report, 'Merchants')).toEqual([['Paper Co', 3500]]);
});

test('monthly trends lists quiet months, but none that has not started', async () => {
  const books = await createTestBooks({fiscalStartMonth: 2});
  await addTestTransaction(books);

  const report = await buildTestReport(books, 'monthlyTrends', {period: 'thisYear'});

  expect(listSectionRows(report, 'Months')).toEqual([
    ['February 2027', 0, 0, 0],
    ['March 2027', 0, 1000, -1000],
  ]);
});

describe('receivables ageing', () => {
  test.each([
    [-1, 'Not yet due'],
    [0, '0–30 days'],
    [30, '0–30 days'],
    [31, '31–60 days'],
    [90, '61–90 days'],
    [91, '90+ days'],
  ])('an invoice %i days past due is in "%s"', async (daysPastDue, expectedLabel) => {
    const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
    const dueDate = addDays(TEST_TODAY, -daysPastDue);
    await issueTestDocument(books, {issueDate: '2026-01-01', dueDate});

    const report = await buildTestReport(books, 'receivablesAgeing', AT_TODAY);

    expect(listSectionRows(report, 'Days past due')).toContainEqual([expectedLabel, 7196]);
  });

  test('ignores a payment after its date', async () => {
    const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
    await payTestInvoice(
      books,
      (await issueTestDocument(books, {issueDate: '2027-02-01'})).id,
      7196,
    );

    const report = await buildTestReport(books, 'receivablesAgeing', {period: 'lastMonth'});

    expect(report.headline.figure.amount).toBe(7196);
  });
});

describe('reports with tax', () => {
  let books;

  beforeAll(async () => {
    books = await createTestBooks(VAT_REGISTERED_BUSINESS);
    const categoryId = books.categoryIds.office;
    await issueTestDocument(books, {lines: [{}, {qty: '1', unitPrice: 10000, taxCodeId: 3}]});
    await addTestTransaction(books, {amount: 4250, categoryId});
    await addTestTransaction(books, {amount: 1200, direction: 'in', categoryId});
  });

  test('the tax summary lists sales by code, zero-rated ones included', async () => {
    const report = await buildTestReport(books, 'taxSummary', {basis: 'accrual'});

    expect(listSectionRows(report, 'Sales')).toEqual([
      ['VAT 20%', 5997, 1199],
      ['Zero-rated', 10000, 0],
    ]);
  });

  test('the tax of a refund reduces the tax on purchases', async () => {
    const report = await buildTestReport(books, 'taxSummary');

    expect(listSectionRows(report, 'Purchases')).toEqual([['VAT 20%', 2542, 508]]);
  });

  test('sales and purchases states net, tax and gross for each customer', async () => {
    const report = await buildTestReport(books, 'salesAndPurchases', {basis: 'accrual'});

    expect(listSectionRows(report, 'Sales')).toEqual([['Brook Café', 15997, 1199, 17196]]);
  });
});

describe('balance sheet', () => {
  test('a tax payment settles the tax owed', async () => {
    const books = await createTestBooks(VAT_REGISTERED_BUSINESS);
    await issueTestDocument(books);
    await addTestTransaction(books, {amount: 1000, categoryId: books.categoryIds.taxPayments});

    const report = await buildTestReport(books, 'balanceSheet', {basis: 'accrual'});

    expect(listSectionRows(report, 'Liabilities')).toEqual([['VAT or sales tax owed', 199]]);
  });

  test('a card and a loan are liabilities', async () => {
    const books = await createTestBooks();
    await saveAccount(books.database, {name: 'Card', type: 'card', openingBalance: -700});
    await addTestTransaction(books, {direction: 'in', categoryId: books.categoryIds.loans});

    const report = await buildTestReport(books, 'balanceSheet');

    expect(listSectionRows(report, 'Liabilities')).toEqual([
      ['Card', 700],
      ['Loans', 1000],
    ]);
  });

  test('divides profit at the start of the fiscal year', async () => {
    const books = await createTestBooks({fiscalStartMonth: 4, fiscalStartDay: 6});
    await addTestTransaction(books, {date: '2026-04-05', amount: 300, direction: 'in'});
    await addTestTransaction(books, {date: '2026-04-06', amount: 500, direction: 'in'});

    const report = await buildTestReport(books, 'balanceSheet');

    expect(listSectionRows(report, 'Equity')).toEqual([
      ['Profit of earlier years', 300],
      ['Profit this year', 500],
    ]);
  });
});
