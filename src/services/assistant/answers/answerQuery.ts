import {TAX_DISCLAIMER} from '../../reports/taxDisclaimer';
import {getTaxName} from '../../setup/countryDefaults';
import type {Answer, TextPart} from '../answer';
import type {QueryIntent} from '../intents';
import {isTaxMeasure} from '../query';
import {answerChange, answerComparison} from './answerComparison';
import {answerCount, answerLargest, answerLatest} from './answerEntries';
import {answerAverage, answerTrend} from './answerOverTime';
import {answerRecurring, answerUnusual} from './answerPatterns';
import {answerBalance, answerReceivables} from './answerPosition';
import {answerBreakdown, answerRanking, answerSummary} from './answerRanking';
import {answerTax, answerTotal} from './answerTotal';
import {citeName, compose, joinPhrases} from './compose';
import {AnswerContext, hasSeparateTax} from './scope';

const HANDLERS: Record<QueryIntent, (context: AnswerContext) => Promise<Answer>> = {
  spending: answerTotal,
  income: answerTotal,
  profit: answerTotal,
  ranking: answerRanking,
  largest: answerLargest,
  latest: answerLatest,
  average: answerAverage,
  count: answerCount,
  trend: answerTrend,
  balance: answerBalance,
  receivables: answerReceivables,
  tax: answerTax,
  comparison: answerComparison,
  change: answerChange,
  recurring: answerRecurring,
  unusual: answerUnusual,
  summary: answerSummary,
  breakdown: answerBreakdown,
};
/** These state their own basis, since it is neither cash nor accrual. */
const INTENTS_WITHOUT_BASIS: QueryIntent[] = ['balance', 'receivables', 'recurring'];

function describeBasis(context: AnswerContext): TextPart[] {
  const {reference, query} = context;
  const taxName = getTaxName(reference.business.country);
  const accountNames = query.accountIds.map(id => citeName(reference.accounts.get(id)?.name ?? ''));
  const excludedNames = query.excludedSubjects.map(subject => citeName(subject.name));
  const basis = query.basis === 'cash' ? 'Cash basis' : 'Accrual basis';
  const tax = query.includesTax ? `including ${taxName}` : `net of ${taxName}`;
  return [
    compose`${basis}`,
    hasSeparateTax(context, query.measure) ? compose`, ${tax}` : [],
    accountNames.length > 0 ? compose`, from ${joinPhrases(accountNames)}` : [],
    excludedNames.length > 0 ? compose`, without ${joinPhrases(excludedNames)}` : [],
    compose`.`,
  ].flat();
}

export async function answerQuery(context: AnswerContext): Promise<Answer> {
  const {intent, measure} = context.query;
  const answer = await HANDLERS[intent](context);
  const notes = [
    ...(INTENTS_WITHOUT_BASIS.includes(intent) ? [] : [describeBasis(context)]),
    ...answer.notes,
    ...(isTaxMeasure(measure) ? [compose`${TAX_DISCLAIMER}`] : []),
  ];
  return {...answer, notes};
}
