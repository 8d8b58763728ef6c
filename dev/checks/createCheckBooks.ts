import {Books, openCurrentBooks} from '../../src/database/booksDirectory';
import {BusinessSetup, createBusiness} from '../../src/services/setup/createBusiness';
import {UNREGISTERED_BUSINESS} from '../demo/businessSetups';
import {ManualClock, createManualClock} from '../platform/manualClock';
import {NodeStorage, createTemporaryStorage} from '../platform/node/nodeStorage';
import {TEST_TODAY} from '../testing/testBooks';

export type CheckBooks = Books & NodeStorage & {clock: ManualClock};

export const US_BUSINESS: BusinessSetup = {
  ...UNREGISTERED_BUSINESS,
  name: 'Hudson Electric LLC',
  address: '12 Water Street\nNew York, NY 10004',
  currency: 'USD',
  country: 'US',
  fiscalStartMonth: 1,
  isTaxRegistered: true,
  taxId: '12-3456789',
  taxCodes: [
    {code: 'Sales tax 8.875%', ratePermille: '88.75', kind: 'sales', category: 'S'},
    {code: 'Exempt', ratePermille: '0', kind: 'sales', category: 'E', exemptionReason: 'Resale'},
  ],
};

/** Creates new books in temporary storage, which is removed when the process exits. */
export async function createCheckBooks(setup: BusinessSetup): Promise<CheckBooks> {
  const clock = createManualClock(TEST_TODAY);
  const storage = createTemporaryStorage(clock);
  const books = await openCurrentBooks(storage);
  await createBusiness(books.database, setup);
  return {...storage, ...books, clock};
}
