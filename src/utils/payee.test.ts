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
  ['HMRC VAT 12 MAR 2027', 'hmrc vat', 'HMRC VAT'],
  ['Card Factory', 'card factory', 'Card Factory'],
  ['PAYMENT 100234', 'payment 100234', 'PAYMENT 100234'],
])('parses "%s"', (payee, normPayee, displayPayee) => {
  expect(parsePayee(payee)).toEqual({normPayee, displayPayee});
});

test.each([
  ['1234 01MAR27 C , BROOK CAFE', '1234 14MAR27 CD , BROOK CAFE'],
  ['PAPER CO ON 01 MAR BCC', 'PAPER CO ON 14 APR CLP'],
  ['R HOLT AND SONS INV 1042', 'R HOLT & SONS INVOICE 1044'],
  ['MILL ESTATES RENT MARCH 2027', 'MILL ESTATES RENT APRIL 2027'],
  ['FASTER PAYMENTS RECEIPT REF.INV12 FROM ANN LEE', 'Zelle payment to Ann Lee Conf# abcdef'],
  ['ORIG CO NAME:FINCH ORIG ID:913 CO ENTRY DESCR:FEE SEC:CCD', 'FINCH DES:FEE ID:77 INDN:ALDER'],
  ['UPI/506312345678/FINCH/finch@bank', 'NEFT-N123250012345-FINCH'],
  ['DRUGMART#1234', 'DRUGMART9876'],
  ['FINCH *HJKQW12', 'FINCH *AB12C3DE4'],
  ['FINCH *TRIP HELP.FINCH.COM', 'FINCH* TRIP'],
  ['PAIEMENT PAR CARTE X1234 LIBRIS 01/03', 'CARTE 01/03/27 LIBRIS CB*1234'],
])('gives "%s" and "%s" one key', (left, right) => {
  expect(parsePayee(left).normPayee).toBe(parsePayee(right).normPayee);
});

test.each([
  ['CHECK 1042', 'CHECK 1043'],
  ['Transfer to CHK 1234', 'Transfer to CHK 5678'],
  ['FINCH *ADS1234567', 'FINCH *CLOUD1234567'],
  ['BP CONNECT 1234', 'CONNECT 1234'],
])('gives "%s" and "%s" different keys', (left, right) => {
  expect(parsePayee(left).normPayee).not.toBe(parsePayee(right).normPayee);
});

test.each([
  ['R HOLT AND SONS', 'R Holt and Sons'],
  ["O'NEILL MCKAY-SMITH", "O'Neill McKay-Smith"],
  ['BAUHOF SAGT DANKE//Berlin/DE', 'Bauhof'],
  ['EE LIMITED', 'EE Limited'],
  ['AT&T', 'AT&T'],
  ['MR A FINCH', 'Mr A Finch'],
])('shows "%s" as "%s"', (payee, displayPayee) => {
  expect(parsePayee(payee).displayPayee).toBe(displayPayee);
});
