// Two periods or two subjects side by side, and the largest drivers of a change.
import {getMonthRange, getPreviousRange} from '../../../utils/dates';
import type {Answer, Figure, TextPart} from '../answer';
import {isClosedRange} from '../parsing/relativeRanges';
import {citeName, citePeriod, compose, joinPhrases} from './compose';
import {createDifference, createGap, createPercentage} from './derivedFigures';
import {Group, createGroupFigure, getGrouping, listGroups} from './groupFigures';
import {AnswerContext, Scope, describeTotal, getScope, sumScope} from './scope';

type ScopePair = [later: Scope, earlier: Scope];

const DRIVER_COUNT = 3;

/** This month and the period before are the defaults. */
function getComparedScopes(context: AnswerContext): ScopePair {
  const [first = getMonthRange(context.session.today), second = getPreviousRange(first)] =
    context.query.periods.map(period => period.range).filter(isClosedRange);
  const firstScope = {...getScope(context), range: first};
  const secondScope = {...firstScope, range: second};
  return first.from >= second.from ? [firstScope, secondScope] : [secondScope, firstScope];
}

/** Returns "£268.10 more than", "£5.00 less than" or "the same as". */
function describeGap({query}: AnswerContext, figure: Figure, baseline: Figure): TextPart[] {
  if (figure.value === baseline.value) {
    return compose`the same as`;
  }
  const gap = createGap('Difference', figure, baseline);
  const share = query.showsShare ? createPercentage('Difference in percent', gap, baseline) : null;
  const shareText = share ? compose` (${share})` : [];
  return compose`${gap}${shareText} ${figure.value > baseline.value ? 'more' : 'less'} than`;
}

async function comparePeriods(
  context: AnswerContext,
  [later, earlier]: ScopePair,
): Promise<Answer> {
  const figure = await sumScope(context, later);
  const baseline = await sumScope(context, earlier);
  const gapText = describeGap(context, figure, baseline);
  const isRunning = (later.range.to ?? '') > context.session.today;
  return {
    text: compose`${describeTotal(context, later, figure)}, ${gapText} ${citePeriod(earlier.range)}.`,
    figures: [figure, baseline],
    notes: isRunning ? [compose`The later period is not over yet.`] : [],
  };
}

async function compareSubjects(context: AnswerContext): Promise<Answer> {
  const scope = getScope(context);
  const figures = await Promise.all(
    context.query.subjects.map(subject => sumScope(context, {...scope, subject})),
  );
  const [first, second] = figures as [Figure, Figure];
  const gapText = describeGap(context, first, second);
  return {
    text: compose`${describeTotal(context, scope, first)}, ${gapText} the ${second} for ${citeName(second.label)}.`,
    figures,
    chart: {kind: 'shares', figures},
    notes: [],
  };
}

export async function answerComparison(context: AnswerContext): Promise<Answer> {
  if (context.query.subjects.length > 1) {
    return compareSubjects(context);
  }
  const scopes = getComparedScopes(context);
  const answer = await comparePeriods(context, scopes);
  if (context.query.measure !== 'profit') {
    return answer;
  }
  const sides = await Promise.all(
    (['income', 'spending'] as const).flatMap(measure =>
      scopes.map(scope => sumScope(context, {...scope, measure})),
    ),
  );
  return {...answer, figures: [...answer.figures, ...sides]};
}

/** Returns the groups whose figure changed most, in `direction`: 1 for a rise, -1 for a fall. */
async function listDrivers(
  context: AnswerContext,
  [later, earlier]: ScopePair,
  direction: number,
): Promise<Figure[]> {
  const grouping = getGrouping(context, later);
  const pairs = new Map<string, [Group, Group]>();
  for (const group of await listGroups(context, later, grouping)) {
    pairs.set(group.key, [group, {...group, debitSum: 0}]);
  }
  for (const group of await listGroups(context, earlier, grouping)) {
    pairs.set(group.key, [pairs.get(group.key)?.[0] ?? {...group, debitSum: 0}, group]);
  }
  const sign = later.measure === 'spending' ? direction : -direction;
  const getChange = ([now, before]: [Group, Group]): number =>
    sign * (now.debitSum - before.debitSum);
  return [...pairs.values()]
    .filter(pair => getChange(pair) > 0)
    .sort((left, right) => getChange(right) - getChange(left))
    .slice(0, DRIVER_COUNT)
    .map(([now, before]) =>
      createDifference(
        `Change in ${now.subject.name}`,
        createGroupFigure(context, later, now),
        createGroupFigure(context, earlier, before),
      ),
    );
}

/** Profit rises when income does, and when spending falls. */
async function listProfitDrivers(
  context: AnswerContext,
  [later, earlier]: ScopePair,
  direction: number,
): Promise<Figure[]> {
  const listSide = (measure: Scope['measure'], sideDirection: number): Promise<Figure[]> =>
    listDrivers(
      context,
      [
        {...later, measure},
        {...earlier, measure},
      ],
      sideDirection,
    );
  const drivers = [
    ...(await listSide('income', direction)),
    ...(await listSide('spending', -direction)),
  ];
  return drivers
    .sort((left, right) => Math.abs(right.value) - Math.abs(left.value))
    .slice(0, DRIVER_COUNT);
}

function describeDriver({label, value, source}: Figure): TextPart[] {
  if (source.kind !== 'difference') {
    return [];
  }
  const [now, before] = source.operands;
  return compose`${citeName(now.label)} (${value > 0 ? 'up' : 'down'} ${createGap(label, now, before)})`;
}

export async function answerChange(context: AnswerContext): Promise<Answer> {
  const scopes = getComparedScopes(context);
  const answer = await comparePeriods(context, scopes);
  const [figure, baseline] = answer.figures as [Figure, Figure];
  const direction = figure.value >= baseline.value ? 1 : -1;
  const listAll = context.query.measure === 'profit' ? listProfitDrivers : listDrivers;
  const drivers = await listAll(context, scopes, direction);
  const opening = drivers.length > 1 ? 'The biggest causes were' : 'The cause was';
  const phrases = drivers.slice(0, 2).map(describeDriver);
  const driversText = drivers.length > 0 ? compose` ${opening} ${joinPhrases(phrases)}.` : [];
  return {
    ...answer,
    text: [...answer.text, ...driversText],
    figures: [...answer.figures, ...drivers],
  };
}
