import fc from 'fast-check';
import {readTestStatement} from '../../../dev/testing/readTestStatement';
import {writeCsv, writeOfx, writeQif} from '../../../dev/testing/statementFiles';
import {addDays} from '../../utils/dates';
import {
  CurrencyMismatchError,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  UnreadableStatementError,
} from './statementErrors';

const ROWS = [
  ['2027-03-13', 'Café Rémy à Noël', -4250],
  ['2027-03-14', 'Alder & Sons', 114000],
];
const WRITERS = Object.entries({csv: writeCsv, ofx: rows => writeOfx({rows}), qif: writeQif});

describe('encodings', () => {
  const text = writeCsv(ROWS);

  test.each([
    ['UTF-8 with two byte order marks', Buffer.from(`\uFEFF\uFEFF${text}`)],
    ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['Windows-1252', Buffer.from(text, 'latin1')],
    ['carriage returns', Buffer.from(text.replaceAll('\n', '\r'))],
  ])('reads %s', async (_, bytes) => {
    expect((await readTestStatement(bytes)).fileRows).toEqual(ROWS);
  });
});

describe('files that are not statements', () => {
  test.each([
    ['empty', Buffer.from(' \n')],
    ['pdf', Buffer.from('%PDF-1.7\n')],
    ['spreadsheet', Buffer.from('PK\x03\x04')],
    ['image', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ['binary', Buffer.from(`SQLite format 3${'\0'.repeat(20)}`)],
    ['markup', Buffer.from('<!DOCTYPE html><html></html>')],
    ['truncated', Buffer.from(writeOfx({rows: ROWS}).slice(0, -60))],
    ['noTransactions', Buffer.from('Date,Description,Amount\n')],
    ['tooLarge', new Uint8Array(MAX_FILE_BYTES + 1)],
    ['tooManyRows', Buffer.from('a,b\n'.repeat(MAX_ROW_COUNT + 1000))],
  ])('names the reason %s', async (reason, bytes) => {
    await expect(readTestStatement(bytes)).rejects.toMatchObject({reason});
  });

  test.each([
    ['an OFX currency', writeOfx({rows: ROWS, currency: 'EUR'})],
    ['a currency column', 'Date,Details,Amount,Currency\n13/03/2027,A,-1.00,EUR\n'],
    ['a heading', 'Date,Details,Amount (EUR)\n13/03/2027,A,-1.00\n'],
    ['a title', 'Currency:,EUR\nDate,Details,Amount\n13/03/2027,A,-1.00\n'],
  ])('stops at another currency in %s', async (_, content) => {
    await expect(readTestStatement(content)).rejects.toThrow(CurrencyMismatchError);
  });
});

describe('OFX', () => {
  const wrapTransactions = body => `<OFX><STMTRS><CURDEF>GBP</CURDEF>${body}</STMTRS></OFX>`;

  test('reads XML with CDATA, and takes the memo when the name is empty', async () => {
    const {fileRows} = await readTestStatement(
      wrapTransactions(
        '<STMTTRN><DTPOSTED>20270313</DTPOSTED><TRNAMT>-1,5</TRNAMT><NAME/><MEMO><![CDATA[A & B]]></MEMO></STMTTRN>',
      ),
    );

    expect(fileRows).toEqual([['2027-03-13', 'A & B', -150]]);
  });

  test('adds the memo to a name that says only how the payment was made', async () => {
    const {rows} = await readTestStatement(
      wrapTransactions(
        '<STMTTRN><DTPOSTED>20270313<TRNAMT>-1.50<NAME>POS PURCHASE<MEMO>Paper Co</STMTTRN>',
      ),
    );

    expect(rows[0].payee).toBe('POS PURCHASE Paper Co');
  });

  test('lists a balance that is written as a transaction', async () => {
    const {rejectedRows} = await readTestStatement(
      writeOfx({rows: [['2027-03-12', 'Saldo Anterior', 100000], ...ROWS]}),
    );

    expect(rejectedRows.map(row => row.reason)).toEqual(['balanceLine']);
  });

  test('keeps the accounts of a file apart, each with its balance', async () => {
    const {rows, accounts} = await readTestStatement(
      writeOfx(
        {accountNumber: '1', rows: [ROWS[0]], balance: ['2027-03-15', 500]},
        {accountNumber: '2', isCard: true, rows: [ROWS[1]], balance: ['2027-03-16', -700]},
      ),
    );

    expect(rows.map(row => accounts[row.accountIndex])).toMatchObject([
      {label: '1', closingBalance: {date: '2027-03-15', amount: 500}},
      {label: '2', closingBalance: {date: '2027-03-16', amount: -700}},
    ]);
  });

  test('takes signs from the types when no amount has one, and asks', async () => {
    const {rows, requiredInputs} = await readTestStatement(
      wrapTransactions(
        '<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20270313<TRNAMT>5.00<NAME>A</STMTTRN>' +
          '<STMTTRN><TRNTYPE>CREDIT<DTPOSTED>20270314<TRNAMT>7.00<NAME>B</STMTTRN>',
      ),
    );

    expect([rows[0].amount, requiredInputs]).toEqual([-500, ['sign']]);
  });
});

describe('QIF', () => {
  test('skips category and account lists', async () => {
    const {fileRows} = await readTestStatement(
      "!Type:Cat\nNOffice\nDOffice costs\n^\n!Option:AutoSwitch\n!Account\nNCash\nTCash\n^\n!Clear:AutoSwitch\n!Type:Bank\nD3/14'27\nT-1,000.00\nPA\n^\n",
    );

    expect(fileRows).toEqual([['2027-03-14', 'A', -100000]]);
  });

  test('assigns records to their account blocks', async () => {
    const {rows, accounts} = await readTestStatement(
      `!Account\nNCurrent\nTBank\n^\n${writeQif([ROWS[0]])}!Account\nNSavings\nTBank\n^\n${writeQif([ROWS[1]])}`,
    );

    expect(rows.map(row => accounts[row.accountIndex].label)).toEqual(['Current', 'Savings']);
  });
});

describe.each(WRITERS)('generated %s files', (_, writeFile) => {
  const rowsArbitrary = fc.array(
    fc.tuple(
      fc.nat(3000).map(dayCount => addDays('2020-01-01', dayCount)),
      fc.stringMatching(/^Shop[ ,;"&<'A-Za-z0-9]{0,20}x$/),
      fc.integer({min: -99_999_999, max: 99_999_999}).filter(Boolean),
    ),
    {minLength: 1, maxLength: 12},
  );

  test('round-trip', async () => {
    await fc.assert(
      fc.asyncProperty(rowsArbitrary, async rows => {
        expect((await readTestStatement(writeFile(rows))).fileRows).toEqual(rows);
      }),
      {seed: 1, numRuns: 60},
    );
  });

  test('give rows or an explained error after any mutation', async () => {
    const mutations = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {maxLength: 8});
    await fc.assert(
      fc.asyncProperty(rowsArbitrary, mutations, fc.nat(60), async (rows, edits, cutLength) => {
        const bytes = Buffer.from(writeFile(rows));
        edits.forEach(([offset, value]) => (bytes[offset % bytes.length] = value));

        const result = await readTestStatement(bytes.subarray(0, bytes.length - cutLength)).catch(
          error => error,
        );

        const isExplained =
          result instanceof UnreadableStatementError || result instanceof CurrencyMismatchError;
        expect(isExplained || result.rows.every(row => Number.isSafeInteger(row.amount))).toBe(
          true,
        );
      }),
      {seed: 2, numRuns: 100},
    );
  });
});
