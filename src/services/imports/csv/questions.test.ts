import {readTestStatement} from '../../../../dev/testing/readTestStatement';

function createCsv(...lines) {
  return ['Date,Description,Amount', ...lines, ''].join('\n');
}

describe('date order', () => {
  test('asks when every date is valid in both orders, and preselects the locale', async () => {
    const result = await readTestStatement(createCsv('03/04/2027,A,-1.00'), {
      localeDateOrder: 'MDY',
    });

    expect([result.requiredInputs, result.rows[0].date]).toEqual([['dateOrder'], '2027-03-04']);
  });

  test('lets one late row decide for the whole column', async () => {
    const lines = [...Array(500).fill('03/04/2027,A,-1.00'), '03/25/2027,B,-1.00'];

    const result = await readTestStatement(createCsv(...lines));

    expect([result.requiredInputs, result.rows[0].date]).toEqual([[], '2027-03-04']);
  });

  test('asks when the rows contradict each other', async () => {
    const result = await readTestStatement(createCsv('25/03/2027,A,-1.00', '03/26/2027,B,-1.00'));

    expect(result.requiredInputs).toEqual(['dateOrder']);
  });

  test('preselects year first when the other orders would spread a file over years', async () => {
    const result = await readTestStatement(createCsv('27-03-02,A,-1.00', '27-03-19,B,-1.00'));

    expect([result.requiredInputs, result.rows[1].date]).toEqual([['dateOrder'], '2027-03-19']);
  });
});

describe('sign', () => {
  const purchases = ['13/03/2027,Paper Co,42.50', '14/03/2027,Fuel Stop,64.10'];

  test('asks about a card file with positive purchases, and preselects money out', async () => {
    const result = await readTestStatement(createCsv(...purchases), {isCardAccount: true});

    expect([result.requiredInputs, result.rows[0].amount]).toEqual([['sign'], -4250]);
  });

  test('does not ask about a card file with negative purchases', async () => {
    const content = createCsv('13/03/2027,Paper Co,-42.50', '14/03/2027,PAYMENT THANK YOU,42.50');

    expect((await readTestStatement(content, {isCardAccount: true})).requiredInputs).toEqual([]);
  });

  test('recognises a card file that is imported into a bank account', async () => {
    const result = await readTestStatement(
      createCsv(...purchases, '15/03/2027,PAYMENT - THANK YOU,-90.00'),
    );

    expect([result.requiredInputs, result.rows[0].amount]).toEqual([['sign'], -4250]);
  });

  test('asks about a bank file without any sign', async () => {
    expect((await readTestStatement(createCsv(...purchases))).requiredInputs).toEqual(['sign']);
  });

  test('takes cheque numbers for neither of two unnamed amount columns', async () => {
    const result = await readTestStatement(
      '13/03/2027,Cheque,122,-76.00,\n14/03/2027,Alder,,,90.00\n',
    );

    expect([result.requiredInputs, result.rows[0].amount]).toEqual([[], -7600]);
  });

  test('preselects money out for unsigned amounts before an empty column', async () => {
    const result = await readTestStatement('13/03/2027,Paper Co,42.50,\n14/03/2027,Kiosk,9.00,\n');

    expect([result.requiredInputs, result.rows[0].amount]).toEqual([['sign'], -4250]);
  });

  test('preselects the fuller of a card’s two unnamed amount columns as money out', async () => {
    const {rows} = await readTestStatement(
      '13/03/2027,Paper Co,,42.50\n14/03/2027,Kiosk,,9.00\n15/03/2027,Payment,-50.00,\n',
      {isCardAccount: true},
    );

    expect(rows.map(row => row.amount)).toEqual([-4250, -900, 5000]);
  });

  test('asks about two unnamed amount columns without a balance', async () => {
    const result = await readTestStatement('13/03/2027,Paper Co,42.50,\n14/03/2027,Alder,,90.00\n');

    expect([result.requiredInputs, result.rows[0].amount]).toEqual([['sign'], -4250]);
  });
});

describe('columns', () => {
  test.each([
    ['two amounts fit equally', 'Date,Details,Amount,Amount\n13/03/2027,A,-1.00,-2.00\n'],
    ['2.000 could be two or two thousand', createCsv('13/03/2027,A,-2.000', '14/03/2027,B,-1.500')],
    [
      'unquoted decimal commas split the amounts',
      createCsv('13/03/2027,A,-2,50', '14/03/2027,B,7,25'),
    ],
    ['letters could not be decoded', createCsv('13/03/2027,Caf\ufffd,-2.50')],
  ])('asks when %s', async (_, content) => {
    expect((await readTestStatement(content)).requiredInputs).toContain('columns');
  });
});

