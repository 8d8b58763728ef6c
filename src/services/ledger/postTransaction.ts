import type {Account, Category, Posting, SplitLine, TransactionRecord} from '../../types';
import {requireValue} from '../../utils/collections';
import {negateAmount} from '../../utils/money';

type Line = Omit<SplitLine, 'categoryId'> & {categoryId: number | null};

function createPosting(
  record: TransactionRecord,
  ledger: Posting['ledger'],
  amount: number,
  line?: Line,
): Posting {
  return {
    source: 'transaction',
    sourceId: record.id,
    date: record.date,
    basis: 'both',
    ledger,
    amount,
    accountId: record.accountId,
    categoryId: line?.categoryId ?? null,
    taxCodeId: line?.isTaxPosted ? line.taxCodeId : null,
    invoiceId: null,
  };
}

/** Returns the lines that account for the part of the amount that is not linked to invoices. */
function getLines(record: TransactionRecord): Line[] {
  if (record.splits.length > 0) {
    return record.splits;
  }
  const {categoryId, taxCodeId, taxAmount, isTaxPosted} = record;
  const amount = record.amount - record.linkedAmount;
  return amount === 0 ? [] : [{amount, categoryId, taxCodeId, taxAmount, isTaxPosted}];
}

/**
 * Returns the postings of a transaction. The part linked to invoices goes to receivables; on the
 * cash basis, the payment's own postings move it from there to the invoice's categories and tax.
 */
export function postTransaction(
  record: TransactionRecord,
  categories: Map<number, Category>,
): Posting[] {
  const lineSign = record.direction === 'out' ? 1 : -1;
  const uncategorisedLedger = record.direction === 'out' ? 'expense' : 'income';
  const postings = [createPosting(record, 'account', -lineSign * record.amount)];
  if (record.linkedAmount > 0) {
    postings.push(createPosting(record, 'receivables', lineSign * record.linkedAmount));
  }
  for (const line of getLines(record)) {
    const ledger =
      line.categoryId === null
        ? uncategorisedLedger
        : requireValue(categories.get(line.categoryId), 'The category of a line').type;
    const postedTax = line.isTaxPosted ? line.taxAmount : 0;
    postings.push(createPosting(record, ledger, lineSign * (line.amount - postedTax) + 0, line));
    if (postedTax !== 0) {
      postings.push(createPosting(record, 'tax', lineSign * postedTax, line));
    }
  }
  return postings;
}

export function postOpeningBalance({id, openingBalance, openingDate}: Account): Posting[] {
  const posting: Posting = {
    source: 'openingBalance',
    sourceId: id,
    date: openingDate,
    basis: 'both',
    ledger: 'account',
    amount: openingBalance,
    accountId: id,
    categoryId: null,
    taxCodeId: null,
    invoiceId: null,
  };
  return openingBalance === 0
    ? []
    : [posting, {...posting, ledger: 'equity', amount: negateAmount(openingBalance)}];
}
