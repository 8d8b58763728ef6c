import {startCreditNote} from '../../../src/services/invoices/creditNotes';
import {listDepositCandidates} from '../../../src/services/invoices/depositCandidates';
import {saveDraft} from '../../../src/services/invoices/drafts';
import {issueDocument} from '../../../src/services/invoices/issueDocument';
import {updateSequence} from '../../../src/services/invoices/numbering';
import {getOutstanding} from '../../../src/services/invoices/outstanding';
import {recordPayment, recordRefund, removePayment} from '../../../src/services/invoices/payments';
import {voidDocument} from '../../../src/services/invoices/voidDocument';
import {removeWriteOff, writeOffInvoice} from '../../../src/services/invoices/writeOffs';
import type {SalesDocument} from '../../../src/types/invoices';
import {addDays} from '../../../src/utils/dates';
import {issueTestDocument} from '../testInvoices';
import {
  ActionContext,
  RandomAction,
  pickAccountId,
  pickBoolean,
  pickCandidate,
  pickDate,
  pickTaxCodeId,
} from './actionContext';

/** Picks one of the latest issued invoices whose outstanding amount meets `isSuitable`. */
function pickInvoice(
  context: ActionContext,
  isSuitable: (outstanding: number) => boolean,
): SalesDocument {
  const invoices = context.state.documents
    .filter(({kind, status}) => kind === 'invoice' && status !== 'draft' && status !== 'void')
    .filter(invoice => isSuitable(getOutstanding(invoice)));
  return pickCandidate(context, invoices.slice(-2));
}

/** Picks all or a part of what is outstanding, as a positive amount. */
function pickAmount({random}: ActionContext, invoice: SalesDocument): number {
  const amount = Math.abs(getOutstanding(invoice));
  return random.pickItem([amount, Math.ceil(amount / 2), Math.min(amount, 1200)]);
}

/** Pays an invoice that is owed, and refunds one that is overpaid. */
async function settleInvoice(context: ActionContext, isLinked: boolean): Promise<void> {
  const {database} = context;
  const invoice = pickInvoice(context, outstanding => outstanding !== 0);
  const recordMovement = getOutstanding(invoice) > 0 ? recordPayment : recordRefund;
  const input = {invoiceId: invoice.id, amount: pickAmount(context, invoice)};
  if (isLinked) {
    const candidates = await database.read(session => listDepositCandidates(session, invoice));
    const {id, unlinkedAmount} = pickCandidate(context, candidates);
    const amount = Math.min(input.amount, unlinkedAmount);
    await recordMovement(database, {...input, amount, transactionId: id});
  } else {
    const deposit = {accountId: pickAccountId(context), date: pickDate(context)};
    await recordMovement(database, {...input, ...deposit});
  }
}

export const INVOICE_ACTIONS: Record<string, RandomAction> = {
  issueInvoice: {
    weight: 3,
    run(context) {
      const {random} = context;
      const issueDate = addDays(pickDate(context), random.pickItem([0, 0, 0, 4]));
      const unitPrices = random.pickItem([[1999], [1200, 1200], [5000, 333, -250]]);
      return issueTestDocument(context, {
        issueDate,
        dueDate: addDays(issueDate, random.pickItem([0, 3, 30])),
        lines: unitPrices.map(unitPrice => ({
          unitPrice,
          qty: random.pickItem(['1', '1.15']),
          taxCodeId: pickTaxCodeId(context),
        })),
      });
    },
  },
  recordPayment: {weight: 3, movesMoney: true, run: context => settleInvoice(context, false)},
  linkDeposit: {weight: 3, run: context => settleInvoice(context, true)},
  removePayment: {
    weight: 2,
    movesMoney: true,
    removesTransactions: true,
    run: context =>
      removePayment(context.database, pickCandidate(context, context.state.payments).id),
  },
  issueCreditNote: {
    weight: 3,
    async run(context) {
      const {database, random} = context;
      const draft = await startCreditNote(database, pickInvoice(context, () => true).id);
      const index = random.nextInteger(0, Math.max(draft.lines.length - 1, 0));
      const oneLine = draft.lines.slice(index, index + 1);
      const partOfLine = oneLine.map(line => ({...line, qty: '0.33'}));
      const lines = random.pickItem([draft.lines, oneLine, partOfLine]);
      await saveDraft(database, {...draft, lines}, draft.id);
      await issueDocument(database, draft.id);
    },
  },
  writeOffInvoice: {
    weight: 1,
    run(context) {
      const {today} = context.state;
      const invoice = pickInvoice(context, outstanding => outstanding > 0);
      return writeOffInvoice(context.database, {
        invoiceId: invoice.id,
        date: invoice.issueDate > today ? invoice.issueDate : today,
        amount: pickAmount(context, invoice),
        reason: pickBoolean(context) ? 'bankFee' : 'badDebt',
      });
    },
  },
  removeWriteOff: {
    weight: 1,
    run: context =>
      removeWriteOff(context.database, pickCandidate(context, context.state.writeOffs).id),
  },
  voidDocument: {
    weight: 2,
    run: context =>
      voidDocument(context.database, pickCandidate(context, context.state.documents.slice(-4)).id),
  },
  changeNumbering: {
    weight: 1,
    run: ({database, random}) =>
      updateSequence(database, random.pickItem(['invoice', 'creditNote']), {
        prefix: random.pickItem(['INV-', 'INV-1', 'CN-']),
        nextNo: random.pickItem([1, 2, 10_001]),
      }),
  },
};
