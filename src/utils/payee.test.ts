import {parsePayee} from './payee';

test.each([
  ['CARD PAYMENT TO PAPER CO ON 12-03', 'paper co', 'Paper Co'],
  ['SQ *BROOK CAFÉ', 'brook cafe', 'Brook Café'],
  ['FASTER PAYMENT FROM ALDER LETTINGS LTD REF KITCHEN', 'alder lettings', 'Alder Lettings Ltd'],
  ['FUEL STOP 12', 'fuel stop', 'Fuel Stop 12'],
  ['POS 4921 SCREWFIX #1042', 'screwfix', 'Screwfix'],
  ['DIRECT DEBIT DIRECT LINE 99812', 'direct line', 'Direct Line'],
  ['DD DIRECT LINE', 'direct line', 'Direct Line'],
  ['STANDING ORDER TO MILL ESTATES', 'mill estates', 'Mill Estates'],
  ['PURCHASE AUTHORIZED ON 03/12 HOME DEPOT CARD 1234', 'home depot', 'Home Depot'],
  ['DD O2 88123', 'o2', 'O2'],
  ['HMRC VAT 12 MAR 2027', 'hmrc vat', 'HMRC Vat'],
  ['Card Factory', 'card factory', 'Card Factory'],
  ['PAYMENT 100234', 'payment 100234', 'PAYMENT 100234'],
])('parses "%s"', (payee, normPayee, displayPayee) => {
  expect(parsePayee(payee)).toEqual({normPayee, displayPayee});
});
