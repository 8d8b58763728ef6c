// Spending, income, profit and tax for a period.
import {getCategoryByKey} from '../../settings/referenceData';
import {getTaxName} from '../../setup/countryDefaults';
import type {Answer, Figure, TextPart} from '../answer';
import type {Measure} from '../query';
import {citeName, citePeriod, compose, joinPhrases} from './compose';
import {createPercentage, createTotal} from './derivedFigures';
import {
  AnswerContext,
  Scope,
  describeSubject,
  describeTotal,
  getScope,
  hasSeparateTax,
  sumScope,
} from './scope';

/** Returns the same figure with tax if `figure` is without, or the reverse, when that differs. */
async function listTaxVariant(
  context: AnswerContext,
  scope: Scope,
  figure: Figure,
): Promise<Figure[]> {
  if (!hasSeparateTax(context, scope.measure)) {
    return [];
  }
  const variant = await sumScope(context, {...scope, includesTax: !scope.includesTax});
  const taxName = getTaxName(context.reference.business.country);
  const label = `${scope.includesTax ? 'Before' : 'Including'} ${taxName}`;
  return variant.value === figure.value ? [] : [{...variant, label}];
}

/** Returns the figure for each other reading of the period that gives another value. */
export async function listOtherReadings(
  {query}: AnswerContext,
  figure: Figure,
  calculateFigure: (range: Scope['range']) => Promise<Figure>,
): Promise<Figure[]> {
  const figures: Figure[] = [];
  for (const range of query.periods[0]?.alternatives ?? []) {
    const other = await calculateFigure(range);
    if ([figure, ...figures].every(({value}) => value !== other.value)) {
      figures.push({...other, label: 'If you meant this period'});
    }
  }
  return figures;
}

async function answerList(context: AnswerContext, scopes: Scope[]): Promise<Answer> {
  const parts = await Promise.all(scopes.map(scope => sumScope(context, scope)));
  const total = createTotal('Total', parts);
  const phrases = scopes.map(
    (scope, index) =>
      compose`${parts[index] ?? total}${describeSubject(scope)} ${citePeriod(scope.range)}`,
  );
  return {
    text: compose`That comes to ${total}: ${joinPhrases(phrases)}.`,
    figures: parts,
    notes: [],
  };
}

function describeShare(share: Figure | null, wholeName: string): TextPart[] {
  return share ? compose` That is ${share} of ${wholeName}.` : [];
}

/** Returns the figures that put a subject's total in context. */
async function listContextFigures(
  context: AnswerContext,
  scope: Scope,
  total: Figure,
): Promise<Figure[]> {
  const {subject, measure} = scope;
  if (subject?.categoryIds?.includes(null) && measure === 'spending' && !context.query.showsShare) {
    const moneyIn = await sumScope(context, {...scope, measure: 'income'});
    return moneyIn.value === 0 ? [] : [{...moneyIn, label: 'Uncategorised money in'}];
  }
  const isIncomeCategory =
    measure === 'income' && subject && !subject.normPayees && !subject.transferCategoryIds?.length;
  if (!context.query.showsShare && !isIncomeCategory) {
    return [];
  }
  const whole = await sumScope(context, {...scope, subject: undefined});
  const label = measure === 'spending' ? 'All spending' : 'All income';
  return whole.value === total.value ? [] : [{...whole, label}];
}

/** States `profit` with the income and the spending that make it. */
export async function describeProfit(
  context: AnswerContext,
  scope: Scope,
  profit: Figure,
): Promise<Answer> {
  const income = await sumScope(context, {...scope, measure: 'income'});
  const spending = await sumScope(context, {...scope, measure: 'spending'});
  const margin = context.query.showsShare ? createPercentage('Margin', profit, income) : null;
  const result =
    profit.value < 0
      ? compose`You made a loss ${citePeriod(scope.range)}. Your profit was ${profit}`
      : describeTotal(context, scope, profit);
  const marginText = describeShare(margin, 'your income');
  return {
    text: compose`${result}: ${income} of income less ${spending} of spending.${marginText}`,
    figures: [income, spending, profit],
    notes: [],
  };
}

export async function answerTotal(context: AnswerContext): Promise<Answer> {
  const {periods, subjects, showsShare} = context.query;
  const scope = getScope(context);
  if (periods.length > 1 || subjects.length > 1) {
    const ranges = periods.length > 0 ? periods.map(period => period.range) : [scope.range];
    const listedSubjects = subjects.length > 0 ? subjects : [undefined];
    const scopes = ranges.flatMap(range =>
      listedSubjects.map(subject => ({...scope, range, subject})),
    );
    return answerList(context, scopes);
  }
  const total = await sumScope(context, scope);
  const otherReadings = await listOtherReadings(context, total, range =>
    sumScope(context, {...scope, range}),
  );
  if (scope.measure === 'profit') {
    const answer = await describeProfit(context, scope, total);
    return {...answer, figures: [...answer.figures, ...otherReadings]};
  }
  const contextFigures = await listContextFigures(context, scope, total);
  const share = showsShare ? createPercentage('Share', total, contextFigures[0] ?? total) : null;
  const wholeName = scope.measure === 'spending' ? 'all your spending' : 'all your income';
  return {
    text: compose`${describeTotal(context, scope, total)}.${describeShare(share, wholeName)}`,
    figures: [
      total,
      ...(await listTaxVariant(context, scope, total)),
      ...contextFigures,
      ...otherReadings,
    ],
    notes: [],
  };
}

async function listTaxPayments(context: AnswerContext, scope: Scope): Promise<Figure[]> {
  const payments = await Promise.all(
    (['taxPayments', 'incomeTax'] as const).map(key => {
      const {id, name} = getCategoryByKey(context.reference, key);
      const subject = {name, categoryIds: [id], transferCategoryIds: [id]};
      return sumScope(context, {...scope, measure: 'spending', subject});
    }),
  );
  return payments.filter(payment => payment.value !== 0);
}

export async function answerTax(context: AnswerContext): Promise<Answer> {
  const scope = getScope(context);
  const total = await sumScope(context, scope);
  if (scope.subject) {
    return {text: compose`${describeTotal(context, scope, total)}.`, figures: [total], notes: []};
  }
  const sumMeasure = (measure: Measure): Promise<Figure> => sumScope(context, {...scope, measure});
  const collected = await sumMeasure('taxCollected');
  const paid = await sumMeasure('taxPaid');
  const payments = scope.measure === 'taxCollected' ? [] : await listTaxPayments(context, scope);
  const paymentPhrases = payments.map(payment => compose`${payment} in ${citeName(payment.label)}`);
  if (scope.measure === 'taxPaid' && paid.value === 0 && payments.length > 0) {
    const text = compose`You paid ${joinPhrases(paymentPhrases)} ${citePeriod(scope.range)}.`;
    return {text, figures: payments, notes: []};
  }
  const sides =
    scope.measure === 'taxNet' ? compose`: ${collected} on sales less ${paid} on purchases` : [];
  const paymentsText =
    payments.length > 0 ? compose` Separately, you paid ${joinPhrases(paymentPhrases)}.` : [];
  const otherReadings = await listOtherReadings(context, total, range =>
    sumScope(context, {...scope, range}),
  );
  return {
    text: compose`${describeTotal(context, scope, total)}${sides}.${paymentsText}`,
    figures: [collected, paid, await sumMeasure('taxNet'), ...payments, ...otherReadings],
    notes: [],
  };
}
