// The three steps from a file's bytes to rows: tokenise, propose settings, convert. The mapping
// screen repeats the last two without reading the file again.
import {requireValue} from '../../utils/collections';
import type {ProgressOptions} from '../../utils/progress';
import {convertCsvTable} from './csv/convertCsvTable';
import {proposeCsvSettings} from './csv/proposeCsvSettings';
import {CsvTable, readCsvTable} from './csv/readCsvTable';
import {decodeStatement} from './parsing/decodeStatement';
import {parseOfx} from './parsing/parseOfx';
import {parseQif} from './parsing/parseQif';
import {ProposalContext, proposeRecordSettings} from './parsing/proposal';
import {RecordSource, convertRecords} from './parsing/recordSource';
import type {ParseSettings, RequiredInput, Statement} from './statement';
import {CurrencyMismatchError, UnreadableStatementError} from './statementErrors';

/** A tokenised file whose dates and amounts are still text. */
export type StatementSource = CsvTable | RecordSource;

/** The settings that the user has chosen. */
export type ImportAnswers = Partial<ParseSettings>;

export interface ResolvedSettings {
  settings: ParseSettings;
  /** In the order in which to ask. `settings` holds the preselected answer to each. */
  requiredInputs: RequiredInput[];
}

const TOKENISERS = {csv: readCsvTable, ofx: parseOfx, qif: parseQif};

/** Detects the format by content and tokenises the file. Throws `UnreadableStatementError`. */
export async function readStatementSource(
  bytes: Uint8Array,
  options: ProgressOptions = {},
): Promise<StatementSource> {
  const {format, text} = decodeStatement(bytes);
  const source = await TOKENISERS[format](text, options);
  if (source.records.length === 0) {
    throw new UnreadableStatementError('noTransactions');
  }
  return source;
}

/**
 * Combines what the file shows with the user's answers. `answers` always apply; `rememberedAnswers`
 * about the date order and the decimal separator apply only where the file does not decide.
 */
export function resolveSettings(
  source: StatementSource,
  context: ProposalContext,
  rememberedAnswers: ImportAnswers = {},
  answers: ImportAnswers = {},
): ResolvedSettings {
  const known = {...rememberedAnswers, ...answers};
  const {settings: proposed, ambiguities} =
    source.format === 'csv'
      ? proposeCsvSettings(source, context, known.columns)
      : proposeRecordSettings(source, context);

  function resolveFormat<Key extends 'dateOrder' | 'decimalSeparator'>(
    key: Key,
  ): ParseSettings[Key] {
    const applicable: ImportAnswers = ambiguities[key] ? known : answers;
    return applicable[key] ?? proposed[key];
  }

  const isOpen = (key: keyof ParseSettings): boolean =>
    ambiguities[key] && known[key] === undefined;
  const questions: [RequiredInput, boolean][] = [
    ['columns', isOpen('columns') || isOpen('decimalSeparator')],
    ['dateOrder', isOpen('dateOrder')],
    ['sign', isOpen('isSignInverted')],
  ];
  return {
    settings: {
      columns: proposed.columns,
      dateOrder: resolveFormat('dateOrder'),
      decimalSeparator: resolveFormat('decimalSeparator'),
      isSignInverted: known.isSignInverted ?? proposed.isSignInverted,
    },
    requiredInputs: questions.filter(([, isRequired]) => isRequired).map(([input]) => input),
  };
}

function convertSource(
  source: StatementSource,
  settings: ParseSettings,
  currency: string,
  options: ProgressOptions,
): Promise<Statement> {
  if (source.format !== 'csv') {
    return convertRecords(source, settings, currency, options);
  }
  const columns = requireValue(settings.columns, 'The column mapping of a CSV file');
  return convertCsvTable(source, {...settings, columns}, currency, options);
}

/** Converts every record. Throws `CurrencyMismatchError` when no row is in `currency`. */
export async function convertStatement(
  source: StatementSource,
  settings: ParseSettings,
  currency: string,
  options: ProgressOptions = {},
): Promise<Statement> {
  const statement = await convertSource(source, settings, currency, options);
  const foreignRow = statement.rejectedRows.find(row => row.reason === 'otherCurrency');
  if (foreignRow && statement.rows.length === 0) {
    throw new CurrencyMismatchError(foreignRow.value, currency);
  }
  return statement;
}

const SAMPLE_RECORD_COUNT = 60;

/** Converts the first records only, to show what `settings` would give. */
export function convertSample(
  source: StatementSource,
  settings: ParseSettings,
  currency: string,
): Promise<Statement> {
  const sample = {...source, records: source.records.slice(0, SAMPLE_RECORD_COUNT)};
  return convertSource(sample as StatementSource, settings, currency, {});
}
