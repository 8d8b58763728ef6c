import type {Database} from '../../database/database';
import {markOverdueInvoices} from './overdue';
import {createRepeatingDrafts} from './repeatingInvoices';

/** The work that depends on today's date. Returns the number of repeating drafts that it created. */
export function runInvoiceChecks(database: Database): Promise<number> {
  return database.write(async session => {
    await markOverdueInvoices(session);
    return createRepeatingDrafts(session);
  });
}
