import {commitImport} from '../../../src/services/imports/commitImport';
import {
  DEFAULT_CHOICES,
  listUndecidedRows,
  setOpeningBalance,
  setRowsIncluded,
} from '../../../src/services/imports/preview';
import {findOpeningQuestion} from '../../../src/services/imports/previewBalances';
import {undoImport} from '../../../src/services/imports/undoImport';
import {getSignedAmount} from '../../../src/utils/money';
import {previewStatement} from '../../demo/importStatement';
import {FileRow, writeCsv, writeOfx} from '../statementFiles';
import {
  AMOUNTS,
  ActionContext,
  PAYEES,
  RandomAction,
  pickAccountId,
  pickBoolean,
  pickCandidate,
  pickDate,
} from './actionContext';

/** Returns new rows, rows that overlap the books, other sides of transfers and invoice payments. */
function pickRows(context: ActionContext, accountId: number): FileRow[] {
  const {state, random} = context;
  const newRows = [-1, 1].map((sign): FileRow => [
    pickDate(context),
    random.pickItem(PAYEES),
    sign * random.pickItem(AMOUNTS),
    `FIT${random.nextInteger(1, 4)}`,
  ]);
  const bookRows = state.records
    .slice(-4)
    .map((record): FileRow =>
      record.accountId === accountId
        ? [record.date, record.payee, getSignedAmount(record), record.fitid ?? '']
        : [record.date, 'Transfer', -getSignedAmount(record)],
    );
  const paymentRows = state.documents
    .filter(({kind, number}) => kind === 'invoice' && number !== null)
    .slice(-1)
    .map(({number}): FileRow => [state.today, `BROOK CAFE ${number}`, random.pickItem(AMOUNTS)]);
  return [...newRows, ...[...bookRows, ...paymentRows].filter(() => pickBoolean(context))];
}

export const IMPORT_ACTIONS: Record<string, RandomAction> = {
  importStatement: {
    weight: 4,
    movesMoney: true,
    async run(context) {
      const {database, state} = context;
      const accountId = pickAccountId(context);
      const rows = pickRows(context, accountId);
      const {currency} = state.reference.business;
      const content = pickBoolean(context) ? writeCsv(rows) : writeOfx({rows, currency});
      const {preview} = await previewStatement(database, {content, accountId});
      const undecidedRows = listUndecidedRows(preview, DEFAULT_CHOICES);
      const rowChoices = setRowsIncluded(DEFAULT_CHOICES, undecidedRows, pickBoolean(context));
      const question = findOpeningQuestion(preview, rowChoices);
      const choices = question
        ? setOpeningBalance(rowChoices, accountId, question.proposal.amount)
        : rowChoices;
      await commitImport(database, {fileName: 'statement', preview, choices});
    },
  },
  undoImport: {
    weight: 2,
    movesMoney: true,
    run(context) {
      const batches = context.state.importBatches.filter(batch => batch.undoneAt === null);
      return undoImport(context.database, pickCandidate(context, batches).id);
    },
  },
};
