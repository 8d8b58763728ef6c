import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {invoices, receipts, transactions} from '../../database/schema';
import type {IsoDate} from '../../utils/dates';
import {findBusiness} from '../settings/referenceData';

export interface BooksSummary {
  businessName: string;
  transactionCount: number;
  receiptCount: number;
  invoiceCount: number;
  lastTransactionDate: IsoDate | null;
  /** The numbers of all issued invoices, credit notes and quotes. */
  issuedNumbers: string[];
}

/** Returns null for books that are not set up. */
export async function summariseBooks(session: Session): Promise<BooksSummary | null> {
  const business = await findBusiness(session);
  if (business === null) {
    return null;
  }
  const [transactionCount, lastTransactionDate, receiptCount, invoiceCount] = await session.db.get<
    [number, IsoDate | null, number, number]
  >(
    sql`select count(*), max(date), (select count(*) from ${receipts}),
      (select count(*) from ${invoices} where kind = 'invoice') from ${transactions}`,
  );
  const numberRows = await selectRows(
    session,
    {number: sql<string>`number`},
    sql`${invoices} where number is not null order by id`,
  );
  const issuedNumbers = numberRows.map(row => row.number);
  return {
    businessName: business.name,
    transactionCount,
    receiptCount,
    invoiceCount,
    lastTransactionDate,
    issuedNumbers,
  };
}

/** Lists the numbers that `current` has issued and `replacement` lacks. */
export function listLostNumbers(current: BooksSummary, replacement: BooksSummary): string[] {
  const replacementNumbers = new Set(replacement.issuedNumbers);
  return current.issuedNumbers.filter(number => !replacementNumbers.has(number));
}
