import {existsSync, readFileSync} from 'node:fs';
import type {BrowserContext, Page} from '@playwright/test';
import {writeCsv} from '../dev/testing/statementFiles';
import {REPORT_IDS} from '../src/services/reports/reportDefinitions';
import {completeFirstRun} from './firstRun';
import {expect, openRoute, pickFile, pressButton, pressTab, test} from './preview';
import {RECEIPT_ROWS, showReceiptToCamera} from './receiptPhoto';

const STATEMENT = writeCsv([
  ['2025-03-03', 'FASTER PAYMENT FROM ALDER LETTINGS', 114_000, 'A1'],
  ['2025-03-15', 'CARD PAYMENT TO PAPER CO', -4250, 'A2'],
]);

/**
 * Turns the network off. The files that a phone has in its app bundle are read from dev/public.
 * Returns the list that collects the URL of every other request.
 */
async function disconnectNetwork(context: BrowserContext): Promise<string[]> {
  const refusedUrls: string[] = [];
  await context.route(/^https?:/, route => {
    const url = new URL(route.request().url());
    const path = `dev/public${url.pathname}`;
    if (url.hostname === 'localhost' && existsSync(path)) {
      return route.fulfill({path});
    }
    refusedUrls.push(url.href);
    return route.abort('internetdisconnected');
  });
  await context.setOffline(true);
  return refusedUrls;
}

async function importStatement(page: Page): Promise<void> {
  await openRoute(page, 'ImportStatement');
  const file = {name: 'statement.csv', mimeType: 'text/csv', buffer: Buffer.from(STATEMENT)};
  await pickFile(page, 'Choose file', file);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import 2 transactions');
  await expect(page.getByText('Imported 2 transactions')).toBeVisible();
}

async function scanReceipt(page: Page): Promise<void> {
  await showReceiptToCamera(page, RECEIPT_ROWS);
  await openRoute(page, 'ReceiptCapture');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Read receipt');
  await expect(page.getByLabel('Total', {exact: true})).toHaveValue('£42.50');
  await pressButton(page, /Same amount, same day/);
  await expect(page.getByText('Receipt attached')).toBeVisible();
}

async function printInvoice(page: Page): Promise<void> {
  await openRoute(page, 'InvoiceEditor');
  await pressButton(page, 'Customer, Add a customer');
  await page.getByLabel('Name', {exact: true}).fill('Brook Café');
  await pressButton(page, 'Save customer');
  await page.getByLabel('Description', {exact: true}).fill('Kitchen rewire');
  await page.getByLabel('Unit price', {exact: true}).fill('495');
  await pressButton(page, 'Issue invoice');
  await pressButton(page, 'Issue');
  await page.getByRole('heading', {name: 'INV-0001', exact: true}).waitFor();
  await pressButton(page, 'Preview PDF');
  await expect(page.frameLocator('iframe').getByText(/^£594.00 due/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

async function exportReports(page: Page): Promise<void> {
  await pressTab(page, 'Reports');
  await pressButton(page, /^\w+( \d{4})? – \w+ \d{4}$/);
  await pressButton(page, 'All time');
  for (const reportId of REPORT_IDS) {
    await openRoute(page, 'Report', {reportId});
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, 'Export PDF'),
    ]);
    await expect(
      page
        .getByRole('img', {name: /^Chart of/})
        .last()
        .locator('svg'),
    ).toBeVisible();
    expect(readFileSync(await download.path(), 'utf8')).toContain('<svg');
    await pressButton(page, 'Back');
  }
}

test('acceptance 12: an import, a scan, an invoice PDF and all reports work offline', async ({
  page,
  context,
}) => {
  await completeFirstRun(page, {isTaxRegistered: true});
  const refusedUrls = await disconnectNetwork(context);
  expect(await page.evaluate('navigator.onLine')).toBe(false);

  await test.step('import', () => importStatement(page));
  await test.step('scan', () => scanReceipt(page));
  await test.step('invoice PDF', () => printInvoice(page));
  await test.step('reports', () => exportReports(page));

  expect(refusedUrls).toEqual([]);
});
