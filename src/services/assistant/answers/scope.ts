// A scope is the part of the ledger that one figure covers.
import type {Session} from '../../../database/database';
import type {Category, Posting} from '../../../types';
import type {DateRange} from '../../../utils/dates';
import {sumPostings} from '../../ledger/ledgerTotals';
import type {ReferenceData} from '../../settings/referenceData';
import {getTaxName} from '../../setup/countryDefaults';
import type {Figure, PostingsSource, TextPart} from '../answer';
import {Measure, Query, Subject, isTaxMeasure} from '../query';
import {citeName, citePeriod, compose} from './compose';

export interface AnswerContext {
  session: Session;
  reference: ReferenceData;
  query: Query;
}

export interface Scope {
  measure: Measure;
  range: Partial<DateRange>;
  subject?: Subject;
  includesTax: boolean;
}

interface MeasureDefinition {
  ledgers: Posting['ledger'][];
  categoryTypes: Category['type'][];
  sign: 1 | -1;
  sources?: Posting['source'][];
}

const MEASURES: Record<Measure, MeasureDefinition> = {
  spending: {ledgers: ['expense'], categoryTypes: ['expense'], sign: 1},
  income: {ledgers: ['income'], categoryTypes: ['income'], sign: -1},
  invoiced: {
    ledgers: ['income'],
    categoryTypes: ['income'],
    sign: -1,
    sources: ['invoice', 'creditNote', 'void'],
  },
  profit: {ledgers: ['income', 'expense'], categoryTypes: ['income', 'expense'], sign: -1},
  activity: {ledgers: ['account'], categoryTypes: [], sign: 1, sources: ['transaction']},
  taxCollected: {ledgers: ['tax'], categoryTypes: ['income'], sign: -1},
  taxPaid: {ledgers: ['tax'], categoryTypes: ['expense'], sign: 1},
  taxNet: {ledgers: ['tax'], categoryTypes: ['income', 'expense'], sign: -1},
};

/** Returns the scope of the query's first period and subject. */
export function getScope({query}: AnswerContext, defaultRange: Partial<DateRange> = {}): Scope {
  const {measure, periods, subjects, includesTax} = query;
  return {measure, range: periods[0]?.range ?? defaultRange, subject: subjects[0], includesTax};
}

/** Returns whether amounts of `measure` can differ with and without tax in these books. */
export function hasSeparateTax({reference}: AnswerContext, measure: Measure): boolean {
  return reference.business.isTaxRegistered && measure !== 'activity' && !isTaxMeasure(measure);
}

export function createSource(context: AnswerContext, scope: Scope): PostingsSource {
  const {reference, query} = context;
  const {measure, range, subject} = scope;
  const {categoryTypes, sign, sources} = MEASURES[measure];
  const transferIds = isTaxMeasure(measure) ? [] : (subject?.transferCategoryIds ?? []);
  const ledgers = [...MEASURES[measure].ledgers];
  if (scope.includesTax && hasSeparateTax(context, measure)) {
    ledgers.push('tax');
  }
  if (transferIds.length > 0) {
    ledgers.push('transfer');
  }
  const excludedIds = query.excludedSubjects.flatMap(excluded => excluded.categoryIds ?? []);
  const ownIds = [...reference.categories.values()]
    .filter(category => categoryTypes.includes(category.type))
    .map(category => category.id);
  // The tax and transfer ledgers hold both sides, which only the category tells apart.
  const isRestricted = ledgers.includes('tax') || transferIds.length + excludedIds.length > 0;
  const categoryIds = [null, ...ownIds, ...transferIds].filter(id => !excludedIds.includes(id));
  const filter = {
    basis: query.basis,
    ledgers,
    ...range,
    sources,
    categoryIds: subject?.categoryIds ?? (isRestricted ? categoryIds : undefined),
    normPayees: subject?.normPayees,
    customerIds: subject?.customerIds?.length ? subject.customerIds : undefined,
    transactionIds: subject?.transactionIds,
    accountIds: query.accountIds.length > 0 ? query.accountIds : undefined,
  };
  return {kind: 'postings', filter, sign};
}

function getMeasureLabel({reference}: AnswerContext, measure: Measure): string {
  const taxName = getTaxName(reference.business.country);
  const tax = taxName.charAt(0).toUpperCase() + taxName.slice(1);
  const labels: Record<Measure, string> = {
    spending: 'Spending',
    income: 'Income',
    invoiced: 'Invoiced',
    profit: 'Profit',
    activity: 'Transactions',
    taxCollected: `${tax} collected`,
    taxPaid: `${tax} paid on purchases`,
    taxNet: `${tax} collected less paid`,
  };
  return labels[measure];
}

export function getScopeLabel(context: AnswerContext, {measure, subject}: Scope): string {
  const measureLabel = getMeasureLabel(context, measure);
  return subject && isTaxMeasure(measure)
    ? `${measureLabel}: ${subject.name}`
    : (subject?.name ?? measureLabel);
}

/** Creates the figure of `scope` from the sum of its postings, in which debits are positive. */
export function createScopeFigure(context: AnswerContext, scope: Scope, debitSum: number): Figure {
  const source = createSource(context, scope);
  const label = getScopeLabel(context, scope);
  return {label, range: scope.range, value: source.sign * debitSum + 0, source};
}

export async function sumScope(context: AnswerContext, scope: Scope): Promise<Figure> {
  const debitSum = await sumPostings(context.session, createSource(context, scope).filter);
  return createScopeFigure(context, scope, debitSum);
}

/** Returns " on Vehicle", " with Screwfix" or " from Brook Café"; nothing without a subject. */
export function describeSubject({measure, subject}: Scope): TextPart[] {
  if (subject === undefined) {
    return [];
  }
  const outPreposition = subject.normPayees ? 'with' : 'on';
  const prepositions: Partial<Record<Measure, string>> = {income: 'from', invoiced: 'to'};
  return compose` ${prepositions[measure] ?? outPreposition} ${citeName(subject.name)}`;
}

/** Returns the clause that states `amount`: "You spent £912.30 on Vehicle in March 2027". */
export function describeTotal(
  context: AnswerContext,
  scope: Scope,
  amount: Figure | TextPart[],
): TextPart[] {
  const {measure, range, subject} = scope;
  const period = citePeriod(range);
  if (subject?.transferCategoryIds?.length && !subject.normPayees && !subject.transactionIds) {
    return compose`${citeName(subject.name)} came to ${amount} ${period}`;
  }
  const verbs: Partial<Record<Measure, string>> = {
    spending: 'You spent',
    income: context.query.basis === 'cash' ? 'You received' : 'You earned',
    invoiced: 'You invoiced',
    profit: 'Your profit was',
  };
  const verb = verbs[measure] ?? `${getMeasureLabel(context, measure)} came to`;
  return compose`${verb} ${amount}${describeSubject(scope)} ${period}`;
}
