// Postings of sales. The accrual basis counts a document on its issue date. The cash basis counts
// each payment's allocations on the day of the payment.
import type {Payment, Posting} from '../../types';
import type {Allocation, SalesDocument, WriteOff} from '../../types/invoices';
import {requireValue} from '../../utils/collections';
import {negateAmount} from '../../utils/money';
import {allocateLines, negateAllocations, sumAllocations} from '../invoices/allocations';

type Origin = Pick<Posting, 'source' | 'sourceId' | 'date' | 'basis' | 'invoiceId'>;

function createPosting(origin: Origin, ledger: Posting['ledger'], amount: number): Posting {
  return {...origin, ledger, amount, accountId: null, categoryId: null, taxCodeId: null};
}

/** Debits receivables, and credits the income categories and the tax of `allocations`. */
function postSale(origin: Origin, allocations: Allocation[]): Posting[] {
  return [
    createPosting(origin, 'receivables', sumAllocations(allocations)),
    ...allocations.flatMap(({categoryId, taxCodeId, net, tax}) => [
      {...createPosting(origin, 'income', negateAmount(net)), categoryId, taxCodeId},
      {...createPosting(origin, 'tax', negateAmount(tax)), categoryId, taxCodeId},
    ]),
  ].filter(posting => posting.amount !== 0);
}

/** Returns the postings of an issued invoice or credit note, and their reversal when it is void. */
export function postDocument(salesDocument: SalesDocument): Posting[] {
  const {id, kind, status, issueDate, voidDate, originId, lines} = salesDocument;
  if (status === 'draft' || (kind !== 'invoice' && kind !== 'creditNote')) {
    return [];
  }
  const isInvoice = kind === 'invoice';
  const origin: Origin = {
    source: kind,
    sourceId: id,
    date: issueDate,
    basis: 'accrual',
    invoiceId: isInvoice ? id : requireValue(originId, `The invoice of credit note ${id}`),
  };
  const sale = isInvoice ? allocateLines(lines) : negateAllocations(allocateLines(lines));
  return [
    ...postSale(origin, sale),
    ...postSale({...origin, basis: 'cash'}, salesDocument.cashCorrection ?? []),
    ...(voidDate === null
      ? []
      : postSale({...origin, source: 'void', date: voidDate}, negateAllocations(sale))),
  ];
}

/** Moves a payment or refund, on the cash basis, from receivables to its categories and tax. */
export function postPayment({id, date, invoiceId, allocations}: Payment): Posting[] {
  return postSale({source: 'payment', sourceId: id, date, basis: 'cash', invoiceId}, allocations);
}

/**
 * A write-off turns a receivable into an expense. A bank fee was paid by the customer and kept by
 * the bank, so the cash basis counts both that income and the fee. It never counted a bad debt.
 */
export function postWriteOff(writeOff: WriteOff): Posting[] {
  const {id, date, invoiceId, amount, categoryId, allocations} = writeOff;
  const isBankFee = writeOff.reason === 'bankFee';
  const basis = isBankFee ? 'both' : 'accrual';
  const origin: Origin = {source: 'writeOff', sourceId: id, date, basis, invoiceId};
  return [
    {...createPosting(origin, 'expense', amount), categoryId},
    createPosting(origin, 'receivables', negateAmount(amount)),
    ...(isBankFee ? postSale({...origin, basis: 'cash'}, allocations) : []),
  ];
}
