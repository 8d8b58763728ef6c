import type {ProposalContext} from '../../src/services/imports/parsing/proposal';
import {
  ResolvedSettings,
  convertStatement,
  readStatementSource,
  resolveSettings,
} from '../../src/services/imports/readStatement';
import type {Statement} from '../../src/services/imports/statement';
import type {FileRow} from './statementFiles';

/** Reads a file with the preselected settings, for a bank account in GBP and a day-first locale. */
export async function readTestStatement(
  content: string | Uint8Array,
  contextOverrides: Partial<ProposalContext> = {},
): Promise<Statement & ResolvedSettings & {fileRows: FileRow[]}> {
  const context: ProposalContext = {
    currency: 'GBP',
    isCardAccount: false,
    localeDateOrder: 'DMY',
    ...contextOverrides,
  };
  const source = await readStatementSource(
    typeof content === 'string' ? Buffer.from(content) : content,
  );
  const resolved = resolveSettings(source, context);
  const statement = await convertStatement(source, resolved.settings, context.currency);
  const fileRows = statement.rows.map(({date, payee, amount}): FileRow => [date, payee, amount]);
  return {...statement, ...resolved, fileRows};
}
