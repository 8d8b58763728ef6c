import {CHART_COLORS} from '../../utils/chartColors';
import {groupBy, sumBy} from '../../utils/collections';
import type {DateRange} from '../../utils/dates';
import {sumPostingsByMonth} from '../ledger/ledgerTotals';
import {createFigure, createTotalRow} from './figures';
import {listMonthIntervals} from './intervals';
import type {Figure, ReportContent, ReportContext} from './report';

const SERIES = [
  {name: 'Income', color: CHART_COLORS.income},
  {name: 'Expenses', color: CHART_COLORS.expenses},
  {name: 'Profit', color: CHART_COLORS.profit},
];

export async function buildMonthlyTrends(context: ReportContext): Promise<ReportContent> {
  const {session, formatter, basis, range} = context;
  const totals = await sumPostingsByMonth(session, {
    basis,
    ledgers: ['income', 'expense'],
    ...range,
  });
  const totalsByMonth = groupBy(totals, total => total.month);

  function createFigures({from, to}: DateRange, rangeTotals = totals): [Figure, Figure, Figure] {
    const income = sumBy(rangeTotals, total => (total.ledger === 'income' ? total.amount : 0));
    const expenses = sumBy(rangeTotals, total => (total.ledger === 'expense' ? total.amount : 0));
    return [
      createFigure({basis, ledgers: ['income'], from, to}, -1, income),
      createFigure({basis, ledgers: ['expense'], from, to}, 1, expenses),
      createFigure({basis, ledgers: ['income', 'expense'], from, to}, -1, income + expenses),
    ];
  }

  // A month that has not started would draw as a fall to zero.
  const months = listMonthIntervals(context).filter(
    ({from}) => from <= session.today || totalsByMonth.has(from.slice(0, 7)),
  );
  const rows = months.map(month => ({
    key: month.from,
    label: formatter.formatDateRange(month),
    figures: createFigures(month, totalsByMonth.get(month.from.slice(0, 7)) ?? []),
  }));
  const [income, expenses, profit] = createFigures(range);
  return {
    headline: {label: 'Profit', figure: profit},
    chart: {
      kind: months.length > 1 ? 'lines' : 'bars',
      labels: months.map(month => month.label),
      series: SERIES.map((series, index) => ({
        ...series,
        values: rows.map(row => row.figures[index]?.amount ?? 0),
      })),
    },
    summaryLines: [
      {label: 'Income', color: CHART_COLORS.income, figure: income},
      {label: 'Expenses', color: CHART_COLORS.expenses, figure: expenses},
      {label: 'Profit', color: CHART_COLORS.profit, figure: profit},
    ],
    sections: [
      {
        title: 'Months',
        columns: SERIES.map(series => series.name),
        rows,
        total: createTotalRow('Total', [income, expenses, profit]),
        isTotalOnlyCompared: true,
      },
    ],
    isEmpty: totals.length === 0,
    hasUncategorised: false,
  };
}
