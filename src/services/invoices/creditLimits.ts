import type {DocumentLine, SalesDocument} from '../../types/invoices';
import {negateAmount} from '../../utils/money';
import {ExcessCreditError, IncompleteDraftError} from './errors';
import {InvoiceHistory, listValidCreditNotes} from './invoiceHistory';
import {Pricing, groupLinesByTax} from './pricing';

/** Returns the invoice's lines, followed by the lines of its credit notes with negated amounts. */
export function listNettedLines(history: InvoiceHistory): DocumentLine[] {
  const creditLines = listValidCreditNotes(history).flatMap(creditNote => creditNote.lines);
  return [
    ...history.invoice.lines,
    ...creditLines.map(line => ({
      ...line,
      lineNet: negateAmount(line.lineNet),
      lineTax: negateAmount(line.lineTax),
    })),
  ];
}

/** A credit note uses the rates of its invoice, whatever they are today. */
export function getCreditPricing(history: InvoiceHistory): Pricing {
  const creditable = groupLinesByTax(listNettedLines(history));
  return {rates: creditable, creditable};
}

export function getCreditableTotal({total, credited, writtenOff}: SalesDocument): number {
  return total - credited - writtenOff;
}

export function assertCreditAllowed(history: InvoiceHistory, creditNote: SalesDocument): void {
  if (creditNote.issueDate < history.invoice.issueDate) {
    throw new IncompleteDraftError('creditBeforeInvoice');
  }
  const creditableTotal = getCreditableTotal(history.invoice);
  if (creditNote.total > creditableTotal) {
    throw new ExcessCreditError(creditableTotal, null);
  }
  const {creditable} = getCreditPricing(history);
  for (const group of groupLinesByTax(creditNote.lines)) {
    const remainder = creditable.find(({taxCodeId}) => taxCodeId === group.taxCodeId);
    const limit = Math.max(remainder?.net ?? 0, 0);
    if (group.net > limit) {
      throw new ExcessCreditError(limit, group.taxName);
    }
  }
}
