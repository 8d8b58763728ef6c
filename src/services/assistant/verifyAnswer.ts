// Checks an answer before it is shown. Answers take their figures from SQL totals; here each one is
// added up again from its entries, which are fetched afresh.
import {SQL, inArray, sql} from 'drizzle-orm';
import {isInList} from '../../database/bulk';
import type {Session} from '../../database/database';
import {accounts, postings, transactions} from '../../database/schema';
import {sumBy} from '../../utils/collections';
import {prorateAmount} from '../../utils/money';
import {PostingFilter, createPostingCondition} from '../ledger/postingFilter';
import type {Answer, Figure, Source, TextPart} from './answer';
import type {Query} from './query';

export class VerificationError extends Error {}

type FetchAmounts = (filter: PostingFilter) => Promise<number[]>;

const NUMBER =
  /\p{N}|\b(two|three|four|five|six|seven|eight|nine|ten|hundred|thousand|million)\b/iu;

/**
 * A payee's postings are found from its transactions, which is far quicker than testing each one.
 * Without the named index, SQLite reads the whole period again for each transaction.
 */
function selectPostings(filter: PostingFilter): SQL {
  const {normPayees, customerIds} = filter;
  if (normPayees === undefined || customerIds !== undefined) {
    return sql`${postings} where ${createPostingCondition(filter)}`;
  }
  const condition = createPostingCondition({...filter, normPayees: undefined});
  return sql`${transactions} cross join ${postings} indexed by postings_source
    on ${postings.sourceId} = ${transactions.id} and ${postings.source} = 'transaction'
    where ${isInList(transactions.normPayee, normPayees)} and ${condition}`;
}

/** Returns the amount of each entry of `filter`, as `listLedgerEntries` groups them. */
async function fetchEntryAmounts(session: Session, filter: PostingFilter): Promise<number[]> {
  const [json] = await session.db.get<[string]>(
    sql`select json_group_array(amount) from (select sum(${postings.amount}) as amount
      from ${selectPostings(filter)}
      group by ${postings.date}, ${postings.sourceId}, ${postings.source})`,
  );
  return JSON.parse(json);
}

/** Returns what is still to pay on each invoice according to the ledger. */
async function fetchInvoiceBalances(
  session: Session,
  {asOf, invoiceIds}: Extract<Source, {asOf: string}>,
): Promise<number[]> {
  const filter = {ledgers: ['receivables' as const], to: asOf, invoiceIds};
  const isCharge = createPostingCondition({...filter, basis: 'accrual'});
  const isPayment = createPostingCondition({...filter, basis: 'cash', sources: ['payment']});
  const [json] = await session.db.get<[string]>(
    sql`select json_group_array(balance) from (select sum(amount) as balance from (
      select invoice_id, amount from ${postings} where ${isCharge}
      union all select invoice_id, -amount from ${postings} where ${isPayment}) group by invoice_id)`,
  );
  return JSON.parse(json);
}

function sumAmounts(amounts: number[]): number {
  return sumBy(amounts, amount => amount);
}

async function recomputeValue(
  session: Session,
  source: Source,
  fetchAmounts: FetchAmounts,
): Promise<number> {
  switch (source.kind) {
    case 'postings':
      return source.sign * sumAmounts(await fetchAmounts(source.filter));
    case 'entryCount':
      const {filter, sign} = source;
      return (await fetchAmounts(filter)).filter(amount => sign === null || sign * amount > 0)
        .length;
    case 'openInvoices':
      return sumAmounts(await fetchInvoiceBalances(session, source));
    case 'openInvoiceCount':
      return (await fetchInvoiceBalances(session, source)).filter(amount => amount > 0).length;
    case 'total':
      return sumBy(source.operands, operand => operand.value);
    case 'difference':
      return source.operands[0].value - source.operands[1].value;
    case 'percentage':
      return prorateAmount(100, source.operands[0].value, source.operands[1].value);
    case 'average':
      return prorateAmount(source.operands[0].value, 1, source.divisor);
  }
}

function listFigures(answer: Answer): Figure[] {
  const addOperands = (figure: Figure): Figure[] =>
    'operands' in figure.source
      ? [figure, ...figure.source.operands.flatMap(addOperands)]
      : [figure];
  const textFigures = [answer.text, ...answer.notes]
    .flat()
    .flatMap(part => (part.kind === 'figure' ? [part.figure] : []));
  return [...textFigures, ...answer.figures, ...(answer.chart?.figures ?? [])].flatMap(addOperands);
}

async function listQueryNames(session: Session, query: Query): Promise<string[]> {
  const namedAccounts = await session.db
    .select()
    .from(accounts)
    .where(inArray(accounts.id, query.accountIds));
  return [...query.subjects, ...query.excludedSubjects, ...namedAccounts].map(({name}) => name);
}

/** A name may hold a number, as "O2" does, when it names a cited figure or the query's subject. */
function assertNumbersCited(parts: TextPart[], labels: string[]): void {
  for (const part of parts) {
    const isText = part.kind === 'words' || part.kind === 'name';
    if (isText && NUMBER.test(part.text)) {
      if (part.kind === 'words' || !labels.some(label => label.includes(part.text))) {
        throw new VerificationError(`The text "${part.text}" has a number without a citation`);
      }
    }
  }
}

/** Returns `answer` with the entry count of each row. Throws a VerificationError on any mismatch. */
export async function verifyAnswer(
  session: Session,
  query: Query,
  answer: Answer,
): Promise<Answer> {
  const amountsByFilter = new Map<string, number[]>();
  const fetchAmounts: FetchAmounts = async filter => {
    const key = JSON.stringify(filter);
    const amounts = amountsByFilter.get(key) ?? (await fetchEntryAmounts(session, filter));
    amountsByFilter.set(key, amounts);
    return amounts;
  };
  const figures = [...new Set(listFigures(answer))];
  assertNumbersCited([answer.text, ...answer.notes].flat(), [
    ...figures.map(({label}) => label),
    ...(await listQueryNames(session, query)),
  ]);
  for (const {label, value, source} of figures) {
    const expectedValue = await recomputeValue(session, source, fetchAmounts);
    if (value !== expectedValue) {
      throw new VerificationError(`The figure "${label}" is ${value}, expected ${expectedValue}`);
    }
  }
  const rows = answer.figures.map(figure =>
    figure.source.kind === 'postings'
      ? {...figure, entryCount: amountsByFilter.get(JSON.stringify(figure.source.filter))?.length}
      : figure,
  );
  return {...answer, figures: rows};
}
