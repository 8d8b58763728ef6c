import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import type {IsoDate} from '../../utils/dates';
import type {ReferenceData} from '../settings/referenceData';
import {TRANSFER_DAY_WINDOW} from '../transactions/transfers';

export interface TransferProposal {
  outId: number;
  inId: number;
  fromAccountId: number;
  toAccountId: number;
  date: IsoDate;
  amount: number;
}

/** Whether the user's own rules or confirmations already explain the transaction `alias`. */
function isExplained(alias: string): string {
  return `(${alias}.status = 'suggested' and exists (select 1 from suggestions
    where transaction_id = ${alias}.id and source in ('rule', 'history', 'similar')))`;
}

/** Pairs unconfirmed opposite amounts in two accounts, one to one and nearest date first. */
export async function listTransferProposals(
  session: Session,
  {accounts, business}: ReferenceData,
): Promise<TransferProposal[]> {
  if (accounts.size < 2) {
    return [];
  }
  const lockDate = business.lockDate ?? '';
  // `deposit` and `twin` use indexes alone, so only the rows of equal amounts are read.
  const candidates = await selectRows(
    session,
    {
      outId: sql<number>`sent.id`,
      inId: sql<number>`received.id`,
      fromAccountId: sql<number>`sent.account_id`,
      toAccountId: sql<number>`received.account_id`,
      date: sql<IsoDate>`sent.date`,
      amount: sql<number>`sent.amount`,
    },
    sql`transactions as deposit indexed by transactions_unconfirmed
      cross join transactions as twin on twin.amount = deposit.amount and twin.id <> deposit.id
        and twin.date between date(deposit.date, ${`-${TRANSFER_DAY_WINDOW} days`})
          and date(deposit.date, ${`+${TRANSFER_DAY_WINDOW} days`})
      cross join transactions as received on received.id = deposit.id
      cross join transactions as sent on sent.id = twin.id
      where deposit.status <> 'confirmed' and deposit.direction = 'in'
        and sent.status <> 'confirmed' and sent.direction = 'out'
        and sent.account_id <> received.account_id
        and sent.linked_amount + received.linked_amount = 0
        and min(sent.date, received.date) > ${lockDate}
        and not (${sql.raw(isExplained('sent'))} and ${sql.raw(isExplained('received'))})
      order by abs(julianday(sent.date) - julianday(received.date)), sent.date desc`,
  );
  const pairedIds = new Set<number>();
  return candidates.filter(({outId, inId}) => {
    const isFree = !pairedIds.has(outId) && !pairedIds.has(inId);
    if (isFree) {
      pairedIds.add(outId).add(inId);
    }
    return isFree;
  });
}
