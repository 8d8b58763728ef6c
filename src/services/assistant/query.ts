import type {Basis} from '../../types';
import type {DateRange} from '../../utils/dates';
import type {QueryIntent} from './intents';

export type Measure =
  | 'spending'
  | 'income'
  | 'invoiced'
  | 'profit'
  /** Transactions in either direction. */
  | 'activity'
  | 'taxCollected'
  | 'taxPaid'
  | 'taxNet';

export type AverageUnit = 'day' | 'week' | 'month' | 'quarter' | 'year' | 'entry';

export interface Period {
  /** A missing end is open, so an empty range is all time. */
  range: Partial<DateRange>;
  /** Other common readings of the same words, such as the calendar year for "this year". */
  alternatives?: DateRange[];
}

/** What a figure is restricted to: categories, a payee or customer, or a payee within categories. */
export interface Subject {
  name: string;
  /** Null selects uncategorised money. */
  categoryIds?: (number | null)[];
  normPayees?: string[];
  customerIds?: number[];
  /** The transfer categories that count for a payee, such as tax payments for the tax office. */
  transferCategoryIds?: number[];
  /** Keeps one direction of a category in which money moves both ways, such as loans. */
  transactionIds?: number[];
}

/** A question in typed form. It is plain data, and is stored as the context of a follow-up. */
export interface Query {
  intent: QueryIntent;
  measure: Measure;
  /** Empty when the question names none, so that the intent's default applies. */
  periods: Period[];
  subjects: Subject[];
  excludedSubjects: Subject[];
  accountIds: number[];
  basis: Basis;
  includesTax: boolean;
  grouping: 'category' | 'party' | null;
  limit: number | null;
  order: 'largest' | 'smallest' | 'oldest' | null;
  averageUnit: AverageUnit | null;
  /** Restricts receivables to invoices at least this many days past due. */
  minDaysLate: number | null;
  showsCount: boolean;
  showsShare: boolean;
  showsPriceChanges: boolean;
}

/** A question that can be tapped: `label` is shown and `question` is parsed. */
export interface Prompt {
  label: string;
  question: string;
}

export function isTaxMeasure(measure: Measure): boolean {
  return measure === 'taxCollected' || measure === 'taxPaid' || measure === 'taxNet';
}
