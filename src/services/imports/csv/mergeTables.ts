// A file can hold several tables, such as a current account's and a card's, each with its own
// heading. They are rearranged into the columns of one table, and each becomes an account.
import type {CsvRecord} from './tokeniseCsv';
import {ColumnRole, findColumnRole, findUnbookedStatus, isMoneyRole} from '../parsing/vocabulary';

interface Section {
  /** The first cell of the line above the heading. */
  title: string;
  headings: string[];
  records: CsvRecord[];
}

function hasDigit(cell: string): boolean {
  return /\d/.test(cell);
}

/** Returns whether `cells` are the heading of a table of transactions. */
export function isTableHeading(cells: string[]): boolean {
  if (cells.some(hasDigit)) {
    return false;
  }
  const roles = cells.map(findColumnRole);
  return roles.includes('date') && roles.some(isMoneyRole);
}

/** Splits `records` at each heading. Records before the first heading have `mainHeadings`. */
function splitSections(
  records: CsvRecord[],
  startIndex: number,
  mainHeadings: string[],
): Section[] {
  const mainLine = mainHeadings.join();
  let section: Section = {title: '', headings: mainHeadings, records: []};
  const sections = [section];
  for (let index = startIndex; index < records.length; index++) {
    const record = records[index] as CsvRecord;
    const {cells} = record;
    if ((cells[0] === mainHeadings[0] && cells.join() === mainLine) || isTableHeading(cells)) {
      const previousCells = records[index - 1]?.cells.filter(Boolean) ?? [];
      const title = previousCells.length <= 2 ? (previousCells[0] ?? '') : '';
      section = {title, headings: cells, records: []};
      sections.push(section);
    } else {
      section.records.push(record);
    }
  }
  return sections.filter(({records: sectionRecords}) => sectionRecords.length > 0);
}

/**
 * Returns the index in `headings` of each of `mainHeadings`, or -1. Returns null when the amounts
 * have other headings, because their signs may then follow another convention.
 */
function mapColumns(headings: string[], mainHeadings: string[]): number[] | null {
  const roles: (ColumnRole | null)[] = headings.map(findColumnRole);
  const mainRoles = mainHeadings.map(findColumnRole);
  const indexes = mainHeadings.map((heading, mainIndex) => {
    const role = mainRoles[mainIndex] ?? null;
    const isMatchedByRole = !headings.includes(heading) && role !== null && !isMoneyRole(role);
    return isMatchedByRole ? roles.indexOf(role) : headings.indexOf(heading);
  });
  const moneyIndexes = indexes.filter((_, mainIndex) => isMoneyRole(mainRoles[mainIndex] ?? null));
  return moneyIndexes.length === 0 || moneyIndexes.includes(-1) ? null : indexes;
}

/** Returns the records from `startIndex` on, without headings, in the columns of `mainHeadings`. */
export function mergeTables(
  allRecords: CsvRecord[],
  startIndex: number,
  mainHeadings: string[],
): {records: CsvRecord[]; accountLabels: string[]} {
  const accountLabels: string[] = [];
  const accountLayouts: string[] = [];

  function convertSection({title, headings, records}: Section): CsvRecord[] {
    const layout = headings.join();
    const isMainLayout = layout === mainHeadings.join();
    const indexes = isMainLayout ? [] : mapColumns(headings, mainHeadings);
    const isPending = findUnbookedStatus(title) === 'pending';
    if (isPending || indexes === null) {
      const rejectionReason = isPending ? 'pending' : 'notTransaction';
      return records.map(record => ({...record, rejectionReason}));
    }
    if (!accountLayouts.includes(layout)) {
      accountLayouts.push(layout);
      accountLabels.push(title);
    }
    const accountIndex = accountLayouts.indexOf(layout);
    if (isMainLayout && accountIndex === 0) {
      return records;
    }
    return records.map(record => {
      // Titles and balance lines are narrower than the table, and stay as they are.
      const isRearranged = !isMainLayout && record.cells.length >= headings.length - 1;
      const cells = isRearranged ? indexes.map(index => record.cells[index] ?? '') : record.cells;
      return {...record, cells, accountIndex};
    });
  }

  const records = splitSections(allRecords, startIndex, mainHeadings).map(convertSection).flat();
  return {records, accountLabels: accountLabels.length > 1 ? accountLabels : ['']};
}
