// The options of the category, account and tax code sheets.
import {ReferenceData, listActive} from '../../services/settings/referenceData';
import type {Account, Category, Direction} from '../../types';
import {PALETTE} from '../../utils/palette';
import {CategoryAvatar, IconAvatar} from '../Avatar';
import type {IconName} from '../Icon';
import type {ChoiceOption} from './ChoiceSheet';

export const CATEGORY_TYPE_LABELS: Record<Category['type'], string> = {
  income: 'Income',
  expense: 'Expense',
  transfer: 'Not income or expense',
};

export const ACCOUNT_TYPES: Record<
  Account['type'],
  {label: string; icon: IconName; color: string}
> = {
  bank: {label: 'Bank', icon: 'bank-outline', color: PALETTE.blue},
  cash: {label: 'Cash', icon: 'cash', color: PALETTE.green},
  card: {label: 'Credit card', icon: 'credit-card-outline', color: PALETTE.purple},
};

/** Lists the active categories, those usual for `direction` first. */
export function listCategoryOptions(
  {categories}: ReferenceData,
  direction: Direction = 'out',
): ChoiceOption<number>[] {
  const types =
    direction === 'out' ? ['expense', 'transfer', 'income'] : ['income', 'transfer', 'expense'];
  return types
    .flatMap(type => listActive(categories).filter(category => category.type === type))
    .map(({id, name, type}) => ({
      value: id,
      label: name,
      subtitle: type === types[0] ? undefined : CATEGORY_TYPE_LABELS[type],
      leading: <CategoryAvatar categoryId={id} />,
    }));
}

export function listAccountOptions({accounts}: ReferenceData): ChoiceOption<number>[] {
  return listActive(accounts).map(({id, name, type}) => ({
    value: id,
    label: name,
    leading: <IconAvatar icon={ACCOUNT_TYPES[type].icon} color={ACCOUNT_TYPES[type].color} />,
  }));
}

/** Lists "No tax" and the active tax codes that apply to `kind`. */
export function listTaxCodeOptions(
  {taxCodes}: ReferenceData,
  kind: 'sales' | 'purchase',
): ChoiceOption<number | null>[] {
  const codes = listActive(taxCodes).filter(code => code.kind === kind || code.kind === 'both');
  return [{value: null, label: 'No tax'}, ...codes.map(({id, code}) => ({value: id, label: code}))];
}
