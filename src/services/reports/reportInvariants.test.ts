import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {generateBooks} from '../../../dev/testing/generateBooks';
import {createTestBooks} from '../../../dev/testing/testBooks';
import {buildTestReport} from '../../../dev/testing/testReports';
import {sumBy} from '../../utils/collections';
import {listLedgerEntries} from '../ledger/ledgerEntries';
import {REPORT_IDS} from './reportDefinitions';

const PERIOD = {from: '2026-08-10', to: '2027-03-15'};

let books;

beforeAll(async () => {
  books = await createTestBooks(VAT_REGISTERED_BUSINESS);
  await generateBooks(books, 7, 2);
});

function listFigures({headline, summaryLines, sections}) {
  const rows = sections
    .flatMap(({rows: sectionRows, total}) => [...sectionRows, total ?? []])
    .flat();
  return [
    headline.figure,
    ...summaryLines.map(line => line.figure),
    ...rows.flatMap(row => row.figures),
  ].flatMap(figure => [figure, figure.previous ?? figure]);
}

describe.each(['cash', 'accrual'])('on the %s basis', basis => {
  const request = {period: PERIOD, basis, isCompared: true};

  test.each(REPORT_IDS.filter(id => id !== 'receivablesAgeing'))(
    'the entries behind each figure of %s add up to it',
    async reportId => {
      const report = await buildTestReport(books, reportId, request);

      for (const {amount, source} of listFigures(report).filter(figure => figure.source)) {
        const entries = await books.database.read(session =>
          listLedgerEntries(session, source.filter),
        );
        expect(sumBy(entries, entry => source.sign * entry.amount)).toBe(amount);
      }
      expect(report.isEmpty).toBe(false);
    },
  );

  test.each(REPORT_IDS)('the rows of each section of %s add up to its total', async reportId => {
    const {sections} = await buildTestReport(books, reportId, request);

    for (const {rows, total} of sections.filter(section => section.total && section.rows.length)) {
      const sums = total.figures.map((_, index) => sumBy(rows, row => row.figures[index].amount));
      expect(sums).toEqual(total.figures.map(figure => figure.amount));
    }
  });

  test.each(['lastMonth', 'sixMonths', {from: '2024-01-01', to: '2027-12-31'}])(
    'the bars of profit and loss add up to its totals for %j',
    async period => {
      const {chart, summaryLines} = await buildTestReport(books, 'profitAndLoss', {period, basis});

      expect(chart.series.map(series => sumBy(series.values, Number))).toEqual(
        summaryLines.map(line => line.figure.amount),
      );
    },
  );

  test.each(['2026-01-01', '2026-06-17', '2027-03-15'])(
    'the balance sheet balances on %s',
    async to => {
      const report = await buildTestReport(books, 'balanceSheet', {period: {from: to, to}, basis});

      const [assets, liabilities, equity] = report.summaryLines.map(line => line.figure.amount);
      expect(assets).toBe(liabilities + equity);
    },
  );
});
