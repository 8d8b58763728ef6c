import type {Page} from '@playwright/test';
import {FileRow, writeOfx} from '../../dev/testing/statementFiles';
import {addDays, getLocalDate} from '../../src/utils/dates';
import {formatDecimal} from '../../src/utils/money';
import {openRoute, pickFile, pressButton, test} from '../preview';
import {captureScreen, openDemoBooks} from './capture';

const TODAY = getLocalDate(new Date());
const ROWS: FileRow[] = [
  [addDays(TODAY, -4), 'CARD PAYMENT TO THE LANTERN', -1835],
  [addDays(TODAY, -3), 'DD SKYLARK MOBILE 88123', -2450],
  [addDays(TODAY, -2), 'FUEL STOP 12', -5872],
  [`${TODAY.slice(0, 4)}-02-31`, 'POS 4921 HARBOUR PARKING', 0],
  [addDays(TODAY, -2), 'NORTHGATE TRADE COUNTER 1042', -9115],
  [addDays(TODAY, -1), 'CARD PAYMENT TO PAPER CO', -3780],
  [TODAY, 'FASTER PAYMENT FROM ALDER LETTINGS INV-0046', 36_000],
];

function writeBalanceCsv(rows: FileRow[]): string {
  let balance = 420_000;
  const lines = rows.map(([date, payee, amount]) => {
    balance += amount;
    return `${date},${payee},${formatDecimal(amount, 2)},${formatDecimal(balance, 2)}\n`;
  });
  return `Date,Description,Amount,Balance\n${lines.join('')}`;
}

async function chooseFile(page: Page, name: string, content: string): Promise<void> {
  await page.evaluate("window.preview.navigationRef.reset({routes: [{name: 'Tabs'}]})");
  await openRoute(page, 'ImportStatement');
  await pickFile(page, 'Choose file', {name, mimeType: 'text/plain', buffer: Buffer.from(content)});
}

async function openStatement(page: Page, content: string): Promise<void> {
  await chooseFile(page, 'statement.csv', content);
  await page.getByRole('radio', {name: /^Business current/}).click();
  await pressButton(page, 'Continue');
}

async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, `imports-${name}`);
}

test('import', async ({page}) => {
  await openDemoBooks(page);
  await openRoute(page, 'ImportStatement');
  await captureWithText(page, 'Choose file', 'start');

  await chooseFile(page, 'statement.pdf', '%PDF-1.7');
  await captureWithText(page, 'This is a PDF', 'unreadable');

  await chooseFile(
    page,
    'accounts.ofx',
    writeOfx({accountNumber: '40012345', rows: ROWS}, {accountNumber: '40067890', rows: ROWS}),
  );
  await captureWithText(page, 'This file has 2 accounts', 'several-accounts');

  await chooseFile(page, 'statement.csv', writeBalanceCsv(ROWS.slice(2, 3)));
  await page.getByRole('radio', {name: /^Business current/}).click();
  await captureScreen(page, 'imports-account');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import 1 transaction');
  await page.getByText(/^Imported/).waitFor();

  await openStatement(
    page,
    'Date,Details,Amount\n03/04/2020,Paper Co,42.50\n05/04/2020,Fuel Stop,64.10\n',
  );
  await captureWithText(page, 'Which dates are right?', 'date-order');
  await pressButton(page, 'Continue');
  await captureWithText(page, 'Which way did the money go?', 'sign');
  await pressButton(page, 'Continue');
  await captureWithText(page, 'Earlier balance', 'opening-balance');

  // The demo books hold a part payment of this amount, typed 13 days ago.
  await openStatement(page, writeBalanceCsv([[addDays(TODAY, -12), 'COUNTER CREDIT', 30_000]]));
  await captureWithText(page, 'Is this the same money?', 'typed-payment');

  await openStatement(page, writeBalanceCsv(ROWS));
  await captureWithText(page, 'Review import', 'review');
  await pressButton(page, /^Alder Lettings/);
  await captureWithText(page, 'Bank’s text', 'row');
  await pressButton(page, 'Close');
  await pressButton(page, 'Columns');
  await captureWithText(page, 'Columns in the file', 'columns');
  await pressButton(page, 'Back');
  await pressButton(page, /^Import \d/);
  await captureWithText(page, /^Imported/, 'done');

  await openRoute(page, 'ImportHistory');
  await captureWithText(page, 'Import history', 'history');
  await page
    .getByRole('button', {name: /^Undo import of/})
    .first()
    .click();
  await captureWithText(page, /^This import holds/, 'conflicts');
  await pressButton(page, /^Remove payment from/);
  await pressButton(page, 'Remove payment');
  await captureWithText(page, 'No payments in the way', 'no-conflicts');
  await pressButton(page, 'Undo import');
  await captureWithText(page, 'Undo this import?', 'undo');
});
