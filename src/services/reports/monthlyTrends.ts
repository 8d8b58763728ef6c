import {CHART_COLORS} from '../../utils/chartColors';
import {sumBy} from '../../utils/collections';
import type {DateRange} from '../../utils/dates';
import {sumPostingsByRange} from '../ledger/ledgerTotals';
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
  const intervals = listMonthIntervals(context);
  const incomeSums = await sumPostingsByRange(session, {basis, ledgers: ['income']}, intervals);
  const expenseSums = await sumPostingsByRange(session, {basis, ledgers: ['expense']}, intervals);

  function createFigures(
    {from, to}: DateRange,
    incomeSum: number,
    expenseSum: number,
  ): [Figure, Figure, Figure] {
    return [
      createFigure({basis, ledgers: ['income'], from, to}, -1, incomeSum),
      createFigure({basis, ledgers: ['expense'], from, to}, 1, expenseSum),
      createFigure({basis, ledgers: ['income', 'expense'], from, to}, -1, incomeSum + expenseSum),
    ];
  }

  const months = intervals
    .map((interval, index) => {
      const figures = createFigures(interval, incomeSums[index] ?? 0, expenseSums[index] ?? 0);
      return {...interval, figures, hasAmounts: figures.some(figure => figure.amount !== 0)};
    })
    // A month that has not started would draw as a fall to zero.
    .filter(month => month.from <= session.today || month.hasAmounts);
  const rows = months.map(month => ({
    key: month.from,
    label: formatter.formatDateRange(month),
    figures: month.figures,
  }));
  const [income, expenses, profit] = createFigures(
    range,
    sumBy(incomeSums, Number),
    sumBy(expenseSums, Number),
  );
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
    isEmpty: !months.some(month => month.hasAmounts),
    hasUncategorised: false,
  };
}
