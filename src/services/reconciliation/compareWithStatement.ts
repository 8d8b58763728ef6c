// Compares the books with a statement's closing balance, and looks for what explains a difference.
import {SQL, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {transactions} from '../../database/schema';
import type {Transaction} from '../../types';
import {IsoDate, addDays, countDaysBetween} from '../../utils/dates';
import type {PostingFilter} from '../ledger/postingFilter';
import {findFirstTransactionDate, getAccount} from '../settings/accounts';
import {loadReferenceData} from '../settings/referenceData';
import {DUPLICATE_DAY_WINDOW} from '../transactions/duplicateCriteria';
import {
  StatementBalance,
  createBalanceFilter,
  getBookBalance,
  listReconciliations,
} from './reconciliations';

const TRANSACTIONS_PER_CAUSE = 3;
/** A typed date and the bank's date for one payment are at most this many days apart. */
const CLEARING_DAY_COUNT = 7;

export type CauseTransaction = Pick<
  Transaction,
  'id' | 'accountId' | 'date' | 'displayPayee' | 'amount' | 'direction'
>;

/** Correcting the transaction in the way that the kind names would remove the whole difference. */
export type TransactionCauseKind =
  | 'duplicate'
  | 'notOnStatement'
  | 'wrongDirection'
  | 'datedTooLate'
  | 'wrongAccount'
  | 'swappedDigits';

export type LikelyCause =
  | {kind: TransactionCauseKind; transaction: CauseTransaction}
  | {kind: 'oppositeSign'}
  /** `openingBalance` at the start of `openingDate` would remove the difference. */
  | {kind: 'openingBalance'; openingBalance: number; openingDate: IsoDate}
  | {kind: 'statementNotImported'; lastTransactionDate: IsoDate | null}
  | {kind: 'missingTransaction'};

export interface StatementComparison {
  statement: StatementBalance;
  bookBalance: number;
  /** The statement's balance minus the books'. */
  difference: number;
  /** Selects the account's entries from the last date that still agrees to the statement's. */
  periodFilter: PostingFilter;
  /** The most specific first; none when the balances agree. */
  causes: LikelyCause[];
}

/** Returns the condition that swapping two adjacent digits of the amount would add `difference`. */
function createSwappedDigitsCondition(signedAmount: SQL, difference: number): SQL {
  // Swapping the digits at 10^k and 10^(k+1) changes a number by 9 × 10^k × their difference.
  const unit = 10 ** (String(Math.abs(difference) / 9).length - 1);
  const digitDifference = difference / 9 / unit;
  if (!Number.isInteger(digitDifference)) {
    return sql`false`;
  }
  const lowDigit = sql`${transactions.amount} / cast(${unit} as integer) % 10`;
  const highDigit = sql`${transactions.amount} / cast(${unit * 10} as integer) % 10`;
  return sql`${transactions.amount} >= ${unit * 10}
    and (${lowDigit} - ${highDigit}) * sign(${signedAmount}) = ${digitDifference}`;
}

/** Looks among the transactions after `agreedDate` for single ones that explain `difference`. */
async function findTransactionCauses(
  session: Session,
  statement: StatementBalance,
  agreedDate: IsoDate | null,
  difference: number,
): Promise<LikelyCause[]> {
  const {id, accountId, date, displayPayee, amount, direction, isBankLine} = transactions;
  const signedAmount = sql`iif(${direction} = 'in', ${amount}, -${amount})`;
  const hasSignedAmount = (value: number): SQL =>
    sql`${amount} = ${Math.abs(value)} and ${direction} = ${value > 0 ? 'in' : 'out'}`;
  const isInPeriod = sql`${date} > ${agreedDate ?? ''} and ${date} <= ${statement.date}`;
  const isInAccount = sql`${accountId} = ${statement.accountId}`;
  const isCounted = sql`${isInAccount} and ${isInPeriod}`;
  const isTyped = sql`not ${isBankLine}`;
  // Of two alike transactions this selects the typed one, or else the one that was added later.
  const hasOriginal = sql`exists (select 1 from ${transactions} as other
    where other.amount = ${amount} and other.direction = ${direction} and other.account_id = ${accountId}
      and other.date between date(${date}, ${`-${DUPLICATE_DAY_WINDOW} days`})
        and date(${date}, ${`+${DUPLICATE_DAY_WINDOW} days`})
      and (other.is_bank_line, -other.id) > (${isBankLine}, -${id}))`;
  const isSoonAfter = sql`${date} > ${statement.date}
    and ${date} <= ${addDays(statement.date, CLEARING_DAY_COUNT)}`;

  const searches: [TransactionCauseKind, SQL[]][] = [
    ['duplicate', [isCounted, hasSignedAmount(-difference), hasOriginal]],
    ['notOnStatement', [isCounted, hasSignedAmount(-difference), sql`not ${hasOriginal}`]],
    ['wrongDirection', [isCounted, hasSignedAmount(-difference / 2)]],
    ['datedTooLate', [isInAccount, isSoonAfter, hasSignedAmount(difference)]],
    ['wrongAccount', [sql`not ${isInAccount}`, isInPeriod, isTyped, hasSignedAmount(difference)]],
    ['swappedDigits', [isCounted, isTyped, createSwappedDigitsCondition(signedAmount, difference)]],
  ];
  const causes: LikelyCause[] = [];
  for (const [kind, conditions] of searches) {
    const rows = await selectRows(
      session,
      {id, accountId, date, displayPayee, amount, direction},
      sql`${transactions} where ${sql.join(conditions, sql` and `)}
        order by ${isBankLine}, ${date} desc limit ${TRANSACTIONS_PER_CAUSE}`,
    );
    causes.push(...rows.map(transaction => ({kind, transaction})));
  }
  return causes;
}

async function findOpeningBalanceCause(
  session: Session,
  {accountId, date}: StatementBalance,
  difference: number,
): Promise<LikelyCause> {
  const account = getAccount(await loadReferenceData(session), accountId);
  const firstDate = (await findFirstTransactionDate(session, accountId)) ?? date;
  const isCounted = account.openingBalance !== 0 && account.openingDate <= date;
  const startDate = isCounted ? account.openingDate : date;
  return {
    kind: 'openingBalance',
    openingBalance: (isCounted ? account.openingBalance : 0) + difference,
    openingDate: firstDate < startDate ? firstDate : startDate,
  };
}

async function findImportGap(
  session: Session,
  {accountId, date}: StatementBalance,
): Promise<LikelyCause[]> {
  const [last] = await selectRows(
    session,
    {date: transactions.date},
    sql`${transactions} where ${transactions.accountId} = ${accountId} and ${transactions.date} <= ${date}
      order by ${transactions.date} desc limit 1`,
  );
  return last && countDaysBetween(last.date, date) <= CLEARING_DAY_COUNT
    ? []
    : [{kind: 'statementNotImported', lastTransactionDate: last?.date ?? null}];
}

export async function compareWithStatement(
  session: Session,
  statement: StatementBalance,
): Promise<StatementComparison> {
  const bookBalance = await getBookBalance(session, statement.accountId, statement.date);
  const difference = statement.balance - bookBalance;
  // Up to a reconciliation that still holds, the books are right, and so is the opening balance.
  const history = await listReconciliations(session, statement.accountId);
  const agreedRows = history.filter(row => row.difference === 0);
  const agreedDate = agreedRows.find(row => row.date < statement.date)?.date ?? null;
  const periodFilter = {
    ...createBalanceFilter(statement.accountId, statement.date),
    from: agreedDate === null ? undefined : addDays(agreedDate, 1),
  };
  const comparison = {statement, bookBalance, difference, periodFilter};
  if (difference === 0) {
    return {...comparison, causes: []};
  }
  if (statement.balance === -bookBalance) {
    return {...comparison, causes: [{kind: 'oppositeSign'}, {kind: 'missingTransaction'}]};
  }
  const causes: LikelyCause[] = [
    ...(await findTransactionCauses(session, statement, agreedDate, difference)),
    ...(agreedRows.length > 0
      ? []
      : [await findOpeningBalanceCause(session, statement, difference)]),
    ...(await findImportGap(session, statement)),
    {kind: 'missingTransaction'},
  ];
  return {...comparison, causes};
}
