// Writes rows as the statement files that banks export, for tests.
import type {IsoDate} from '../../src/utils/dates';
import {formatDecimal} from '../../src/utils/money';

/** A date, a payee, a signed amount in minor units and an optional FITID. */
export type FileRow = [date: IsoDate, payee: string, amount: number, fitid?: string];

export interface OfxAccount {
  accountNumber?: string;
  isCard?: boolean;
  currency?: string;
  rows: FileRow[];
  balance?: [date: IsoDate, amount: number];
}

export function writeCsv(rows: FileRow[]): string {
  const lines = rows.map(
    ([date, payee, amount]) =>
      `${date},"${payee.replaceAll('"', '""')}",${formatDecimal(amount, 2)}\n`,
  );
  return `Date,Description,Amount\n${lines.join('')}`;
}

function writeOfxTransaction([date, payee, amount, fitid = '']: FileRow): string {
  const name = payee.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  return `<STMTTRN>\n<TRNTYPE>OTHER\n<DTPOSTED>${date.replaceAll('-', '')}120000
<TRNAMT>${formatDecimal(amount, 2)}\n<FITID>${fitid}\n<NAME>${name}\n</STMTTRN>\n`;
}

function writeOfxStatement(account: OfxAccount): string {
  const {accountNumber = '1001', isCard, currency = 'GBP', rows, balance} = account;
  const [statementTag, accountTag] = isCard
    ? ['CCSTMTRS', 'CCACCTFROM']
    : ['STMTRS', 'BANKACCTFROM'];
  const ledgerBalance = balance
    ? `<LEDGERBAL><BALAMT>${formatDecimal(balance[1], 2)}<DTASOF>${balance[0].replaceAll('-', '')}</LEDGERBAL>`
    : '';
  return `<${statementTag}><CURDEF>${currency}<${accountTag}><ACCTID>${accountNumber}</${accountTag}>
<BANKTRANLIST>\n${rows.map(writeOfxTransaction).join('')}</BANKTRANLIST>${ledgerBalance}</${statementTag}>\n`;
}

export function writeOfx(...accounts: OfxAccount[]): string {
  return `OFXHEADER:100\nDATA:OFXSGML\n\n<OFX>\n${accounts.map(writeOfxStatement).join('')}</OFX>\n`;
}

/** Writes dates day first. */
export function writeQif(rows: FileRow[]): string {
  const records = rows.map(
    ([date, payee, amount]) =>
      `D${date.split('-').reverse().join('/')}\nT${formatDecimal(amount, 2)}\nP${payee}\n^\n`,
  );
  return `!Type:Bank\n${records.join('')}`;
}
