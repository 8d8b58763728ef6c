import {sumBy} from '../../../utils/collections';
import {countWhere, findBest} from '../iteration';
import {isCurrencyCode} from '../parsing/currencies';
import type {ColumnMapping} from '../statement';
import type {ColumnProfile, TableProfile} from './profileColumns';
import {ColumnRole, findDirection} from '../parsing/vocabulary';

export type TextColumns = Pick<ColumnMapping, 'counterparties' | 'descriptions' | 'notes'>;

/** With fewer rows, equal values do not show that a column describes the account. */
const MIN_CONSTANT_ROW_COUNT = 3;

function isConstant({texts}: ColumnProfile): boolean {
  return texts.length >= MIN_CONSTANT_ROW_COUNT && new Set(texts).size === 1;
}

function namesPaymentTypes({texts}: ColumnProfile): boolean {
  return countWhere(texts, text => !text.includes(' ') && findDirection(text)) > texts.length * 0.8;
}

/** Descriptions are long and varied; types and account names repeat, and references are digits. */
function measureInformation({texts}: ColumnProfile): number {
  const words = [...new Set(texts)].flatMap(text => text.split(' '));
  return sumBy(words, word => (/\d/.test(word) || isCurrencyCode(word) ? 0 : word.length));
}

/** Returns the text columns without a heading that follow the last heading, at `lastIndex`. */
function listContinuations({columns}: TableProfile, lastIndex: number): number[] {
  const following = columns.slice(lastIndex + 1);
  return following.every(({heading}) => heading === '')
    ? following.filter(({kind}) => kind === 'text').map(({index}) => index)
    : [];
}

/** Chooses the columns that name the payee and those that make up the note. */
export function detectTextColumns(
  profile: TableProfile,
  directionColumn: number | null,
): TextColumns {
  const textColumns = profile.columns.filter(
    ({kind, index, role}) =>
      kind === 'text' && (index !== directionColumn || role === 'description'),
  );
  const varyingColumns = textColumns.filter(
    column => !isConstant(column) && !namesPaymentTypes(column),
  );

  function listColumns(columns: ColumnProfile[], role: ColumnRole | null): number[] {
    return columns.filter(column => column.role === role).map(({index}) => index);
  }

  // A column that is the same in every row usually names the account or its holder.
  const namedColumns = varyingColumns.some(({role}) =>
    ['counterparty', 'name', 'description'].includes(role ?? ''),
  )
    ? varyingColumns
    : textColumns;
  const hasCounterparty = profile.columns.some(({role}) => role === 'counterparty');
  const counterparties = listColumns(namedColumns, hasCounterparty ? 'counterparty' : 'name');
  const descriptions = listColumns(namedColumns, 'description');
  const notes = listColumns(textColumns, 'note');
  if (descriptions.length > 0) {
    const continuations = listContinuations(profile, Math.max(...descriptions));
    return {counterparties, descriptions: [...descriptions, ...continuations], notes};
  }

  const unnamedColumns = textColumns.filter(({role}) => role === null || role === 'note');
  const mostInformative =
    findBest(unnamedColumns.filter(measureInformation), measureInformation) ??
    findBest(
      textColumns.filter(({role}) => role !== 'ignored'),
      measureInformation,
    );
  const isUsable =
    mostInformative &&
    !counterparties.includes(mostInformative.index) &&
    measureInformation(mostInformative) > 0;
  return {
    counterparties,
    descriptions: isUsable ? [mostInformative.index] : [],
    notes: notes.filter(index => index !== mostInformative?.index),
  };
}
