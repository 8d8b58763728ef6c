// Top categories, merchants and customers, how a figure is made up, and the summary of a period.
import {sumBy} from '../../../utils/collections';
import {getMonthRange} from '../../../utils/dates';
import type {Answer, Figure, TextPart} from '../answer';
import {describeProfit} from './answerTotal';
import {citeName, citePeriod, compose} from './compose';
import {createDifference, createPercentage, createTotal} from './derivedFigures';
import {Group, createGroupFigure, getGrouping, listGroups, listTopFigures} from './groupFigures';
import {AnswerContext, Scope, createScopeFigure, describeTotal, getScope, sumScope} from './scope';

const RANKING_ROW_COUNT = 5;
const BREAKDOWN_PARTY_COUNT = 6;
const SUMMARY_CATEGORY_COUNT = 3;

function createGroupsTotal(context: AnswerContext, scope: Scope, groups: Group[]): Figure {
  const debitSum = sumBy(groups, group => group.debitSum);
  return createScopeFigure(context, scope, debitSum);
}

/** Returns "Rent, with £650.00", and its share of `total` when the question asks for it. */
function describePart({query}: AnswerContext, part: Figure, total: Figure): TextPart[] {
  const share = query.showsShare ? createPercentage('Share', part, total) : null;
  return compose`${citeName(part.label)}, with ${part}${share ? compose` (${share})` : []}`;
}

export async function answerRanking(context: AnswerContext): Promise<Answer> {
  const {order, limit, grouping: askedGrouping} = context.query;
  const scope = getScope(context);
  const grouping = getGrouping(context, scope);
  const groups = await listGroups(context, scope, grouping);
  const total = createGroupsTotal(context, scope, groups);
  const isSpending = scope.measure === 'spending';
  const positiveGroups = groups.filter(({debitSum}) => (isSpending ? debitSum > 0 : debitSum < 0));
  const rows = (order === 'smallest' ? positiveGroups.reverse() : positiveGroups)
    .slice(0, limit ?? RANKING_ROW_COUNT)
    .map(group => createGroupFigure(context, scope, group));
  const [first] = rows;
  if (first === undefined) {
    return {text: compose`${describeTotal(context, scope, total)}.`, figures: [total], notes: []};
  }
  const partyNoun = isSpending ? 'merchant' : 'customer';
  const noun = grouping === 'party' ? partyNoun : 'category';
  const rank = order === 'smallest' ? 'smallest' : 'biggest';
  // "Where do I spend the most?" can mean a category or a merchant.
  const isOpenQuestion = askedGrouping === null && grouping === 'category' && order !== 'smallest';
  const [topParty] = isOpenQuestion ? await listTopFigures(context, scope, 'party', 1) : [];
  const topPartyText = topParty
    ? compose` Your biggest ${partyNoun} was ${describePart(context, topParty, total)}.`
    : [];
  const subjectText = scope.subject ? compose` for ${citeName(scope.subject.name)}` : [];
  const opening = compose`Your ${rank} ${noun}${subjectText} ${citePeriod(scope.range)}`;
  return {
    text: compose`${opening} was ${describePart(context, first, total)} out of ${total}.${topPartyText}`,
    figures: rows,
    chart: {kind: 'shares', figures: rows},
    notes: [],
  };
}

/** States the profit of `scope`, and lists where most of the spending went. */
async function explainProfit(context: AnswerContext, scope: Scope): Promise<Answer> {
  const answer = await describeProfit(context, scope, await sumScope(context, scope));
  const spendingScope: Scope = {...scope, measure: 'spending'};
  const rows = await listTopFigures(context, spendingScope, 'category', SUMMARY_CATEGORY_COUNT);
  const [first] = rows;
  const topText = first
    ? compose` The biggest cost was ${citeName(first.label)}, at ${first}.`
    : [];
  return {...answer, text: [...answer.text, ...topText], figures: [...answer.figures, ...rows]};
}

export async function answerBreakdown(context: AnswerContext): Promise<Answer> {
  const scope = getScope(context);
  if (scope.measure === 'profit') {
    return explainProfit(context, scope);
  }
  const grouping = getGrouping(context, scope);
  const groups = await listGroups(context, scope, grouping);
  const total = createGroupsTotal(context, scope, groups);
  const rowCount = grouping === 'party' ? BREAKDOWN_PARTY_COUNT : groups.length;
  const rows = groups.slice(0, rowCount).map(group => createGroupFigure(context, scope, group));
  const [first] = rows;
  const others = createDifference('All others', total, createTotal('Listed above', rows));
  const partName = groups.length > 1 ? 'The biggest part was' : 'The only part was';
  const firstText = first ? compose` ${partName} ${describePart(context, first, total)}.` : [];
  return {
    text: compose`${describeTotal(context, scope, total)}.${firstText}`,
    figures: groups.length > rowCount ? [...rows, others] : rows,
    chart: {kind: 'shares', figures: rows},
    notes: [],
  };
}

export function answerSummary(context: AnswerContext): Promise<Answer> {
  const scope = getScope(context, getMonthRange(context.session.today));
  return explainProfit(context, {...scope, measure: 'profit'});
}
