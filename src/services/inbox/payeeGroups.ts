// The inbox shows the uncategorised transactions of one payee and direction as one item.
import {SQL, sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {transactions} from '../../database/schema';
import type {Suggestion, Transaction} from '../../types';
import type {ProgressOptions} from '../../utils/progress';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {confirmCategories} from '../transactions/bulkActions';
import {isLikelySuggestion} from '../transactions/likelySuggestion';
import {SUGGESTION_FIELD} from '../transactions/loadTransactions';
import {Change, writeChange} from '../transactions/undoChange';
import {TransferProposal, listTransferProposals} from './transferProposals';

export type PayeeGroupKey = Pick<Transaction, 'normPayee' | 'direction'>;

export interface PayeeGroup extends PayeeGroupKey, Pick<Transaction, 'displayPayee' | 'date'> {
  transactionCount: number;
  /** Without the parts that pay invoices, which need no category. */
  totalAmount: number;
  /** The suggestion of the group's latest transaction. */
  suggestion: Suggestion | null;
  /** The number of groups in the inbox, including those beyond the query's limit. */
  groupCount: number;
}

export type PayeeGroupMember = Pick<Transaction, 'id' | 'date' | 'amount' | 'payee' | 'accountId'>;

const UNLIMITED = -1;

export function formatGroupKey({normPayee, direction}: PayeeGroupKey): string {
  return `${direction} ${normPayee}`;
}

/** Locked transactions cannot be resolved, and proposed transfers have items of their own. */
function selectOpenRows({business}: ReferenceData, proposals: TransferProposal[]): SQL {
  const proposedIds = proposals.flatMap(({outId, inId}) => [outId, inId]);
  const isProposed = proposedIds.length > 0 ? isInList(transactions.id, proposedIds) : sql`false`;
  // The first condition is that of the partial index, which SQLite must see verbatim.
  return sql`transactions indexed by transactions_unconfirmed
    where status <> 'confirmed' and status = 'uncategorised' and date > ${business.lockDate ?? ''}
      and not ${isProposed}`;
}

/** Lists up to `limit` groups, those with the most transactions first. */
export async function listPayeeGroups(
  session: Session,
  reference: ReferenceData,
  proposals: TransferProposal[],
  limit = UNLIMITED,
): Promise<PayeeGroup[]> {
  const {normPayee, direction, displayPayee, date} = transactions;
  // With max(), SQLite takes the bare column `id` from the row that has the maximum.
  const groups = await selectRows(
    session,
    {
      normPayee,
      direction,
      displayPayee,
      date,
      transactionCount: sql<number>`transaction_count`,
      totalAmount: sql<number>`total_amount`,
      groupCount: sql<number>`group_count`,
      suggestion: SUGGESTION_FIELD,
    },
    sql`(select id as latest_id, max(date) as latest_date, count(*) as transaction_count,
        sum(amount - linked_amount) as total_amount, count(*) over () as group_count
        from ${selectOpenRows(reference, proposals)} group by norm_payee, direction
        order by transaction_count desc, latest_date desc, latest_id desc limit ${limit})
      cross join ${transactions} on ${transactions.id} = latest_id`,
  );
  return groups.map(group =>
    group.suggestion && reference.categories.get(group.suggestion.categoryId)?.archived
      ? {...group, suggestion: null}
      : group,
  );
}

async function selectGroupRows(
  session: Session,
  reference: ReferenceData,
  {normPayee, direction}: PayeeGroupKey,
): Promise<SQL> {
  const proposals = await listTransferProposals(session, reference);
  return sql`${selectOpenRows(reference, proposals)}
    and norm_payee = ${normPayee} and direction = ${direction}`;
}

/** Lists the latest `limit` transactions of a group. */
export async function listGroupMembers(
  session: Session,
  key: PayeeGroupKey,
  limit: number,
): Promise<PayeeGroupMember[]> {
  const {id, date, amount, payee, accountId} = transactions;
  const rows = await selectGroupRows(session, await loadReferenceData(session), key);
  return selectRows(
    session,
    {id, date, amount, payee, accountId},
    sql`${rows} order by date desc, id desc limit ${limit}`,
  );
}

/** Confirms all of a group's transactions in `categoryId`. */
export function categorisePayeeGroup(
  database: Database,
  {categoryId, ...key}: PayeeGroupKey & {categoryId: number},
): Promise<Change> {
  return writeChange(database, async session => {
    const reference = await loadReferenceData(session);
    const source = await selectGroupRows(session, reference, key);
    const rows = await selectRows(session, {id: transactions.id}, source);
    const ids = rows.map(row => row.id);
    return confirmCategories(session, reference, ids, () => categoryId);
  });
}

/** Confirms the suggestion of every group that has a likely one. */
export function acceptAllSuggestions(
  database: Database,
  options?: ProgressOptions,
): Promise<Change> {
  return writeChange(database, async session => {
    const reference = await loadReferenceData(session);
    const proposals = await listTransferProposals(session, reference);
    const groups = await listPayeeGroups(session, reference, proposals);
    const categoryIds = new Map(
      groups
        .filter(group => isLikelySuggestion(group.suggestion))
        .map(group => [formatGroupKey(group), group.suggestion?.categoryId]),
    );
    const chooseCategoryId = (key: PayeeGroupKey): number | null =>
      categoryIds.get(formatGroupKey(key)) ?? null;
    const {id, normPayee, direction} = transactions;
    const source = selectOpenRows(reference, proposals);
    const rows = await selectRows(session, {id, normPayee, direction}, source);
    const ids = rows.filter(row => chooseCategoryId(row) !== null).map(row => row.id);
    return confirmCategories(session, reference, ids, chooseCategoryId, options);
  });
}
