import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {categories, transactions} from '../../database/schema';
import type {Transaction} from '../../types';
import type {SalesDocument} from '../../types/invoices';
import {addDays, countDaysBetween} from '../../utils/dates';
import {loadBusiness} from '../settings/referenceData';
import {
  ADVANCE_DAY_COUNT,
  getNumberKey,
  listNumberKeys,
  namesCustomer,
  parseNameWords,
} from './bankText';
import {getOutstanding} from './outstanding';

export interface DepositCandidate extends Pick<
  Transaction,
  'id' | 'date' | 'payee' | 'displayPayee' | 'accountId'
> {
  unlinkedAmount: number;
  namesInvoice: boolean;
  namesCustomer: boolean;
  isSameAmount: boolean;
  /** An earlier deposit with the same amount is more likely to be a different sale. */
  isBeforeInvoice: boolean;
}

const MAX_SCANNED_COUNT = 300;
const MAX_CANDIDATE_COUNT = 30;

function getFit(candidate: DepositCandidate): number {
  return (
    4 * Number(candidate.namesInvoice) +
    2 * Number(candidate.isSameAmount) +
    2 * Number(candidate.namesCustomer) -
    Number(candidate.isBeforeInvoice)
  );
}

/** Returns whether the evidence is strong enough to preselect `candidate`. */
export function isLikelyDeposit(candidate: DepositCandidate): boolean {
  const isCustomersAmount = candidate.isSameAmount && candidate.namesCustomer;
  return candidate.namesInvoice || (isCustomersAmount && !candidate.isBeforeInvoice);
}

/** Lists the transactions that could settle `invoice`, best fit first: money out for a refund. */
export async function listDepositCandidates(
  session: Session,
  invoice: SalesDocument,
): Promise<DepositCandidate[]> {
  const outstanding = getOutstanding(invoice);
  const {lockDate} = await loadBusiness(session);
  const unlinkedAmount = sql<number>`(${transactions.amount} - ${transactions.linkedAmount})`;
  const {id, date, payee, displayPayee, accountId, searchText} = transactions;
  const customer = parseNameWords(invoice.buyer?.name ?? '');
  const [firstWord = ''] = customer.payeeWords;
  const digits = invoice.number?.match(/[1-9]\d*$/)?.[0] ?? '';
  // SQL puts the plausible rows first, so that the slower text comparison sees all of them.
  const rows = await selectRows(
    session,
    {id, date, payee, displayPayee, accountId, searchText, unlinkedAmount},
    sql`${transactions}
      where ${transactions.direction} = ${outstanding < 0 ? 'out' : 'in'} and ${unlinkedAmount} > 0
        and ${date} >= ${addDays(invoice.issueDate, -ADVANCE_DAY_COUNT)}
        and ${date} > ${lockDate ?? ''} and ${transactions.transferId} is null
        and coalesce(${transactions.categoryId}, 0) not in
          (select ${categories.id} from ${categories} where ${categories.type} = 'transfer')
      order by (${unlinkedAmount} = ${Math.abs(outstanding)}) + (instr(${searchText}, ${firstWord}) > 0)
        + (instr(${searchText}, ${digits}) > 0) desc, ${date} desc
      limit ${MAX_SCANNED_COUNT}`,
  );
  const numberKey = getNumberKey(invoice.number ?? '');
  return rows
    .map(({searchText: text, ...row}) => ({
      ...row,
      namesInvoice: listNumberKeys(text).includes(numberKey),
      namesCustomer: text.includes(firstWord) && namesCustomer(parseNameWords(row.payee), customer),
      isSameAmount: row.unlinkedAmount === Math.abs(outstanding),
      isBeforeInvoice: row.date < invoice.issueDate,
    }))
    .sort((left, right) => getFit(right) - getFit(left) || countDaysBetween(left.date, right.date))
    .slice(0, MAX_CANDIDATE_COUNT);
}
