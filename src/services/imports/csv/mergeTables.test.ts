import {readTestStatement} from '../../../../dev/testing/readTestStatement';

const CURRENT_TABLE = 'Current\nDate,Details,Amount\n13/03/2027,Paper Co,-42.50\n';
const CARD_TABLE = 'Card\nDate,Reference,Amount,Details\n14/03/2027,R1,-64.10,Fuel Stop\n';

test('reads a second table whose columns are in another order', async () => {
  const {fileRows} = await readTestStatement(CURRENT_TABLE + CARD_TABLE);

  expect(fileRows).toEqual([
    ['2027-03-13', 'Paper Co', -4250],
    ['2027-03-14', 'Fuel Stop', -6410],
  ]);
});

test('makes each table an account that is named by its title', async () => {
  const {rows, accounts} = await readTestStatement(CURRENT_TABLE + CARD_TABLE);

  expect(rows.map(row => accounts[row.accountIndex].label)).toEqual(['Current', 'Card']);
});

test('lists the rows of a table of pending transactions', async () => {
  const {rejectedRows} = await readTestStatement(
    `${CURRENT_TABLE}Pending transactions\nDate,Details,Amount\n15/03/2027,Kiosk,-9.00\n`,
  );

  expect(rejectedRows.at(-1)).toMatchObject({lineNumber: 6, reason: 'pending'});
});

test('lists the rows of a table whose amounts have another heading', async () => {
  const {rejectedRows} = await readTestStatement(
    `${CURRENT_TABLE}Date,Details,Charges\n15/03/2027,Kiosk,9.00\n`,
  );

  expect(rejectedRows).toEqual([expect.objectContaining({lineNumber: 5})]);
});
