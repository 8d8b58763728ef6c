import {SQL, and, between, sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../../database/bulk';
import type {Session} from '../../../database/database';
import {matchedBankLines, transactions} from '../../../database/schema';
import {DateRange, IsoDate, addDays} from '../../../utils/dates';
import type {PreviewRow} from '../preview';
import type {Matchable} from './matchNearest';

/** A typed payment or transfer can be this many days from its bank line. */
export const ENTRY_DAY_WINDOW = 7;

/** A transaction in the books. `date` and `normPayee` are its bank line's, where it has one. */
export interface Candidate extends Matchable {
  id: number;
  accountId: number;
  date: IsoDate;
  signedAmount: number;
  displayPayee: string;
  normPayee: string;
  fitid: string | null;
  isBankLine: boolean;
}

export interface DatedRow extends Matchable {
  row: PreviewRow;
}

const BOOKED_DATE = sql<IsoDate>`coalesce(${matchedBankLines.date}, ${transactions.date})`;

export const CANDIDATE_FIELDS = {
  id: transactions.id,
  accountId: transactions.accountId,
  date: BOOKED_DATE,
  dayNumber: sql<number>`cast(julianday(${BOOKED_DATE}) - julianday('1970-01-01') as integer)`,
  signedAmount: sql<number>`iif(${transactions.direction} = 'in', 1, -1) * ${transactions.amount}`,
  displayPayee: transactions.displayPayee,
  normPayee: sql<string>`coalesce(${matchedBankLines.normPayee}, ${transactions.normPayee})`,
  fitid: transactions.fitid,
  isBankLine: transactions.isBankLine,
};

/** Returns the source of the transactions near `range` that have the amount of one of `rows`. */
export function createCandidateSource(rows: DatedRow[], range: DateRange, condition: SQL): SQL {
  // A typed transaction can be a window away from its bank line, and that line from the row.
  const margin = 2 * ENTRY_DAY_WINDOW;
  const amounts = new Set(rows.map(({row}) => Math.abs(row.source.amount)));
  const isNear = and(
    between(transactions.date, addDays(range.from, -margin), addDays(range.to, margin)),
    isInList(sql`+${transactions.amount}`, amounts),
    condition,
  );
  return sql`${transactions} left join ${matchedBankLines}
    on ${matchedBankLines.transactionId} = ${transactions.id} where ${isNear}`;
}

export function loadCandidates(
  session: Session,
  rows: DatedRow[],
  range: DateRange,
  condition: SQL,
): Promise<Candidate[]> {
  return selectRows(session, CANDIDATE_FIELDS, createCandidateSource(rows, range, condition));
}
