import {readTestStatement} from '../../../../dev/testing/readTestStatement';

const EXPECTED_ROWS = [
  ['2027-03-13', 'Paper Co', -4250],
  ['2027-03-14', 'Alder Lettings', 114000],
  ['2027-03-15', 'Fuel Stop', -6410],
];

// Each layout holds EXPECTED_ROWS. "|" stands for a line break.
const LAYOUTS = {
  tabs: 'Date\tDetails\tAmount|13/03/2027\tPaper Co\t-42.50|14/03/2027\tAlder Lettings\t1,140.00|15/03/2027\tFuel Stop\t-64.10',
  'a separator hint':
    'sep=;|Date;Details;Amount|13/03/2027;Paper Co;-42,50|14/03/2027;Alder Lettings;1.140,00|15/03/2027;Fuel Stop;-64,10',
  'spaces before quoted fields':
    'Date, Details, Amount|13/03/2027, "Paper Co", "-42.50"|14/03/2027, "Alder Lettings", "1,140.00"|15/03/2027, "Fuel Stop", "-64.10"',
  'whole lines in quotes':
    '"Date,Details,Amount"|"13/03/2027,""Paper Co"",-42.50"|"14/03/2027,""Alder Lettings"",1140.00"|"15/03/2027,""Fuel Stop"",-64.10"',
  'spreadsheet text formulas':
    'Date,Details,Amount|="13/03/2027",="Paper Co",-42.50|="14/03/2027",="Alder Lettings",1140|="15/03/2027",="Fuel Stop",-64.10',
  'a summary table above':
    'Description,,Summary Amt.|Beginning balance as of 03/01/2027,,"100.00"|Total credits,,"1,140.00"||Date,Description,Amount,Running Bal.|03/01/2027,Beginning balance as of 03/01/2027,,100.00|03/13/2027,Paper Co,-42.50,57.50|03/14/2027,Alder Lettings,"1,140.00","1,197.50"|03/15/2027,Fuel Stop,-64.10,"1,133.40"',
  'a repeated heading':
    'Date,Details,Amount|13/03/2027,Paper Co,-42.50|Date,Details,Amount|14/03/2027,Alder Lettings,1140|15/03/2027,Fuel Stop,-64.10',
  'a total below':
    'Date,Details,Amount|13/03/2027,Paper Co,-42.50|14/03/2027,Alder Lettings,1140|15/03/2027,Fuel Stop,-64.10|Total,,1033.40',
  'no heading and a narrower title':
    'Current account 1234;15/03/2027;1133,40|13/03/2027;CARD;Paper Co;-42,50|14/03/2027;BACS;Alder Lettings;1140,00|15/03/2027;CARD;Fuel Stop;-64,10',
  'no heading and filler columns':
    '"03/13/2027","-42.50","*","","Paper Co"|"03/14/2027","1140.00","*","1042","Alder Lettings"|"03/15/2027","-64.10","*","","Fuel Stop"',
  'no heading and an account number':
    '4500123,13/03/2027,Paper Co,-42.50|4500123,14/03/2027,Alder Lettings,1140.00|4500123,15/03/2027,Fuel Stop,-64.10',
  'no heading and a credit column first, proven by the balance':
    '13/03/2027,Paper Co,,42.50,57.50|14/03/2027,Alder Lettings,1140.00,,1197.50|15/03/2027,Fuel Stop,,64.10,1133.40',
  'no heading and the balance before the amount':
    '13/03/2027,Paper Co,-142.50,-42.50|14/03/2027,Alder Lettings,997.50,1140.00|15/03/2027,Fuel Stop,933.40,-64.10',
  'headings in an unknown language':
    'Siku,Maelezo,Kiasi,Salio|13/03/2027,Paper Co,-42.50,57.50|14/03/2027,Alder Lettings,1140.00,1197.50|15/03/2027,Fuel Stop,-64.10,1133.40',
  'paid out and paid in':
    'Date,Transaction type,Description,Paid out,Paid in,Balance|13 Mar 2027,Visa,Paper Co,£42.50,,£57.50|14 Mar 2027,Credit,Alder Lettings,,"£1,140.00","£1,197.50"|15 Mar 2027,Visa,Fuel Stop,£64.10,,"£1,133.40"',
  'sort code and account number columns':
    "Transaction Date,Transaction Type,Sort Code,Account Number,Transaction Description,Debit Amount,Credit Amount,Balance,|13/03/2027,DEB,'30-00-00,12345678,Paper Co,42.50,,57.50|14/03/2027,FPI,'30-00-00,12345678,Alder Lettings,,1140.00,1197.50|15/03/2027,DEB,'30-00-00,12345678,Fuel Stop,64.10,,1133.40",
  'dashes in the unused column':
    'Txn Date,Narration,Chq./Ref.No.,Withdrawal Amt.,Deposit Amt.|13/03/27,Paper Co,0000123,42.50,-|14/03/27,Alder Lettings,0000124,-,"1,140.00"|15/03/27,Fuel Stop,0000125,64.10,-',
  'payments and receipts':
    'Date,Details,Payments,Receipts|13/03/2027,Paper Co,42.50,|14/03/2027,Alder Lettings,,1140.00|15/03/2027,Fuel Stop,64.10,',
  'charges and payments':
    'Date,Details,Payments,Charges|13/03/2027,Paper Co,,42.50|14/03/2027,Alder Lettings,1140.00,|15/03/2027,Fuel Stop,,64.10',
  'negative credits':
    'Status,Date,Description,Debit,Credit|Cleared,03/13/2027,Paper Co,42.50,|Cleared,03/14/2027,Alder Lettings,,-1140.00|Cleared,03/15/2027,Fuel Stop,64.10,',
  'a debit or credit column':
    'Date,Description,Amount,Transaction Type|03/13/2027,Paper Co,42.50,debit|03/14/2027,Alder Lettings,1140.00,credit|03/15/2027,Fuel Stop,64.10,debit',
  'a column that marks only credits':
    'Date,Description,Amount,|13/03/2027,Paper Co,42.50,|14/03/2027,Alder Lettings,1140.00,CR|15/03/2027,Fuel Stop,64.10,',
  'a direction column beside signed amounts':
    'Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #|DEBIT,03/13/2027,Paper Co,-42.50,DEBIT_CARD,57.50,,|CREDIT,03/14/2027,Alder Lettings,1140.00,ACH_CREDIT,1197.50,,|DEBIT,03/15/2027,Fuel Stop,-64.10,DEBIT_CARD,1133.40,,',
  'DR and CR after the amount':
    'Date,Details,Amount|13-Mar-27,Paper Co,42.50 DR|14-Mar-27,Alder Lettings,"1,140.00 CR"|15-Mar-27,Fuel Stop,64.10DR',
  'CR on credits only':
    'Date,Details,Amount|13/03/2027,Paper Co,42.50|14/03/2027,Alder Lettings,1140.00 CR|15/03/2027,Fuel Stop,64.10',
  'a foreign amount first':
    'Date,Payee,Original Amount,Original Currency,Exchange Rate,Amount (GBP)|2027-03-13,Paper Co,-50.00,EUR,1.17,-42.50|2027-03-14,Alder Lettings,1140,GBP,1,1140.00|2027-03-15,Fuel Stop,-80.00,USD,1.25,-64.10',
  'a transaction amount and a billing amount':
    'Date,Merchant,Transaction Amount,Transaction Currency,Billing Amount,Billing Currency|2027-03-13,Paper Co,-50.00,EUR,-42.50,GBP|2027-03-14,Alder Lettings,1140,GBP,1140.00,GBP|2027-03-15,Fuel Stop,-80.00,USD,-64.10,GBP',
  'gross, fee and net':
    'Date,Time,Name,Type,Currency,Gross,Fee,Net|13/03/2027,10:00:00,Paper Co,Payment,GBP,-42.50,0.00,-42.50|14/03/2027,11:00:00,Alder Lettings,Payment,GBP,"1,160.00",-20.00,"1,140.00"|15/03/2027,12:00:00,Fuel Stop,Payment,GBP,-64.10,0.00,-64.10',
  'a fee that the balance shows to be extra':
    'Type,Started Date,Description,Amount,Fee,Currency,State,Balance|CARD,2027-03-13 10:00:00,Paper Co,-42.50,0,GBP,COMPLETED,57.50|TOPUP,2027-03-14 10:00:00,Alder Lettings,1140,0,GBP,COMPLETED,1197.50|CARD,2027-03-15 10:00:00,Fuel Stop,-63.10,1.00,GBP,COMPLETED,1133.40',
  'payer and recipient columns':
    'Buchungsdatum;Zahlungspflichtige*r;Zahlungsempfänger*in;Verwendungszweck;Betrag|13.03.27;Harbour;Paper Co;Papier;-42,5|14.03.27;Alder Lettings;Harbour;Miete;1.140|15.03.27;Harbour;Fuel Stop;Diesel;-64,1',
  'the holder in a name column':
    'Date,Name,Description,Amount|13/03/2027,J SMITH,Paper Co,-42.50|14/03/2027,J SMITH,Alder Lettings,1140|15/03/2027,J SMITH,Fuel Stop,-64.10',
  'the payee in a memo column':
    'Number,Date,Account,Amount,Subcategory,Memo|,13/03/2027,20-00-00 123,-42.50,PAYMENT,Paper Co|,14/03/2027,20-00-00 123,1140,DIRECTDEP,Alder Lettings|,15/03/2027,20-00-00 123,-64.10,PAYMENT,Fuel Stop',
  'a statement date first':
    'Statement Date,Date,Details,Amount|31/03/2027,13/03/2027,Paper Co,-42.50|31/03/2027,14/03/2027,Alder Lettings,1140|31/03/2027,15/03/2027,Fuel Stop,-64.10',
  'one amount column per currency':
    'Account Number,Transaction Date,Cheque Number,Description 1,Description 2,GBP,USD|0123-456,3/13/2027,,Paper Co,,-42.50,|0123-456,3/14/2027,,Alder,Lettings,1140.00,|0123-456,3/15/2027,,Fuel Stop,,-64.10,',
  'spreadsheet serial dates':
    'Date,Details,Amount|46459,Paper Co,-42.5|46460,Alder Lettings,1140|46461,Fuel Stop,-64.099999999999994',
  'dates without separators':
    'Date,Details,Amount|13032027,Paper Co,-42.50|14032027,Alder Lettings,1140|15032027,Fuel Stop,-64.10',
  'a value date before the booking date':
    'Value date,Date,Details,Amount|15/03/2027,13/03/2027,Paper Co,-42.50|16/03/2027,14/03/2027,Alder Lettings,1140|17/03/2027,15/03/2027,Fuel Stop,-64.10',
  'the year only in the statement period':
    'Period 20 December 2026 to 19 March 2027|Date,Details,Amount|13 Mar,Paper Co,-42.50|14 Mar,Alder Lettings,1140|15 Mar,Fuel Stop,-64.10',
  'balances before and after each row':
    '20270313,100.00,57.50,-42.50,Paper Co|20270314,57.50,1197.50,1140.00,Alder Lettings|20270315,1197.50,1133.40,-64.10,Fuel Stop',
  'no heading and an unlabelled closing balance':
    '13/03/2027;-42,50;Carte;Paper Co|14/03/2027;1140,00;Carte;Alder Lettings|15/03/2027;-64,10;Carte;Fuel Stop|31/03/2027;1133,40|',
  'an amount after fees':
    'Date,Details,Direction,Amount (after fees),Rate|13/03/2027,Paper Co,OUT,42.50,1.0|14/03/2027,Alder Lettings,IN,1140,1.0|15/03/2027,Fuel Stop,OUT,64.10,1.0',
  'a description that continues in a column without a heading':
    'Date,Amount,Details,|13/03/2027,-42.50,Paper,Co|14/03/2027,1140,Alder,Lettings|15/03/2027,-64.10,Fuel,Stop',
  'a sort code that looks like a date':
    '30-11-22,13/03/2027,Paper Co,-42.50|30-11-22,14/03/2027,Alder Lettings,1140.00|30-11-22,15/03/2027,Fuel Stop,-64.10',
  'Spanish headings':
    'F. Operación;F. Valor;Concepto;Importe;Saldo|13/03/2027;13/03/2027;Paper Co;-42,50;57,50|14/03/2027;14/03/2027;Alder Lettings;1.140,00;1.197,50|15/03/2027;15/03/2027;Fuel Stop;-64,10;1.133,40',
  'Italian headings':
    'Data;Entrate;Uscite;Descrizione|13/03/2027;;-42,50;Paper Co|14/03/2027;1140,00;;Alder Lettings|15/03/2027;;-64,10;Fuel Stop',
  'Norwegian headings':
    'Dato;Forklaring;Rentedato;Ut fra konto;Inn på konto|13.03.2027;Paper Co;13.03.2027;42,50;|14.03.2027;Alder Lettings;14.03.2027;;1140,00|15.03.2027;Fuel Stop;15.03.2027;64,10;',
  'Chinese headings':
    '交易日期,摘要,收入,支出|2027年3月13日,Paper Co,,42.50|2027年3月14日,Alder Lettings,1140.00,|2027年3月15日,Fuel Stop,,64.10',
};

test.each(Object.entries(LAYOUTS))('reads a file with %s and asks nothing', async (_, layout) => {
  const {fileRows, requiredInputs} = await readTestStatement(layout.replaceAll('|', '\n'));

  expect({fileRows, requiredInputs}).toEqual({fileRows: EXPECTED_ROWS, requiredInputs: []});
});
