import type {Database} from '../../database/database';
import type {DateOrder} from '../../platform/locale';
import {requireValue} from '../../utils/collections';
import {ProgressOptions, createPhaseOptions, reportProgress} from '../../utils/progress';
import {getAccount} from '../settings/accounts';
import {loadReferenceData} from '../settings/referenceData';
import {createImportPreview} from './createPreview';
import {LayoutAnswers, getLayoutKey, loadRememberedAnswers} from './importLayouts';
import type {ProposalContext} from './parsing/proposal';
import type {ImportPreview} from './preview';
import {
  ImportAnswers,
  ResolvedSettings,
  StatementSource,
  convertStatement,
  resolveSettings,
} from './readStatement';

export interface ImportPlan {
  source: StatementSource;
  /** The destination of each of the file's accounts, or null to skip it. */
  accountIds: (number | null)[];
  localeDateOrder: DateOrder;
  answers?: ImportAnswers;
}

export interface PreparedImport extends ResolvedSettings {
  context: ProposalContext;
  rememberedAnswers: ImportAnswers;
  layout: LayoutAnswers;
  preview: ImportPreview;
}

/** Returns the name or number of each account in the file. */
export function listAccountLabels(source: StatementSource): string[] {
  return source.format === 'csv'
    ? source.accountLabels
    : source.accounts.map(account => account.label);
}

/** Returns the preview of a tokenised file, with the questions that remain. Writes nothing. */
export async function prepareImport(
  database: Database,
  {source, accountIds, localeDateOrder, answers = {}}: ImportPlan,
  options: ProgressOptions = {},
): Promise<PreparedImport> {
  const accountId = requireValue(
    accountIds.find(id => id !== null),
    'A destination account',
  );
  const layoutKey = getLayoutKey(source);
  const {reference, rememberedAnswers} = await database.read(async session => ({
    reference: await loadReferenceData(session),
    rememberedAnswers: await loadRememberedAnswers(session, accountId, layoutKey),
  }));
  const {currency} = reference.business;
  const context = {
    currency,
    localeDateOrder,
    isCardAccount: getAccount(reference, accountId).type === 'card',
  };
  const resolved = resolveSettings(source, context, rememberedAnswers, answers);
  await reportProgress(options, 0);
  const statement = await convertStatement(
    source,
    resolved.settings,
    currency,
    createPhaseOptions(options, 0, 0.3),
  );
  const preview = await createImportPreview(
    database,
    statement,
    accountIds,
    createPhaseOptions(options, 0.3, 1),
  );
  return {
    ...resolved,
    context,
    rememberedAnswers,
    layout: {accountId, layoutKey, answers},
    preview,
  };
}
