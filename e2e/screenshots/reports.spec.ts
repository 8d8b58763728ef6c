import type {Page} from '@playwright/test';
import {REPORT_IDS} from '../../src/services/reports/reportDefinitions';
import {expect, openRoute, pressButton, pressTab, test} from '../preview';
import {captureScreen, openDemoBooks} from './capture';

async function waitForChart(page: Page): Promise<void> {
  await expect(
    page
      .getByRole('img', {name: /^Chart of/})
      .last()
      .locator('svg'),
  ).toBeVisible();
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

test('the Reports tab', async ({page}) => {
  await openDemoBooks(page);
  await pressTab(page, 'Reports');
  await waitForChart(page);
  await captureScreen(page, 'reports-overview');
  await pressButton(page, /^Expenses/);
  await expect(page.getByText(/ entries · /)).toBeVisible();
  await captureScreen(page, 'reports-entries');
  await pressButton(page, 'Back');
  await pressButton(page, /–.* \d{4}$/);
  await captureScreen(page, 'reports-period');
  await pressButton(page, 'Choose dates');
  await pressButton(page, 'Next year');
  await pressButton(page, /^1 \w+ \d{4}$/);
  await pressButton(page, /^Use /);
  await expect(page.getByText('Nothing to report')).toBeVisible();
  await captureScreen(page, 'reports-empty');
  await pressTab(page, 'All reports');
  await captureScreen(page, 'reports-all');
});

test('each report', async ({page}) => {
  await openDemoBooks(page);
  for (const reportId of REPORT_IDS) {
    await openRoute(page, 'Report', {reportId});
    await waitForChart(page);
    await captureScreen(page, `report-${reportId}`);
    if (['profitAndLoss', 'taxSummary', 'topMerchants'].includes(reportId)) {
      await pressButton(page, 'Compare');
    }
    await scrollDown(page, 480);
    await captureScreen(page, `report-${reportId}-tables`);
    await pressButton(page, 'Back');
  }
});

test('the invoices behind a figure of receivables', async ({page}) => {
  await openDemoBooks(page);
  await openRoute(page, 'Report', {reportId: 'receivablesAgeing'});
  await pressButton(page, /^Customers owe you/);
  await expect(page.getByText(/Still to pay at/)).toBeVisible();
  await captureScreen(page, 'reports-open-invoices');
});
