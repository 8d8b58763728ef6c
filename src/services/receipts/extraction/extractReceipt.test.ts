import fc from 'fast-check';
import {PAPER_CO_ROWS, layOutReceipt} from '../../../../dev/demo/sampleReceipt';
import {CONFIRMATION_CONFIDENCE} from '../receiptValues';
import {extractReceipt} from './extractReceipt';

const OPTIONS = {currency: 'GBP', dateOrder: 'DMY', today: '2027-03-15'};

/** Each row is a text, or a label and an amount separated by "|". */
function extractRows(text, options = {}) {
  const rows = text.split(';').map(row => (row.includes('|') ? row.split('|') : row));
  return extractReceipt(layOutReceipt(rows).lines, {...OPTIONS, ...options});
}

function tiltLines(lines, degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map(apply => apply((degrees * Math.PI) / 180));
  return lines.map(({text, box: [x, y, width, height]}) => {
    const [centreX, centreY] = [x + width / 2, y + height / 2];
    const boxWidth = width * cos + height * Math.abs(sin);
    const boxHeight = height * cos + width * Math.abs(sin);
    const left = centreX * cos - centreY * sin - boxWidth / 2;
    return {text, box: [left, centreX * sin + centreY * cos - boxHeight / 2, boxWidth, boxHeight]};
  });
}

describe('a clear receipt', () => {
  const {lines} = layOutReceipt(PAPER_CO_ROWS);
  const EXPECTED = {
    merchant: {value: 'Paper Co'},
    date: {value: '2027-03-15'},
    total: {value: 4250},
    tax: {value: 708},
  };

  test('gives all four fields', () => {
    expect(extractReceipt(lines, OPTIONS)).toMatchObject(EXPECTED);
  });

  test('needs no confirmation', () => {
    const confidences = Object.values(extractReceipt(lines, OPTIONS)).map(
      field => field.confidence,
    );

    expect(Math.min(...confidences)).toBeGreaterThanOrEqual(CONFIRMATION_CONFIDENCE);
  });

  test('locates the total on the row of its label', () => {
    const expectedBox = lines.find(({text}) => text === '42.50').box.map(Math.round);

    expect(extractReceipt(lines, OPTIONS).total.box).toEqual(expectedBox);
  });

  test.each([-14, -7, -3, 3, 7, 14])('gives the same fields when tilted by %i degrees', degrees => {
    expect(extractReceipt(tiltLines(lines, degrees), OPTIONS)).toMatchObject(EXPECTED);
  });
});

test.each([
  ['English', 'Subtotal|19.07;Sales tax|1.57;Total|20.64;Cash|50.00;Change|29.36', 2064, 157],
  [
    'German',
    'Zu zahlen|23,51;MwSt Netto Brutto;A 7%|0,63 9,04 9,67;B 19%|2,21 11,63 13,84',
    2351,
    284,
  ],
  ['French', 'Total HT|1 000,00;TVA 20%|200,00;Total TTC|1 200,00', 120000, 20000],
  ['Spanish', 'Base imponible|68,55;I.V.A. 10%|6,85;Total|75,40;Efectivo|80,00', 7540, 685],
  ['Italian', 'Totale complessivo|12,20;di cui IVA|2,20;Contanti|20,00;Resto|7,80', 1220, 220],
  ['Dutch', 'Te betalen|1.210,00;Pinnen|1.210,00;BTW 21%|210,00', 121000, 21000],
  ['a tip', 'Subtotal|29.95;Tax|2.47;Total|32.42;Visa|32.42;Tip|3.24;Total|35.66', 3566, 247],
  ['included service', 'Subtotal|50.00;Total incl. service charge|56.25', 5625, undefined],
  ['suggested tips', 'Tax|2.00;Total|22.00;Suggested tip 18%|3.96;Tip 20%|4.40', 2200, 200],
  ['cash rounding', 'Sub-total|7.90;GST 6%|0.47;Total|8.37;Rounding|-0.02;Total|8.35', 835, 47],
  ['a discount', 'Total|50.00;Discount|5.00;Total|45.00;Total savings|5.00', 4500, undefined],
  ['two taxes', 'Subtotal|100.00;GST|5.00;PST|7.00;Total|112.00', 11200, 1200],
  ['a misread total', 'Subtotal|40.75;Tax|8.15;Total|486.90;Visa|48.90', 4890, 815],
  ['cash less change', 'T#t@l|13.03;Cash|15.00;Change|1.97', 1303, undefined],
  ['letters for digits', 'T0TAL|1O.5O;VAT|1.75', 1050, 175],
  ['a euro sign for the comma', 'Total|4€22;Dont TVA 5,5%|0€22', 422, 22],
  ['an apostrophe for the comma', "Total|3'30;IVA 10%|0'30", 330, 30],
  ['a dash for zero cents', 'Totaal|25,-;Waarvan BTW 21%|4,34', 2500, 434],
  ['included tax', 'Amount due|7.50;Total incl. VAT of|1.25', 750, 125],
])('finds the total and tax with %s', (_, text, expectedTotal, expectedTax) => {
  const {total, tax} = extractRows(`Corner Shop;${text}`);

  expect([total.value, tax?.value]).toEqual([expectedTotal, expectedTax]);
});

