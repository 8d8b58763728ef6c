// Divides the figure of a scope by category or by payee and customer.
import {groupBy, sumBy} from '../../../utils/collections';
import {parsePayee} from '../../../utils/payee';
import {sumPostingsBy, sumPostingsByParty} from '../../ledger/ledgerTotals';
import type {Figure} from '../answer';
import {UNCATEGORISED_NAME} from '../parsing/resolveNames';
import type {Subject} from '../query';
import {AnswerContext, Scope, createScopeFigure, createSource} from './scope';

export interface Group {
  key: string;
  subject: Subject;
  /** The sum of the group's postings; debits are positive. */
  debitSum: number;
}

async function listCategoryGroups(context: AnswerContext, scope: Scope): Promise<Group[]> {
  const {filter} = createSource(context, scope);
  const totals = await sumPostingsBy(context.session, filter, 'categoryId');
  return [...groupBy(totals, total => total.id)].map(([id, ledgerTotals]) => ({
    key: String(id),
    subject: {
      ...scope.subject,
      name: context.reference.categories.get(id ?? 0)?.name ?? UNCATEGORISED_NAME,
      categoryIds: [id],
    },
    debitSum: sumBy(ledgerTotals, total => total.amount),
  }));
}

/** A customer's invoices and the bank lines under the same name make one group. */
async function listPartyGroups(context: AnswerContext, scope: Scope): Promise<Group[]> {
  const totals = await sumPostingsByParty(context.session, createSource(context, scope).filter);
  const totalsByPayee = groupBy(
    totals,
    total => total.normPayee ?? parsePayee(total.name).normPayee,
  );
  return [...totalsByPayee].map(([key, members]) => ({
    key,
    subject: {
      ...scope.subject,
      name: members[0]?.name ?? '',
      normPayees: [key],
      customerIds: members.flatMap(member => member.customerId ?? []),
    },
    debitSum: sumBy(members, member => member.amount),
  }));
}

/** Lists the groups of `scope`, the largest first. */
export async function listGroups(
  context: AnswerContext,
  scope: Scope,
  grouping: 'category' | 'party',
): Promise<Group[]> {
  const {sign} = createSource(context, scope);
  const listUnsorted = grouping === 'category' ? listCategoryGroups : listPartyGroups;
  const groups = await listUnsorted(context, scope);
  return groups.sort((left, right) => sign * (right.debitSum - left.debitSum));
}

export function createGroupFigure(context: AnswerContext, scope: Scope, group: Group): Figure {
  return createScopeFigure(context, {...scope, subject: group.subject}, group.debitSum);
}

/** Returns the figures of the `count` largest groups. */
export async function listTopFigures(
  context: AnswerContext,
  scope: Scope,
  grouping: 'category' | 'party',
  count: number,
): Promise<Figure[]> {
  const groups = await listGroups(context, scope, grouping);
  return groups.slice(0, count).map(group => createGroupFigure(context, scope, group));
}

/** A category is divided by payee, and anything else by category, unless the query says. */
export function getGrouping({query}: AnswerContext, {subject}: Scope): 'category' | 'party' {
  return query.grouping ?? (subject?.categoryIds ? 'party' : 'category');
}
