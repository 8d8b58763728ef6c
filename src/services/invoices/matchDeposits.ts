import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {customers, invoices} from '../../database/schema';
import {groupBy} from '../../utils/collections';
import {IsoDate, countDaysBetween} from '../../utils/dates';
import {
  ADVANCE_DAY_COUNT,
  NameWords,
  getNumberKey,
  listNumberKeys,
  namesCustomer,
  parseNameWords,
} from './bankText';
import {IS_OPEN_INVOICE, OUTSTANDING} from './outstanding';

export interface Deposit {
  date: IsoDate;
  /** Positive. */
  amount: number;
  payee: string;
}

export interface DepositMatch {
  invoiceId: number;
  invoiceNumber: string;
  /** The part of the deposit that pays the invoice. */
  amount: number;
}

interface Candidate {
  id: number;
  number: string;
  customerName: string;
  issueDate: IsoDate;
  /** Reduced as deposits are matched. */
  outstanding: number;
}

function loadCandidates(session: Session): Promise<Candidate[]> {
  return selectRows(
    session,
    {
      id: invoices.id,
      number: sql<string>`${invoices.number}`,
      customerName: customers.name,
      issueDate: invoices.issueDate,
      outstanding: OUTSTANDING,
    },
    sql`${invoices} join ${customers} on ${customers.id} = ${invoices.customerId}
      where ${IS_OPEN_INVOICE} order by ${invoices.dueDate}, ${invoices.id}`,
  );
}

type Matcher = (deposit: Deposit) => Candidate | undefined;

function createNumberMatcher(candidates: Candidate[], getWords: typeof parseNameWords): Matcher {
  const candidatesByKey = groupBy(candidates, candidate => getNumberKey(candidate.number));
  return ({date, payee}) =>
    listNumberKeys(payee)
      .flatMap(key => candidatesByKey.get(key) ?? [])
      .find(
        ({number, outstanding, issueDate, customerName}) =>
          outstanding > 0 &&
          // An old statement can name the same number from the owner's earlier software.
          countDaysBetween(date, issueDate) <= ADVANCE_DAY_COUNT &&
          // Bank text is full of digits, so a number without letters needs the customer's name too.
          (/\p{L}/u.test(number) || namesCustomer(getWords(payee), getWords(customerName))),
      );
}

function createAmountMatcher(candidates: Candidate[], getWords: typeof parseNameWords): Matcher {
  const candidatesByAmount = groupBy(candidates, candidate => candidate.outstanding);
  return ({date, amount, payee}) =>
    candidatesByAmount
      .get(amount)
      ?.find(
        ({outstanding, issueDate, customerName}) =>
          outstanding > 0 &&
          issueDate <= date &&
          namesCustomer(getWords(payee), getWords(customerName)),
      );
}

/**
 * Returns, for each deposit, the open invoice that it pays: one that it names, or else the oldest one
 * with its amount and customer. The matches never add up to more than an invoice has outstanding.
 */
export async function matchDepositsToInvoices(
  session: Session,
  deposits: Deposit[],
): Promise<(DepositMatch | null)[]> {
  const matches: (DepositMatch | null)[] = deposits.map(() => null);
  const candidates = await loadCandidates(session);
  if (candidates.length === 0) {
    return matches;
  }
  const wordsByText = new Map<string, NameWords>();
  function getWords(text: string): NameWords {
    const words = wordsByText.get(text) ?? parseNameWords(text);
    wordsByText.set(text, words);
    return words;
  }
  const oldestFirst = [...deposits.entries()].sort(
    ([, left], [, right]) => Number(left.date > right.date) - Number(left.date < right.date),
  );
  for (const createMatcher of [createNumberMatcher, createAmountMatcher]) {
    const findInvoice = createMatcher(candidates, getWords);
    for (const [index, deposit] of oldestFirst) {
      const invoice = matches[index] || deposit.amount <= 0 ? undefined : findInvoice(deposit);
      if (invoice) {
        const amount = Math.min(deposit.amount, invoice.outstanding);
        invoice.outstanding -= amount;
        matches[index] = {invoiceId: invoice.id, invoiceNumber: invoice.number, amount};
      }
    }
  }
  return matches;
}