test.each([
  ['JPY', '¥1,280', 1280],
  ['KWD', '12.750', 12750],
  ['HUF', '4.590 Ft', 459000],
])('reads an amount in %s', (currency, amount, expected) => {
  expect(extractRows(`Corner Shop;Total|${amount}`, {currency}).total.value).toBe(expected);
});

test('asks for confirmation of a refund', () => {
  const {total} = extractRows('Corner Shop;Total|-18.40;Visa|-18.40');

  expect(total.confidence).toBeLessThan(CONFIRMATION_CONFIDENCE);
});

test('asks for confirmation when two totals disagree', () => {
  const {total} = extractRows('Corner Shop;Total|18.40;Total|78.40');

  expect(total.confidence).toBeLessThan(CONFIRMATION_CONFIDENCE);
});

test.each([
  ['04/02/2027', 'DMY', '2027-02-04'],
  ['02/04/27 9:15', 'MDY', '2027-02-04'],
  ['02/23/2027', 'DMY', '2027-02-23'],
  ['2027-02-04', 'MDY', '2027-02-04'],
  ["Feb04'27 4:03PM", 'DMY', '2027-02-04'],
  ['4. März 2027', 'DMY', '2027-03-04'],
  ['1er février 2027', 'DMY', '2027-02-01'],
  ['4 de enero de 2027', 'DMY', '2027-01-04'],
  ['Return before 01/03/2027;01/02/2027', 'DMY', '2027-02-01'],
  ['Date: 20270204', 'DMY', '2027-02-04'],
  ['Order 20270204', 'DMY', undefined],
  ['Margherita 12.20', 'DMY', undefined],
  ['31/12/2027', 'DMY', undefined],
])('reads "%s" in a %s locale as %s', (text, dateOrder, expected) => {
  expect(extractRows(`Corner Shop;${text}`, {dateOrder}).date?.value).toBe(expected);
});

test.each([
  ['TAX INVOICE;NORTHGATE TIMBER LTD;2 Mill Road', 'Northgate Timber Ltd'],
  ['Welcome to The Lantern;Table 4', 'The Lantern'],
  ['BURGER BARN #1407;440 Route 130', 'Burger Barn'],
  ['Welcome to;The Lantern;Market Place;Table 4', 'The Lantern'],
  ['Eat well. Spend less.;Harvest Foods', 'Harvest Foods'],
  ['Desde 1975;Panadería Ruiz', 'Panadería Ruiz'],
  ['COPIA CLIENTE;Tabacchi Neri', 'Tabacchi Neri'],
  ['1200 N MAIN ST;DAYTON OH 45405;QUICKSTOP #212', 'Quickstop'],
  ['Bill to:;Alder Design Ltd;Pixel Print', 'Pixel Print'],
  ['Copy Corner;12 Pine St', 'Copy Corner'],
  ['Studio 54;Hair and Beauty', 'Studio 54'],
  ['SOLMAR, S.A.;Avda. de la Paz 4', 'Solmar, S.A.'],
  ['B R I O;Marktplatz 3', 'Brio'],
  ['~ ,. ii l;Total|4.00;www.brookcafe.co.uk', 'Brookcafe'],
])('finds the merchant in "%s"', (text, expected) => {
  expect(extractRows(text).merchant.value).toBe(expected);
});

test('leaves every field empty when there is no text', () => {
  expect(extractReceipt([], OPTIONS)).toEqual({merchant: null, date: null, total: null, tax: null});
});

test('does not take an item price for the total', () => {
  expect(extractRows('Corner Shop;Bread|2.10;Milk|1.45').total).toBeNull();
});

test('gives valid fields for arbitrary text', () => {
  const word = fc.oneof(
    fc.string(),
    fc.constantFrom('Total', 'VAT 20%', '12.00', '2.00', '1/2/27'),
  );
  const coordinate = fc.nat(500);
  const line = fc.record({
    text: word,
    box: fc.tuple(coordinate, coordinate, coordinate, coordinate),
  });

  fc.assert(
    fc.property(fc.array(line, {maxLength: 30}), lines => {
      for (const field of Object.values(extractReceipt(lines, OPTIONS)).filter(Boolean)) {
        expect([field.confidence, ...field.box].every(Number.isFinite)).toBe(true);
      }
    }),
    {seed: 1, numRuns: 200},
  );
});
