import {CHART_COLORS} from '../../utils/chartColors';
import {getCategoryBreakdown} from './categoryBreakdown';
import {AMOUNT_COLUMNS, createFigure, createTotalRow} from './figures';
import {createIntervalChart} from './intervals';
import type {ReportContent, ReportContext} from './report';

export async function buildProfitAndLoss(context: ReportContext): Promise<ReportContent> {
  const filter = {basis: context.basis, ...context.range};
  const income = await getCategoryBreakdown(context, 'income');
  const expenses = await getCategoryBreakdown(context, 'expense');
  const profit = createFigure(
    {...filter, ledgers: ['income', 'expense']},
    -1,
    expenses.total.amount - income.total.amount,
  );
  return {
    headline: {label: 'Profit', figure: profit},
    chart: await createIntervalChart(context, [
      {
        name: 'Income',
        color: CHART_COLORS.income,
        filter: {...filter, ledgers: ['income']},
        sign: -1,
      },
      {
        name: 'Expenses',
        color: CHART_COLORS.expenses,
        filter: {...filter, ledgers: ['expense']},
        sign: 1,
      },
    ]),
    summaryLines: [
      {label: 'Income', color: CHART_COLORS.income, figure: income.total},
      {label: 'Expenses', color: CHART_COLORS.expenses, figure: expenses.total},
    ],
    sections: [
      {
        title: 'Income',
        columns: AMOUNT_COLUMNS,
        rows: income.rows,
        total: createTotalRow('Total income', [income.total]),
      },
      {
        title: 'Expenses',
        columns: AMOUNT_COLUMNS,
        rows: expenses.rows,
        total: createTotalRow('Total expenses', [expenses.total]),
      },
      {
        title: 'Result',
        columns: AMOUNT_COLUMNS,
        rows: [],
        total: createTotalRow('Net profit', [profit]),
      },
    ],
    isEmpty: income.rows.length + expenses.rows.length === 0,
    hasUncategorised: income.hasUncategorised || expenses.hasUncategorised,
  };
}
