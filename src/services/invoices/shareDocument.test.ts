import {XMLParser} from 'fast-xml-parser';
import {VAT_REGISTERED_BUSINESS} from '../../../dev/demo/businessSetups';
import {createTestBooks} from '../../../dev/testing/testBooks';
import {issueTestDocument, payTestInvoice} from '../../../dev/testing/testInvoices';
import {business} from '../../database/schema';
import {listIssuedDocuments} from './documentFiles';
import {updateInvoiceSettings} from './invoiceSettings';
import {updateSequence} from './numbering';
import {preparePdf, prepareXml, sendReminder, setLastReminder} from './shareDocument';

async function createContext(setup = {}) {
  const books = await createTestBooks({...VAT_REGISTERED_BUSINESS, ...setup});
  return {
    ...books,
    languageTag: 'en-GB',
    pdf: {renderPdf: jest.fn(async () => {})},
    sharing: {composeMail: jest.fn(async () => 'opened')},
  };
}

async function printInvoice(context, id) {
  await preparePdf(context.database, context, id);
  const [page, paperSize] = context.pdf.renderPdf.mock.lastCall;
  return {page, paperSize, text: page.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ')};
}

async function exportXml({database, files}, id) {
  const {path} = await prepareXml(database, files, id);
  const xml = Buffer.from(await files.readBytes(path)).toString();
  return new XMLParser({removeNSPrefix: true, parseTagValue: false}).parse(xml);
}

describe('PDF', () => {
  test('states the tax, what was paid and what is due', async () => {
    const context = await createContext();
    const {id} = await issueTestDocument(context);
    await payTestInvoice(context, id, 3000);

    expect((await printInvoice(context, id)).text).toContain(
      'VAT 20% on £59.97 £11.99 Total (GBP) £71.96 Paid −£30.00 Amount due £41.96',
    );
  });

  test('keeps markup in a description as text', async () => {
    const context = await createContext();
    const {id} = await issueTestDocument(context, {lines: [{description: '<img src="x">'}]});

    expect((await printInvoice(context, id)).page).toContain('&lt;img src=&quot;x&quot;&gt;');
  });

  test('embeds the logo', async () => {
    const context = await createContext({logoPath: 'logo.png'});
    await context.files.writeBase64(`${context.directory}/logo.png`, 'AAAA');
    const {id} = await issueTestDocument(context);

    expect((await printInvoice(context, id)).page).toContain('src="data:image/png;base64,AAAA"');
  });

  test('uses Letter paper in the US', async () => {
    const context = await createContext({country: 'US'});
    const {id} = await issueTestDocument(context);

    expect((await printInvoice(context, id)).paperSize).toBe('Letter');
  });
});

describe('UBL', () => {
  test('states the totals of the books', async () => {
    const context = await createContext();
    const {id} = await issueTestDocument(context);

    const {Invoice} = await exportXml(context, id);

    expect(Invoice.TaxTotal.TaxAmount).toBe('11.99');
    expect(Invoice.LegalMonetaryTotal).toMatchObject({
      TaxExclusiveAmount: '59.97',
      PayableAmount: '71.96',
    });
  });

  test('keeps markup in a description as text', async () => {
    const context = await createContext();
    const description = 'Nuts & <bolts> $& &amp;';
    const {id} = await issueTestDocument(context, {lines: [{description}]});

    expect((await exportXml(context, id)).Invoice.InvoiceLine.Item.Name).toBe(description);
  });

  test('gives an unregistered seller category O, without a rate or VAT number', async () => {
    const context = await createContext({isTaxRegistered: false});

    const {Invoice} = await exportXml(context, (await issueTestDocument(context)).id);

    expect(Invoice.InvoiceLine.Item.ClassifiedTaxCategory).toEqual({
      ID: 'O',
      TaxScheme: {ID: 'VAT'},
    });
    expect(Invoice.AccountingSupplierParty.Party.PartyTaxScheme).toBeUndefined();
  });

  test('refers to the invoice of a credit note', async () => {
    const context = await createContext();
    const invoice = await issueTestDocument(context);
    const {id} = await issueTestDocument(context, {kind: 'creditNote', originId: invoice.id});

    const {CreditNote} = await exportXml(context, id);

    expect(CreditNote.BillingReference.InvoiceDocumentReference.ID).toBe('INV-0001');
  });

  test.each([
    ['sellerTaxId', {taxId: ''}],
    ['sellerAddress', {address: ''}],
    ['sellerRegistrationNumber', {isTaxRegistered: false, taxId: '', registrationNumber: ''}],
    ['buyerTaxId', {taxCodes: [{code: 'RC', ratePermille: '0', kind: 'sales', category: 'AE'}]}],
    ['currencyDigits', {currency: 'KWD'}],
  ])('names the problem %s', async (problem, setup) => {
    const context = await createContext(setup);
    const {id} = await issueTestDocument(context);

    await expect(exportXml(context, id)).rejects.toMatchObject({problems: [problem]});
  });

  test('uses a required detail that was supplied after issue', async () => {
    const context = await createContext({taxId: ''});
    const {id} = await issueTestDocument(context);
    await context.database.write(({db}) => db.update(business).set({taxId: 'GB 999 9999 73'}));

    const {Party} = (await exportXml(context, id)).Invoice.AccountingSupplierParty;

    expect(Party.PartyTaxScheme.CompanyID).toBe('GB999999973');
  });
});

test('gives numbers that differ only in punctuation different file names', async () => {
  const context = await createContext({invoicePrefix: 'A/'});
  await issueTestDocument(context);
  await updateSequence(context.database, 'invoice', {prefix: 'a-', nextNo: 1});
  await issueTestDocument(context);

  const documents = await context.database.read(listIssuedDocuments);

  expect(documents.map(({fileName}) => fileName)).toEqual(['A-0001', 'a-0001 (2)']);
});

describe('reminders', () => {
  let context;
  let remind;
  let invoice;
  beforeEach(async () => {
    context = await createContext();
    invoice = await issueTestDocument(context);
    remind = () => sendReminder(context.database, context, invoice.id);
  });

  test('open a mail draft with the outstanding amount and the PDF', async () => {
    await payTestInvoice(context, invoice.id, 3000);

    await remind();

    expect(context.sharing.composeMail).toHaveBeenCalledWith({
      recipient: 'accounts@example.com',
      subject: 'Reminder: invoice INV-0001 from Harbour Electrical',
      body: expect.stringContaining('£41.96'),
      attachment: {path: 'cache/invoices/1/INV-0001.pdf', mimeType: 'application/pdf'},
    });
  });

  test('use the edited template', async () => {
    await updateInvoiceSettings(context.database, {
      reminderBody: '{customer} owes {amount} by {due date}',
    });

    await remind();

    const [draft] = context.sharing.composeMail.mock.lastCall;
    expect(draft.body).toBe('Brook Café owes £71.96 by 14 April 2027');
  });

  test('are blocked on the sixth day after the last one', async () => {
    await remind();
    context.clock.setToday('2027-03-21');

    await expect(remind()).rejects.toMatchObject({nextAllowedDate: '2027-03-22'});
  });

  test('are allowed on the seventh day', async () => {
    await remind();
    context.clock.setToday('2027-03-22');

    expect(await remind()).toBe('opened');
  });

  test('do not count when the phone has no mail account', async () => {
    context.sharing.composeMail.mockResolvedValueOnce('noMailAccount');
    await remind();

    expect(await remind()).toBe('opened');
  });

  test('do not count when the user did not send them', async () => {
    await remind();
    await setLastReminder(context.database, invoice.id, null);

    expect(await remind()).toBe('opened');
  });
});
