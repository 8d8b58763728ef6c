// Writes the UBL of every kind of seller and rate, for a validator to check.
// Usage: npx tsx dev/checks/writeUblSamples.ts OUTPUT_DIRECTORY
import type {FileStore} from '../../src/platform/files';
import {startCreditNote} from '../../src/services/invoices/creditNotes';
import {saveCustomer} from '../../src/services/invoices/customers';
import {listIssuedDocuments, writeDocumentXml} from '../../src/services/invoices/documentFiles';
import {issueDocument} from '../../src/services/invoices/issueDocument';
import type {BusinessSetup} from '../../src/services/setup/createBusiness';
import {requireValue} from '../../src/utils/collections';
import {UNREGISTERED_BUSINESS, VAT_REGISTERED_BUSINESS} from '../demo/businessSetups';
import {createNodeFileStore} from '../platform/node/nodeFileStore';
import {issueTestDocument, payTestInvoice} from '../testing/testInvoices';
import {US_BUSINESS, createCheckBooks} from './createCheckBooks';

const SELLERS: Record<string, BusinessSetup> = {
  vat: {
    ...VAT_REGISTERED_BUSINESS,
    email: 'hello@harbour.example',
    paymentDetails: 'Sort code 20-45-77\nAccount 40318822',
    taxCodes: [
      ...VAT_REGISTERED_BUSINESS.taxCodes,
      {code: 'Reverse charge', ratePermille: '0', kind: 'sales', category: 'AE'},
      {code: 'Outside the scope', ratePermille: '0', kind: 'sales', category: 'O'},
      {code: 'VAT 0%', ratePermille: '0', kind: 'sales', category: 'S'},
    ],
  },
  unregistered: UNREGISTERED_BUSINESS,
  us: {...US_BUSINESS, registrationNumber: ''},
  yen: {
    ...VAT_REGISTERED_BUSINESS,
    country: 'JP',
    currency: 'JPY',
    taxId: 'T1234567890123',
    taxCodes: [{code: '消費税', ratePermille: '100', kind: 'sales', category: 'S'}],
  },
};

const CUSTOMERS = [
  {name: 'Müller & Söhne <GmbH>', country: 'DE', address: 'Hafenstraße 1', taxId: 'DE 123 456 789'},
  {
    name: 'Acme "Tools"',
    country: 'US',
    address: '1 Main St\nSuite 2\nAlbany\nNY',
    taxId: '98-76543',
  },
];

async function writeSamples(
  outputFiles: FileStore,
  name: string,
  setup: BusinessSetup,
): Promise<void> {
  const books = await createCheckBooks(setup);
  const {database} = books;
  const rateLines = [null, ...setup.taxCodes.map((_, index) => index + 1)].map(taxCodeId => ({
    taxCodeId,
  }));
  const discount = {description: 'Discount \u0007 “10%”', qty: '1.5', unitPrice: -500};
  for (const customer of CUSTOMERS) {
    const customerId = await saveCustomer(database, customer);
    for (const lines of [...rateLines.map(line => [line]), [...rateLines, discount]]) {
      const notes = 'Jobs #12 #13 & more';
      const {id} = await issueTestDocument(books, {customerId, lines, notes, reference: 'PO 7'});
      await payTestInvoice(books, id, 1000);
      await issueDocument(database, (await startCreditNote(database, id)).id);
    }
  }
  await database.read(async session => {
    for (const {id, fileName} of await listIssuedDocuments(session)) {
      await writeDocumentXml(session, outputFiles, id, `${name}-${fileName}.xml`);
    }
  });
  await database.close();
}

async function writeUblSamples(outputDirectory: string): Promise<void> {
  for (const [name, setup] of Object.entries(SELLERS)) {
    await writeSamples(createNodeFileStore(outputDirectory), name, setup);
  }
}

writeUblSamples(requireValue(process.argv[2], 'The argument OUTPUT_DIRECTORY'));
