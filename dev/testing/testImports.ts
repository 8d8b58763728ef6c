import {ImportResult, commitImport} from '../../src/services/imports/commitImport';
import {DEFAULT_CHOICES, ImportChoices, ImportPreview} from '../../src/services/imports/preview';
import {sumPostings} from '../../src/services/ledger/ledgerTotals';
import type {Basis, Posting} from '../../src/types';
import type {ProgressOptions} from '../../src/utils/progress';
import {importStatement, previewStatement} from '../demo/importStatement';
import {FIRST_ACCOUNT_ID, TestBooks} from './testBooks';

export function importFile(
  {database}: TestBooks,
  content: string,
  accountId = FIRST_ACCOUNT_ID,
): Promise<ImportResult> {
  return importStatement(database, {content, accountId});
}

export async function previewFile(
  {database}: TestBooks,
  content: string,
  accountId = FIRST_ACCOUNT_ID,
): Promise<ImportPreview> {
  return (await previewStatement(database, {content, accountId})).preview;
}

/** Commits `preview` with `choices` applied to the defaults. */
export function commitPreview(
  {database}: TestBooks,
  preview: ImportPreview,
  choices: Partial<ImportChoices> = {},
  options: ProgressOptions = {},
): Promise<ImportResult> {
  return commitImport(
    database,
    {fileName: 'statement.csv', preview, choices: {...DEFAULT_CHOICES, ...choices}},
    options,
  );
}

export function sumLedger(
  {database}: TestBooks,
  ledger: Posting['ledger'],
  basis: Basis = 'cash',
): Promise<number> {
  return database.read(session => sumPostings(session, {ledgers: [ledger], basis}));
}
