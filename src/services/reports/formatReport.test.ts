import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {addTestTransaction, createTestBooks} from '../../../dev/testing/testBooks';
import {TEST_FORMATTER, buildTestReport} from '../../../dev/testing/testReports';
import {formatReportCsv} from './formatReportCsv';
import {formatReportHtml} from './formatReportHtml';
import {TAX_DISCLAIMER} from './taxDisclaimer';

let books;

beforeAll(async () => {
  books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  const categoryId = books.categoryIds.office;
  await addTestTransaction(books, {amount: 1200, payee: '<img src=x> & Co', categoryId});
  await addTestTransaction(books, {amount: 600, date: '2027-02-01', categoryId});
});

test('the CSV states the period, the basis and the compared amounts', async () => {
  const report = await buildTestReport(books, 'profitAndLoss', {isCompared: true});

  const lines = formatReportCsv(report, TEST_FORMATTER).split('\r\n');

  expect(lines).toContain('March 2027 · Cash basis');
  expect(lines).toContain('Net profit,-10.00,-5.00,');
});

test('the HTML keeps a payee as text', async () => {
  const html = formatReportHtml(await buildTestReport(books, 'topMerchants'), TEST_FORMATTER);

  expect(html).toContain('&lt;img src=x&gt; &amp; Co');
});

test.each(['taxSummary', 'salesAndPurchases', 'balanceSheet'])(
  'both exports of %s carry the tax disclaimer',
  async reportId => {
    const report = await buildTestReport(books, reportId);

    expect(formatReportCsv(report, TEST_FORMATTER)).toContain(TAX_DISCLAIMER);
    expect(formatReportHtml(report, TEST_FORMATTER)).toContain(TAX_DISCLAIMER);
  },
);