describe('rows that are left out', () => {
  test.each([
    ['31/02/2027,Bad,-1.00', 'invalidDate'],
    [',Bad,-1.00', 'missingDate'],
    ['14/03/2027,Bad,abc', 'invalidAmount'],
    ['14/03/2027,Bad,-1.005', 'invalidAmount'],
    ['14/03/2027,Bad,', 'missingAmount'],
    ['14/03/2027,Bad,0.00', 'zeroAmount'],
    ['14/03/2027,Bad,-€1.00', 'otherCurrency'],
    ['Pending,Bad,-1.00', 'pending'],
    ['14/03/2027,Balance brought forward,100.00', 'balanceLine'],
    ['14/03/2027,Bad,-1,234.56', 'extraColumns'],
    ['Thank you for banking with us', 'notTransaction'],
  ])('lists "%s" as %s', async (line, reason) => {
    const content = createCsv(
      '13/03/2027,A,-1.00',
      line,
      '15/03/2027,B,-2.00',
      '16/03/2027,C,-3.00',
    );

    const {rows, rejectedRows} = await readTestStatement(content);

    expect([rows.length, rejectedRows]).toEqual([
      3,
      [expect.objectContaining({lineNumber: 3, reason})],
    ]);
  });

  test('lists pending and declined rows by their status', async () => {
    const {rejectedRows} = await readTestStatement(
      'Date,Details,Amount,Status\n13/03/2027,A,-1.00,Pending\n14/03/2027,B,-1.00,DECLINED\n15/03/2027,C,-1.00,Posted\n',
    );

    expect(rejectedRows.map(row => row.reason)).toEqual(['pending', 'cancelled']);
  });

  test('lists an authorisation that leaves the running balance unchanged', async () => {
    const {rejectedRows} = await readTestStatement(
      'Date,Details,Amount,Balance\n13/03/2027,A,-1.00,99.00\n14/03/2027,B,-2.00,97.00\n15/03/2027,Hold,-9.00,97.00\n16/03/2027,C,-3.00,94.00\n',
    );

    expect(rejectedRows).toEqual([{lineNumber: 4, reason: 'pending', value: 'Hold'}]);
  });

  test('keeps rows that share the balance at the end of their day', async () => {
    const {rejectedRows} = await readTestStatement(
      'Date,Details,Amount,Balance\n13/03/2027,A,-1.00,99.00\n14/03/2027,B,-2.00,88.00\n14/03/2027,C,-9.00,88.00\n16/03/2027,D,-3.00,85.00\n',
    );

    expect(rejectedRows).toEqual([]);
  });

  test('lists a date without a year that is outside the statement period', async () => {
    const {rejectedRows} = await readTestStatement(
      `01/03/2027 to 31/03/2027\n${createCsv('13 Mar,A,-1.00', '14 Mar,B,-1.00', '14 Jun,C,-1.00')}`,
    );

    expect(rejectedRows.map(row => row.reason)).toEqual(['invalidDate']);
  });

  test('lists a last line that was cut off', async () => {
    const {rejectedRows} = await readTestStatement(
      'Date,Amount,Details\n13/03/2027,-42.50,A\n14/03/2027,-64.10,B\n15/03/2027,-11',
    );

    expect(rejectedRows.map(row => row.reason)).toEqual(['incompleteLine']);
  });

  test('counts the lines of a quoted line break', async () => {
    const {rejectedRows} = await readTestStatement(
      createCsv('13/03/2027,"A\nB",-1.00', '', '14/03/2027,C,x'),
    );

    expect(rejectedRows[0].lineNumber).toBe(5);
  });
});

describe('damaged text', () => {
  test('loses no row to a stray quote', async () => {
    const {fileRows} = await readTestStatement(
      createCsv('13/03/2027,"5" PIPE,-1.00', '14/03/2027,Plain,-2.00', '15/03/2027,"A, B",-3.00'),
    );

    expect(fileRows.map(row => row[2])).toEqual([-100, -200, -300]);
  });

  test('restores an unquoted comma in a description', async () => {
    const {rows} = await readTestStatement(
      createCsv('13/03/2027,A,-1.00', '14/03/2027,Finch, Inc,-2.00', '15/03/2027,B,-3.00'),
    );

    expect(rows[1]).toMatchObject({payee: 'Finch, Inc', amount: -200});
  });

  test('keeps a merchant that is named like a total', async () => {
    expect((await readTestStatement(createCsv('13/03/2027,TOTAL,-50.00'))).rows).toHaveLength(1);
  });
});

describe('balances', () => {
  test('derives both balances from a file that lists the newest row first', async () => {
    const {accounts} = await readTestStatement(
      'Date,Details,Amount,Balance\n14/03/2027,B,-20.00,70.00\n13/03/2027,A,-10.00,90.00\n',
    );

    expect(accounts[0]).toMatchObject({
      openingBalance: 10000,
      closingBalance: {date: '2027-03-14', amount: 7000},
    });
  });

  test('reads a card balance that rises with purchases as money owed', async () => {
    const {accounts} = await readTestStatement(
      'Date,Details,Amount,Balance\n13/03/2027,A,10.00,10.00\n14/03/2027,B,20.00,30.00\n',
      {isCardAccount: true},
    );

    expect(accounts[0].closingBalance.amount).toBe(-3000);
  });
});
