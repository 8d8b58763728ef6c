// Readers for the parts of a CSV row other than its date and amount.
import {countWhere, findBest, findMostFrequent} from '../iteration';
import {findCurrencyMark, isCurrencyCode} from '../parsing/currencies';
import type {ColumnMapping} from '../statement';
import {sampleRecords} from './profileColumns';
import {CsvTable, getCell} from './readCsvTable';
import {findColumnRole} from '../parsing/vocabulary';

const MIN_HOLDER_SHARE = 0.9;

function joinCells(cells: string[], columns: number[]): string {
  let text = '';
  for (const column of columns) {
    const cell = cells[column] ?? '';
    if (cell !== '' && !text.includes(cell)) {
      text = text === '' ? cell : `${text} ${cell}`;
    }
  }
  return text.includes('\n') ? text.replaceAll('\n', ' ') : text;
}

/** With a payer and a recipient column, the name that is in nearly every row is the owner's. */
function findAccountHolder(table: CsvTable, columns: number[]): string | undefined {
  const rows = sampleRecords(table.records).map(({cells}) =>
    columns.map(column => getCell(cells, column)),
  );
  const namedRows = rows.filter(names => names.some(Boolean));
  const name = findMostFrequent(namedRows.flat().filter(Boolean)) ?? '';
  const isHolder =
    namedRows.length > 1 &&
    namedRows.some(names => countWhere(names, Boolean) > 1) &&
    countWhere(namedRows, names => names.includes(name)) >= namedRows.length * MIN_HOLDER_SHARE;
  return isHolder ? name : undefined;
}

export function createTextReader(
  table: CsvTable,
  {counterparties, descriptions, notes}: ColumnMapping,
): (cells: string[]) => {payee: string; note: string} {
  const accountHolder = findAccountHolder(table, counterparties);
  const detailColumns = [...descriptions, ...notes];
  const typeColumns = table.roles.flatMap((role, index) => (role === 'type' ? index : []));
  return cells => {
    const column = counterparties.find(index => cells[index] && cells[index] !== accountHolder);
    if (column !== undefined) {
      const payee = joinCells(cells, [column]);
      const note = joinCells(cells, detailColumns);
      return {payee, note: note === payee ? '' : note};
    }
    const description = joinCells(cells, descriptions);
    const note = joinCells(cells, notes);
    return description === ''
      ? {payee: note || joinCells(cells, typeColumns), note: ''}
      : {payee: description, note};
  };
}

/** Returns the currency of a title line such as "Currency: EUR". */
function findTitleCurrency({titleRecords}: CsvTable): string | null {
  const marks = titleRecords.map(({cells}) => {
    const [label = '', value = ''] = cells.filter(Boolean).join(':').split(/:+\s*/);
    return isCurrencyCode(value) && findColumnRole(label) === 'currency' ? value : null;
  });
  return marks.find(Boolean) ?? null;
}

/** Returns a reader for the code or symbol of a row's currency; null where the file has none. */
export function createCurrencyReader(
  table: CsvTable,
  columns: ColumnMapping,
  currency: string,
): (cells: string[]) => string | null {
  const amountColumn = columns.amount ?? columns.debit ?? columns.credit;
  const headingMark = findCurrencyMark(getCell(table.headings, amountColumn));
  const sample = sampleRecords(table.records);
  const currencyColumns = table.roles.flatMap((role, index) => {
    const codes = sample
      .map(({cells}) => getCell(cells, index).toUpperCase())
      .filter(isCurrencyCode);
    const isCurrencyColumn = role !== 'foreignAmount' && codes.length > sample.length / 2;
    return isCurrencyColumn
      ? {index, matchCount: countWhere(codes, code => code === currency)}
      : [];
  });
  // Of a transaction currency and an account currency, the account's is the books' more often.
  const currencyColumn = findBest(currencyColumns, ({matchCount}) => matchCount)?.index ?? null;
  const titleMark = findTitleCurrency(table);
  return cells => {
    const amountText = getCell(cells, amountColumn) || getCell(cells, columns.credit);
    const amountMark = table.tokeniseAmount(amountText)?.affixes.currencyMark;
    const code = getCell(cells, currencyColumn).toUpperCase();
    return headingMark ?? (code || amountMark) ?? titleMark;
  };
}

/**
 * Returns the cells of a record that has more than the table's columns, with an unquoted delimiter
 * in its text put back. Returns null when the surplus could be part of an amount.
 */
export function mergeSurplusCells(
  table: CsvTable,
  columns: ColumnMapping,
  cells: string[],
): string[] | null {
  const width = table.headings.length;
  let filledLength = cells.length;
  while (filledLength > width && cells[filledLength - 1] === '') {
    filledLength--;
  }
  if (filledLength <= width) {
    return cells;
  }
  const textColumns = [...columns.descriptions, ...columns.counterparties, ...columns.notes];
  const column = textColumns.includes(width - 1) ? width - 1 : textColumns[0];
  if (column === undefined) {
    return null;
  }
  const end = column + 1 + filledLength - width;
  const parts = cells.slice(column, end);
  const checkedParts = column === width - 1 ? parts.slice(0, 1) : parts;
  return checkedParts.some(part => part === '' || table.tokeniseAmount(part))
    ? null
    : [...cells.slice(0, column), parts.join(', '), ...cells.slice(end)];
}
