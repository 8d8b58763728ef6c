// Finds the rows of one account that the books already hold.
import {eq, sql} from 'drizzle-orm';
import {selectRows} from '../../../database/bulk';
import type {Session} from '../../../database/database';
import {transactions} from '../../../database/schema';
import type {DateRange} from '../../../utils/dates';
import {parsePayee} from '../../../utils/payee';
import {foldText} from '../../../utils/text';
import {ProgressOptions, reportProgress} from '../../../utils/progress';
import {ReferenceData, getCategoryByKey} from '../../settings/referenceData';
import {DUPLICATE_DAY_WINDOW, isDuplicatePayee} from '../../transactions/duplicateCriteria';
import type {BookMatch, PreviewRow} from '../preview';
import {
  CANDIDATE_FIELDS,
  Candidate,
  DatedRow,
  ENTRY_DAY_WINDOW,
  createCandidateSource,
  loadCandidates,
} from './loadCandidates';
import {MatchCriteria, matchNearest} from './matchNearest';

/** A typed payment or transfer that no bank line has been matched to. */
interface TypedEntry extends Candidate {
  /** The numbers of the invoices that it pays, their customers, and a transfer's other account. */
  names: string[];
}

const ENTRY_NAMES = sql<string[]>`json((select json_group_array(name) from (
  select invoices.number as name from payments join invoices on invoices.id = payments.invoice_id
    where payments.transaction_id = ${transactions.id}
  union select customers.name from payments join invoices on invoices.id = payments.invoice_id
    join customers on customers.id = invoices.customer_id
    where payments.transaction_id = ${transactions.id}
  union select accounts.name from transactions as other_side
    join accounts on accounts.id = other_side.account_id
    where other_side.id = ${transactions.transferId}) where name is not null))`;

const BY_AMOUNT = {
  getItemKey: ({row}: DatedRow) => row.source.amount,
  getCandidateKey: (candidate: Candidate) => candidate.signedAmount,
};

const SAME_FITID: MatchCriteria<DatedRow, Candidate> = {
  dayWindow: DUPLICATE_DAY_WINDOW,
  getItemKey: ({row}) => `${row.source.amount} ${row.source.fitid}`,
  getCandidateKey: ({signedAmount, fitid}) => `${signedAmount} ${fitid}`,
};
const SAME_DAY_AND_PAYEE: MatchCriteria<DatedRow, Candidate> = {
  dayWindow: 0,
  getItemKey: ({row}) => `${row.source.amount} ${row.names.normPayee}`,
  getCandidateKey: ({signedAmount, normPayee}) => `${signedAmount} ${normPayee}`,
};
const SIMILAR_PAYEE: MatchCriteria<DatedRow, Candidate> = {
  ...BY_AMOUNT,
  dayWindow: DUPLICATE_DAY_WINDOW,
  isMatch: ({row}, candidate) => isDuplicatePayee(row.names.normPayee, candidate.normPayee),
};
const NAMED_ENTRY: MatchCriteria<DatedRow, TypedEntry> = {
  ...BY_AMOUNT,
  dayWindow: ENTRY_DAY_WINDOW,
  isMatch: ({row}, entry) => entry.names.some(name => isNamedInRow(row, name)),
};
const ANY_ENTRY: MatchCriteria<DatedRow, TypedEntry> = {...BY_AMOUNT, dayWindow: ENTRY_DAY_WINDOW};

function compactText(text: string): string {
  return foldText(text).replace(/[\s!-/:-@_]+/g, '');
}

/** Returns whether the row's text contains `name`, which is a customer, an invoice or an account. */
export function isNamedInRow({source, names}: PreviewRow, name: string): boolean {
  const compactName = compactText(name);
  return (
    (compactName.length >= 4 && compactText(source.payee + source.note).includes(compactName)) ||
    isDuplicatePayee(names.normPayee, parsePayee(name).normPayee)
  );
}

function loadTypedEntries(
  session: Session,
  reference: ReferenceData,
  rows: DatedRow[],
  {accountId, range}: {accountId: number; range: DateRange},
): Promise<TypedEntry[]> {
  const condition = sql`${transactions.accountId} = ${accountId} and not ${transactions.isBankLine}
    and (${transactions.linkedAmount} > 0
      or ${transactions.categoryId} = ${getCategoryByKey(reference, 'transfer').id})`;
  const source = createCandidateSource(rows, range, condition);
  return selectRows(session, {...CANDIDATE_FIELDS, names: ENTRY_NAMES}, source);
}

/** The bank's own ids differ, or an earlier statement covered the match's date and this one does not. */
function isRepeatPurchase({source}: PreviewRow, match: Candidate, range: DateRange): boolean {
  if (source.fitid !== null && match.fitid !== null) {
    return source.fitid !== match.fitid;
  }
  return match.isBankLine && (match.date < range.from || match.date > range.to);
}

/** Sets `match` on those of `rows`, which belong to one account, that resemble a transaction. */
export async function matchRowsToBooks(
  session: Session,
  reference: ReferenceData,
  rows: DatedRow[],
  scope: {accountId: number; range: DateRange},
  options: ProgressOptions,
): Promise<void> {
  const {accountId, range} = scope;
  const candidates = await loadCandidates(
    session,
    rows,
    range,
    eq(transactions.accountId, accountId),
  );
  if (candidates.length === 0) {
    return;
  }
  const hasTypedCandidate = candidates.some(candidate => !candidate.isBankLine);
  const entries = hasTypedCandidate ? await loadTypedEntries(session, reference, rows, scope) : [];
  const matchedIds = new Set<number>();

  function runPass<T extends Candidate>(
    pool: T[],
    criteria: MatchCriteria<DatedRow, T>,
    kind: BookMatch['kind'],
  ): void {
    const openRows = rows.filter(({row}) => row.match === null);
    const openCandidates = pool.filter(({id}) => !matchedIds.has(id));
    matchNearest(openRows, openCandidates, criteria).forEach((candidate, {row}) => {
      const {id, date, displayPayee, isBankLine} = candidate;
      matchedIds.add(id);
      row.match = {
        kind: isRepeatPurchase(row, candidate, range) ? 'repeat' : kind,
        transactionId: id,
        date,
        displayPayee,
        isBankLine,
      };
    });
  }

  // From the strongest evidence to the weakest.
  const passes = [
    () =>
      runPass(
        candidates.filter(({fitid}) => fitid !== null),
        SAME_FITID,
        'duplicate',
      ),
    () => runPass(candidates, SAME_DAY_AND_PAYEE, 'duplicate'),
    () => runPass(entries, NAMED_ENTRY, 'entry'),
    () => runPass(candidates, SIMILAR_PAYEE, 'duplicate'),
    () => runPass(entries, ANY_ENTRY, 'possibleEntry'),
  ];
  for (const [index, runNextPass] of passes.entries()) {
    await reportProgress(options, index / passes.length);
    runNextPass();
  }
}
