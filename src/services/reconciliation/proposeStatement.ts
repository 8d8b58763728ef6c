import type {Session} from '../../database/database';
import {IsoDate, addDays, getMonthRange} from '../../utils/dates';
import {findLatestStatementBalance} from '../imports/statementBalance';
import {listReconciliations} from './reconciliations';

export interface StatementProposal {
  date: IsoDate;
  /** Null when the user must enter it. */
  balance: number | null;
  /** The imported file that states the balance. */
  fileName?: string;
}

/** Proposes an imported closing balance that is not reconciled yet, or else only a date. */
export async function proposeStatement(
  session: Session,
  accountId: number,
): Promise<StatementProposal> {
  const [latest] = await listReconciliations(session, accountId);
  const reconciledDate = latest?.date ?? '';
  const imported = await findLatestStatementBalance(session, accountId);
  if (imported && imported.date > reconciledDate && imported.date <= session.today) {
    return imported;
  }
  const lastMonthEnd = addDays(getMonthRange(session.today).from, -1);
  return {date: lastMonthEnd > reconciledDate ? lastMonthEnd : session.today, balance: null};
}
