import {desc, eq} from 'drizzle-orm';
import type {Books} from '../../src/database/booksDirectory';
import {transactions} from '../../src/database/schema';
import type {DevicePlatform} from '../../src/platform';
import {CACHE_DIRECTORY} from '../../src/platform/files';
import {extractReceipt} from '../../src/services/receipts/extraction/extractReceipt';
import type {ReceiptValues} from '../../src/services/receipts/receiptValues';
import {MatchTarget, saveReceipt} from '../../src/services/receipts/saveReceipt';
import {IsoDate, addDays, getLocalDate} from '../../src/utils/dates';
import {calculateIncludedTax, formatDecimal} from '../../src/utils/money';
import {drawReceipt, layOutReceipt} from './sampleReceipt';

interface DemoPurchase {
  merchant: string;
  item: string;
  date: IsoDate;
  total: number;
}

/** Each of these payees gets a receipt for its latest payment. The first one's is left to match. */
const PAYEES = [
  {normPayee: 'paper co', merchant: 'Paper Co', item: 'Paper and ink'},
  {normPayee: 'eastgate trade supplies', merchant: 'Eastgate Trade', item: 'Sockets'},
  {normPayee: 'coastal cable co', merchant: 'Coastal Cable Co', item: 'Cable 2.5mm'},
  {normPayee: 'tool depot', merchant: 'Tool Depot', item: 'Drill bits'},
  {normPayee: 'quayside tyres', merchant: 'Quayside Tyres', item: 'Van tyre'},
];

async function addReceipt(
  books: Books,
  {files, imageEditor}: DevicePlatform,
  {merchant, item, date, total}: DemoPurchase,
  target?: MatchTarget,
): Promise<void> {
  const tax = calculateIncludedTax(total, '200');
  const totalText = formatDecimal(total, 2);
  const sample = layOutReceipt([
    merchant.toUpperCase(),
    '21 Harbour Road',
    `${date.split('-').reverse().join('/')} 09:41`,
    '',
    [item, totalText],
    ['TOTAL', totalText],
    ['VAT 20%', formatDecimal(tax, 2)],
    ['CARD', totalText],
    '',
    'Thank you',
  ]);
  const path = `${CACHE_DIRECTORY}/demo-${total}.jpg`;
  const edit = {format: 'jpeg', quality: 0.7, maxPixelCount: Infinity} as const;
  const size = await imageEditor.editImage(drawReceipt(sample), edit, path);
  const fields = extractReceipt(sample.lines, {currency: 'GBP', dateOrder: 'DMY', today: date});
  const values: ReceiptValues = {merchant, date, total, tax};
  await saveReceipt(books, files, {scan: {image: {path, ...size}, fields}, values, target});
  await files.remove(path);
}

/** Adds receipts for recent purchases: most attached, one with a match, and one without. */
export async function addDemoReceipts(books: Books, platform: DevicePlatform): Promise<void> {
  const today = getLocalDate(platform.clock.getNow());
  for (const [index, {normPayee, ...purchase}] of PAYEES.entries()) {
    const payment = await books.database.read(({db}) =>
      db
        .select({id: transactions.id, date: transactions.date, amount: transactions.amount})
        .from(transactions)
        .where(eq(transactions.normPayee, normPayee))
        .orderBy(desc(transactions.date))
        .get(),
    );
    if (payment) {
      const target = index === 0 ? undefined : {transactionId: payment.id};
      const date = addDays(payment.date, -1);
      await addReceipt(books, platform, {...purchase, date, total: payment.amount}, target);
    }
  }
  await addReceipt(books, platform, {
    merchant: 'Harbour Hardware',
    item: 'Wall fixings',
    date: today,
    total: 1374,
  });
}
