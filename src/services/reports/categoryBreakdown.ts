import {sumBy} from '../../utils/collections';
import {PALETTE} from '../../utils/palette';
import {SYSTEM_ACCOUNTS} from '../ledger/ledgerAccounts';
import {sumPostingsBy} from '../ledger/ledgerTotals';
import type {PostingFilter} from '../ledger/postingFilter';
import {createFigure, sortRowsByAmount} from './figures';
import type {Figure, ReportContext, ReportRow} from './report';

export interface CategoryBreakdown {
  /** Largest first. Uncategorised money has a row of its own. */
  rows: ReportRow[];
  total: Figure;
  hasUncategorised: boolean;
}

export async function getCategoryBreakdown(
  {session, reference, basis, range}: ReportContext,
  ledger: 'income' | 'expense',
): Promise<CategoryBreakdown> {
  const filter: PostingFilter = {basis, ledgers: [ledger], ...range};
  const sign = ledger === 'income' ? -1 : 1;
  const totals = await sumPostingsBy(session, filter, 'categoryId');
  const rows = totals.map(({id, amount}) => {
    const category = reference.categories.get(id ?? 0);
    return {
      key: String(id),
      label: category?.name ?? SYSTEM_ACCOUNTS[ledger].name,
      icon: category?.icon ?? 'help',
      color: category?.color ?? PALETTE.grey,
      figures: [createFigure({...filter, categoryIds: [id]}, sign, amount)],
    };
  });
  return {
    rows: sortRowsByAmount(rows),
    total: createFigure(
      filter,
      sign,
      sumBy(totals, total => total.amount),
    ),
    hasUncategorised: totals.some(total => total.id === null),
  };
}
