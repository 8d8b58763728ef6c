import {desc, eq} from 'drizzle-orm';
import type {Database, Session} from '../../database/database';
import {categories, writeOffs} from '../../database/schema';
import type {WriteOff} from '../../types/invoices';
import {requireValue} from '../../utils/collections';
import {PALETTE} from '../../utils/palette';
import {foldText} from '../../utils/text';
import {postWriteOff} from '../ledger/postInvoice';
import {replacePostings} from '../ledger/storePostings';
import {assertDateUnlocked} from '../settings/lockDate';
import {
  ReferenceData,
  getCategoryByKey,
  loadBusiness,
  loadReferenceData,
} from '../settings/referenceData';
import {allocateAmount} from './allocations';
import {getUnsettledAllocations, loadIssuedInvoice, refreshInvoice} from './invoiceHistory';
import {getOutstanding} from './outstanding';
import {assertWithinOutstanding} from './payments';

export type WriteOffInput = Pick<WriteOff, 'invoiceId' | 'date' | 'amount' | 'reason'>;

const BAD_DEBTS_CATEGORY = {
  name: 'Bad debts',
  type: 'expense',
  ledgerCode: '6025',
  icon: 'cash-remove',
  color: PALETTE.grey,
} as const;

/** Returns the category of earlier bad debts, whatever it is called now, or else creates one. */
async function getBadDebtsCategoryId({db}: Session, reference: ReferenceData): Promise<number> {
  const latest = await db
    .select({id: writeOffs.categoryId})
    .from(writeOffs)
    .where(eq(writeOffs.reason, 'badDebt'))
    .orderBy(desc(writeOffs.id))
    .get();
  const category =
    latest ??
    [...reference.categories.values()].find(
      ({name, type}) => type === 'expense' && foldText(name) === foldText(BAD_DEBTS_CATEGORY.name),
    ) ??
    (await db.insert(categories).values(BAD_DEBTS_CATEGORY).returning({id: categories.id}).get());
  return category.id;
}

/** Gives up `amount` of an invoice. Throws `OverpaymentError` above the outstanding amount. */
export function writeOffInvoice(database: Database, input: WriteOffInput): Promise<WriteOff> {
  return database.write(async session => {
    const reference = await loadReferenceData(session);
    const history = await loadIssuedInvoice(session, input.invoiceId);
    assertDateUnlocked(reference.business, input.date);
    assertWithinOutstanding(input.amount, getOutstanding(history.invoice));
    const categoryId =
      input.reason === 'bankFee'
        ? getCategoryByKey(reference, 'bankFees').id
        : await getBadDebtsCategoryId(session, reference);
    const allocations = allocateAmount(input.amount, getUnsettledAllocations(history));
    const writeOff = await session.db
      .insert(writeOffs)
      .values({...input, categoryId, allocations})
      .returning()
      .get();
    await replacePostings(session, 'writeOff', [], postWriteOff(writeOff));
    await refreshInvoice(session, reference.business, input.invoiceId);
    return writeOff;
  });
}

export function removeWriteOff(database: Database, id: number): Promise<void> {
  return database.write(async session => {
    const business = await loadBusiness(session);
    const [removed] = await session.db.delete(writeOffs).where(eq(writeOffs.id, id)).returning();
    const {date, invoiceId} = requireValue(removed, `Write-off ${id}`);
    assertDateUnlocked(business, date);
    await replacePostings(session, 'writeOff', [id], []);
    await refreshInvoice(session, business, invoiceId);
  });
}
