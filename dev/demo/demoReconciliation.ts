import type {Books} from '../../src/database/booksDirectory';
import type {Clock} from '../../src/platform/clock';
import {getBookBalance, markAccountAgreed} from '../../src/services/reconciliation/reconciliations';
import {listActive, loadReferenceData} from '../../src/services/settings/referenceData';
import {addMonths, getLocalDate, getMonthRange} from '../../src/utils/dates';

const MONTH_OFFSETS = [-5, -4, -3];

/**
 * Marks each bank account as agreed at three past month ends, and leaves the latest months to
 * reconcile. Call it after everything else that adds transactions.
 */
export async function addDemoReconciliation({database}: Books, clock: Clock): Promise<void> {
  const today = getLocalDate(clock.getNow());
  const {accounts} = await database.read(loadReferenceData);
  for (const account of listActive(accounts).filter(({type}) => type === 'bank')) {
    for (const monthOffset of MONTH_OFFSETS) {
      const date = getMonthRange(addMonths(today, monthOffset)).to;
      const balance = await database.read(session => getBookBalance(session, account.id, date));
      await markAccountAgreed(database, {accountId: account.id, date, balance});
    }
  }
}
