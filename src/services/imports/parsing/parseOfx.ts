import {Parser} from 'htmlparser2';
import {ProgressOptions, reportProgress} from '../../../utils/progress';
import {UnreadableStatementError, assertRowCount} from '../statementErrors';
import {createAmountTokeniser} from './parseAmounts';
import {createDateReader} from './parseDates';
import {RecordSource, SourceAccount, SourceRecord, combineNameAndMemo} from './recordSource';

const CHUNK_LENGTH = 32_768;
const STATEMENT_TAGS = new Set(['stmtrs', 'ccstmtrs', 'invstmtrs']);
const TRANSACTION_TAGS = new Set(['stmttrn', 'stmttrnp']);
const DEBIT_TYPES = /^(DEBIT|DIRECTDEBIT|CHECK|PAYMENT|POS|ATM|FEE|SRVCHG|CASH|REPEATPMT)$/i;
const DOUBLE_ESCAPED_ENTITY = /&amp;(?=(amp|lt|gt|quot|apos|#\d+);)/g;

/** An aggregate, with the first value of each element below it. */
interface Aggregate {
  tag: string;
  lineNumber: number;
  values: Map<string, string>;
}

interface OfxStatement extends Aggregate {
  transactions: Aggregate[];
}

function createLineCounter(text: string): (offset: number) => number {
  let lineNumber = 1;
  let lineEnd = text.indexOf('\n');
  return offset => {
    while (lineEnd !== -1 && lineEnd < offset) {
      lineNumber++;
      lineEnd = text.indexOf('\n', lineEnd + 1);
    }
    return lineNumber;
  };
}

/** SGML elements have no end tag, so a value is the text between a start tag and the next tag. */
async function tokeniseOfx(text: string, options: ProgressOptions): Promise<OfxStatement[]> {
  const getLineNumber = createLineCounter(text);
  const statements: OfxStatement[] = [];
  let transaction: Aggregate | null = null;
  let transactionCount = 0;
  let balanceTag = '';
  let elementTag = '';
  let elementText = '';

  function storeElement(): void {
    const values = (transaction ?? statements.at(-1))?.values;
    if (elementTag !== '' && values?.has(elementTag) === false) {
      values.set(elementTag, elementText.trim());
    }
    elementTag = '';
    elementText = '';
  }

  function openTag(tag: string): void {
    storeElement();
    const isTransaction = TRANSACTION_TAGS.has(tag);
    if (STATEMENT_TAGS.has(tag) || (isTransaction && statements.length === 0)) {
      transaction = null;
      statements.push({tag, lineNumber: 0, values: new Map(), transactions: []});
    }
    if (isTransaction) {
      assertRowCount(++transactionCount);
      transaction = {tag, lineNumber: getLineNumber(parser.startIndex), values: new Map()};
      statements.at(-1)?.transactions.push(transaction);
    } else if (tag === 'ledgerbal' || tag === 'availbal') {
      transaction = null;
      balanceTag = tag;
    } else {
      elementTag = tag === 'balamt' || tag === 'dtasof' ? `${balanceTag}.${tag}` : tag;
    }
  }

  const parser = new Parser(
    {
      onopentagname: openTag,
      ontext: data => (elementText += data),
      onclosetag: tag => {
        storeElement();
        transaction = tag === transaction?.tag ? null : transaction;
      },
    },
    {xmlMode: true, lowerCaseTags: true},
  );
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    await reportProgress(options, offset / text.length);
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.end();
  return statements;
}

function createRecord(
  {tag, lineNumber, values}: Aggregate,
  statement: OfxStatement,
  accountIndex: number,
): SourceRecord {
  const name = values.get('name') || values.get('extdname');
  const {payee, note} = combineNameAndMemo(name ?? '', values.get('memo') ?? '');
  // CURRENCY, unlike ORIGCURRENCY, says that the amount was not converted.
  const isUnconverted = values.has('currency') && Number(values.get('currate')) !== 1;
  const currency = (isUnconverted && values.get('cursym')) || statement.values.get('curdef');
  return {
    lineNumber,
    accountIndex,
    dateText: values.get('dtposted') ?? '',
    amountText: values.get('trnamt') ?? '',
    payee,
    note,
    fitid: values.get('fitid') || null,
    currency: currency?.toUpperCase() || null,
    splits: [],
    rejection: tag === 'stmttrnp' ? {reason: 'pending', value: payee} : undefined,
  };
}

function createAccount({tag, values}: OfxStatement): SourceAccount {
  return {
    label: values.get('acctid') ?? '',
    isCard: tag === 'ccstmtrs',
    balanceText: values.get('ledgerbal.balamt') ?? '',
    balanceDateText: values.get('ledgerbal.dtasof') ?? '',
  };
}

/** Tokenises an OFX or QFX file, in SGML or XML. */
export async function parseOfx(text: string, options: ProgressOptions): Promise<RecordSource> {
  if (!/<\/(OFX|\w+MSGSRSV\d)\s*>/i.test(text.slice(-CHUNK_LENGTH))) {
    throw new UnreadableStatementError('truncated');
  }
  const statements = (await tokeniseOfx(text.replace(DOUBLE_ESCAPED_ENTITY, '&'), options)).filter(
    statement => statement.transactions.length > 0,
  );
  const records = statements.flatMap((statement, accountIndex) =>
    statement.transactions.map(transaction => createRecord(transaction, statement, accountIndex)),
  );

  // The sign of TRNAMT decides, except in a file that has both types and no negative amount.
  const debitFlags = records.some(record => record.amountText.includes('-'))
    ? []
    : statements
        .flatMap(statement => statement.transactions)
        .map(({values}) => DEBIT_TYPES.test(values.get('trntype') ?? ''));
  if (debitFlags.includes(false)) {
    records
      .filter((_, index) => debitFlags[index])
      .forEach(record => (record.amountText = `-${record.amountText}`));
  }

  return {
    format: 'ofx',
    accounts: statements.map(createAccount),
    records,
    hasUnsignedDebits: debitFlags.includes(true),
    readDate: createDateReader(),
    tokeniseAmount: createAmountTokeniser(),
  };
}
