import type {ProgressOptions} from '../../../utils/progress';
import {visitWithProgress} from '../iteration';
import {assertRowCount} from '../statementErrors';
import {createAmountTokeniser} from './parseAmounts';
import {createDateReader} from './parseDates';
import {RecordSource, SourceAccount, SourceRecord, combineNameAndMemo} from './recordSource';

/** Sections that hold categories, securities, templates and the like in place of transactions. */
const LIST_SECTION = /^type:\s*(cat|class|tag|memorized|security|prices|invitem|template|budget)/;
const OPENING_BALANCE_PAYEE = /^opening balance$/i;

/** The lines of one record, each a one-letter code followed by its value. */
interface Block {
  lineNumber: number;
  lines: string[];
}

function getField({lines}: Block, code: string): string {
  const line = lines.find(candidate => candidate[0] === code);
  return line?.slice(1).trim() ?? '';
}

function readSplits({lines}: Block): SourceRecord['splits'] {
  const splits: SourceRecord['splits'] = [];
  let categoryName = '';
  for (const line of lines) {
    if (line[0] === 'S') {
      categoryName = line.slice(1).trim();
    } else if (line[0] === '$') {
      splits.push({categoryName, amountText: line.slice(1).trim()});
      categoryName = '';
    }
  }
  return splits;
}

function createRecord(block: Block, accountIndex: number, section: string): SourceRecord {
  const name = getField(block, 'P');
  const text = combineNameAndMemo(name, getField(block, 'M'));
  const payee = text.payee || getField(block, 'L');
  const isInvestment = section.includes('invst');
  return {
    lineNumber: block.lineNumber,
    accountIndex,
    dateText: getField(block, 'D'),
    amountText: getField(block, 'T') || getField(block, 'U'),
    payee,
    note: text.note,
    fitid: null,
    currency: null,
    splits: readSplits(block),
    isOpeningBalance: OPENING_BALANCE_PAYEE.test(name),
    rejection: isInvestment ? {reason: 'notTransaction', value: payee} : undefined,
  };
}

/** Tokenises a QIF file. An account appears in the result once it has a transaction. */
export async function parseQif(text: string, options: ProgressOptions): Promise<RecordSource> {
  const accounts: SourceAccount[] = [];
  const records: SourceRecord[] = [];
  let section = '';
  let label = '';
  let block: Block | null = null;

  function getAccountIndex(): number {
    if (accounts.at(-1)?.label !== label) {
      const isCard = section.includes('ccard');
      accounts.push({label, isCard, balanceText: '', balanceDateText: ''});
    }
    return accounts.length - 1;
  }

  function closeBlock(): void {
    const isDated = block !== null && /\d[/.-] ?\d/.test(getField(block, 'D'));
    if (block && section === 'account' && !(isDated && /\d/.test(getField(block, 'T')))) {
      label = getField(block, 'N');
    } else if (block && !LIST_SECTION.test(section)) {
      assertRowCount(records.push(createRecord(block, getAccountIndex(), section)));
    }
    block = null;
  }

  await visitWithProgress(text.split('\n'), options, (untrimmedLine, index) => {
    const line = untrimmedLine.trim();
    const code = line[0];
    // A second date line starts a new record in a file that lacks the "^" between them.
    if (code === '^' || code === '!' || (code === 'D' && block && getField(block, 'D'))) {
      closeBlock();
    }
    if (code === '!') {
      section = /^!(option|clear)/i.test(line) ? section : line.slice(1).toLowerCase();
    } else if (code !== undefined && code !== '^') {
      block ??= {lineNumber: index + 1, lines: []};
      block.lines.push(line);
    }
  });
  closeBlock();

  return {
    format: 'qif',
    accounts,
    records,
    hasUnsignedDebits: false,
    readDate: createDateReader(),
    tokeniseAmount: createAmountTokeniser(),
  };
}
