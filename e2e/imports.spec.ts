import {FileRow, writeCsv, writeOfx, writeQif} from '../dev/testing/statementFiles';
import {completeFirstRun} from './firstRun';
import {expect, pickFile, pressButton, pressTab, test} from './preview';

const ROWS: FileRow[] = [
  ['2025-03-03', 'FASTER PAYMENT FROM ALDER LETTINGS', 114_000, 'A1'],
  ['2025-03-14', 'CARD PAYMENT TO PAPER CO', -4250, 'A2'],
  ['2025-03-18', 'FUEL STOP 12', -6410, 'A3'],
  ['2025-03-25', 'DD SKYLARK MOBILE', -2299, 'A4'],
];
const FILES = {
  'statement.csv': writeCsv(ROWS),
  'statement.ofx': writeOfx({rows: ROWS}),
  'statement.qif': writeQif(ROWS),
};

for (const [name, content] of Object.entries(FILES)) {
  test(`${name} goes from first run to a profit equal to its sum`, async ({page}) => {
    await completeFirstRun(page);

    await pressButton(page, 'Add');
    await pressButton(page, 'Import statement');
    await pickFile(page, 'Choose file', {
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(content),
    });
    await pressButton(page, 'Continue');
    await pressButton(page, 'Import 4 transactions');
    await expect(page.getByText('Imported 4 transactions')).toBeVisible();
    await pressTab(page, 'Reports');
    await pressButton(page, /^\w+( \d{4})? – \w+ \d{4}$/);
    await pressButton(page, 'All time');

    await expect(page.getByRole('button', {name: 'Profit £1,010.41'})).toBeVisible();
  });
}

test.describe('on a German phone', () => {
  test.use({locale: 'de-DE'});

  test('a statement with semicolons and decimal commas gives its sum as the profit', async ({
    page,
  }) => {
    const content =
      'Buchungstag;Empfänger;Betrag\n14.03.25;Zorba;1.284,50\n18.03.25;Kränzle;-34,40\n';
    await completeFirstRun(page);
    await page.evaluate('window.preview.platform.localModel.classify = async () => null');

    await pressButton(page, 'Import a statement');
    await pickFile(page, 'Choose file', {
      name: 'Umsätze.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(content, 'latin1'),
    });
    await pressButton(page, 'Continue');
    await pressButton(page, 'Import 2 transactions');

    await expect(page.getByText('1.250,10 €')).toBeVisible();
  });
});
