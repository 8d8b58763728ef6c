import type {Category} from '../../../types';

export const CATEGORY_TYPE_OPTIONS: {value: Category['type']; label: string}[] = [
  {value: 'expense', label: 'Expense'},
  {value: 'income', label: 'Income'},
  {value: 'transfer', label: 'Transfer'},
];

export const TRANSFER_EXPLANATION =
  'Transfers, loans and the owner’s own money never count towards profit.';
