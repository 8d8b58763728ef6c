// Sales and purchases, each with its net amounts and the tax on them.
import {CHART_COLORS} from '../../utils/chartColors';
import type {PostingFilter} from '../ledger/postingFilter';
import type {ReportContext} from './report';

export interface TradeSide {
  title: string;
  color: string;
  sign: 1 | -1;
  netFilter: PostingFilter;
  taxFilter: PostingFilter;
  grossFilter: PostingFilter;
}

/** A tax posting is on the side of its category, so the tax of a refund reduces that side. */
export function getTradeSides({reference, basis, range}: ReportContext): [TradeSide, TradeSide] {
  const categories = [...reference.categories.values()];

  function createFilters(
    ledger: 'income' | 'expense',
  ): Pick<TradeSide, 'netFilter' | 'taxFilter' | 'grossFilter'> {
    const sideCategories = categories.filter(
      ({type}) => (type === 'income') === (ledger === 'income'),
    );
    // Uncategorised money has no category and posts no tax.
    const categoryIds = [null, ...sideCategories.map(category => category.id)];
    return {
      netFilter: {basis, ledgers: [ledger], ...range},
      taxFilter: {basis, ledgers: ['tax'], categoryIds, ...range},
      grossFilter: {basis, ledgers: [ledger, 'tax'], categoryIds, ...range},
    };
  }

  return [
    {title: 'Sales', color: CHART_COLORS.income, sign: -1, ...createFilters('income')},
    {title: 'Purchases', color: CHART_COLORS.expenses, sign: 1, ...createFilters('expense')},
  ];
}
