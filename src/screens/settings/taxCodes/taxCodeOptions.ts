import type {ChoiceOption} from '../../../components/sheets/ChoiceSheet';
import type {TaxCode} from '../../../types';

export const KIND_OPTIONS: ChoiceOption<TaxCode['kind']>[] = [
  {value: 'both', label: 'Sales and purchases'},
  {value: 'sales', label: 'Sales only'},
  {value: 'purchase', label: 'Purchases only'},
];

export const TREATMENT_OPTIONS: ChoiceOption<TaxCode['category']>[] = [
  {value: 'S', label: 'Taxed', subtitle: 'A standard or reduced rate'},
  {value: 'Z', label: 'Zero-rated', subtitle: 'Taxable, at 0%'},
  {value: 'E', label: 'Exempt', subtitle: 'The law exempts it from tax'},
  {value: 'AE', label: 'Reverse charge', subtitle: 'The customer accounts for the tax'},
  {value: 'O', label: 'Outside the scope', subtitle: 'The tax doesn’t apply to it'},
];
