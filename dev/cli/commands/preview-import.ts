import {randomUUID} from 'node:crypto';
import {readFileSync, statSync} from 'node:fs';
import {BooksStorage, openBooksAt} from '../../../src/database/booksDirectory';
import type {Database} from '../../../src/database/database';
import type {DateOrder} from '../../../src/platform/locale';
import {describeRejection} from '../../../src/services/imports/describeRejection';
import {assertFileSize} from '../../../src/services/imports/statementErrors';
import {saveAccount} from '../../../src/services/settings/accounts';
import {loadReferenceData} from '../../../src/services/settings/referenceData';
import {createBusiness} from '../../../src/services/setup/createBusiness';
import {storeTransactions} from '../../../src/services/transactions/storeTransactions';
import {createTransactionRecord} from '../../../src/services/transactions/transactionRecord';
import type {Account} from '../../../src/types';
import {UNREGISTERED_BUSINESS} from '../../demo/businessSetups';
import {previewStatement} from '../../demo/importStatement';
import {createTemporaryStorage} from '../../platform/node/nodeStorage';
import {serveRequests} from '../serveRequests';

interface PreviewRequest {
  path: string;
  currency: string;
  accountType?: Account['type'];
  dateOrder?: DateOrder;
  existingTransactions?: {date: string; amount: number; payee: string; fitid?: string}[];
}

function addExistingTransactions(
  database: Database,
  accountId: number,
  {existingTransactions = []}: PreviewRequest,
): Promise<void> {
  return database.write(async session => {
    const records = existingTransactions.map(({date, amount, payee, fitid = null}, index) => {
      const direction = amount > 0 ? 'in' : 'out';
      const input = {
        id: index + 1,
        accountId,
        date,
        amount: Math.abs(amount),
        direction,
        payee,
      } as const;
      return {...createTransactionRecord(input, session.now), fitid};
    });
    await storeTransactions(session, await loadReferenceData(session), records);
  });
}

async function previewImport(storage: BooksStorage, request: PreviewRequest): Promise<object> {
  const {path, currency, accountType = 'bank', dateOrder} = request;
  assertFileSize(statSync(path).size);
  const {database} = await openBooksAt(storage, randomUUID());
  try {
    await createBusiness(database, {...UNREGISTERED_BUSINESS, currency});
    const account = await saveAccount(database, {name: 'Imported account', type: accountType});
    await addExistingTransactions(database, account.id, request);
    const {preview, requiredInputs} = await previewStatement(database, {
      content: readFileSync(path),
      accountId: account.id,
      localeDateOrder: dateOrder,
    });
    return {
      rows: preview.rows.map(({source: {date, amount, payee}, match}) => ({
        date,
        amount,
        payee,
        isDuplicate: match !== null,
      })),
      rejectedRows: preview.rejectedRows.map(row => ({
        lineNumber: row.lineNumber,
        reason: describeRejection(row),
      })),
      requiredInputs,
    };
  } finally {
    await database.close();
  }
}

export function runCommand(): Promise<void> {
  const storage = createTemporaryStorage({getNow: () => new Date()});
  return serveRequests<PreviewRequest>(request => previewImport(storage, request));
}
