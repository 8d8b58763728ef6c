import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {invoices, receipts} from '../../database/schema';
import {formatDecimal, getMinorDigits} from '../../utils/money';
import {sanitiseFileName} from '../../utils/text';
import {loadBusiness} from '../settings/referenceData';

export interface StoredFile {
  /** Relative to the books' directory. */
  path: string;
  /** The file's readable, unique name in a ZIP. */
  entryName: string;
}

function getExtension(path: string): string {
  return path.endsWith('.png') ? 'png' : 'jpg';
}

/** Lists the files that the books refer to: receipt images, and the logos of the business and of issued documents. */
export async function listStoredFiles(session: Session): Promise<StoredFile[]> {
  const business = await loadBusiness(session);
  const minorDigits = getMinorDigits(business.currency);
  const {id, imagePath, date, merchant, total} = receipts;
  const receiptRows = await selectRows(
    session,
    {id, imagePath, date, merchant, total},
    sql`${receipts} order by ${id}`,
  );
  const logoPath = sql<string | null>`${invoices.seller} ->> 'logoPath'`;
  const logoRows = await selectRows(session, {logoPath}, sql`${invoices} group by ${logoPath}`);
  const logoPaths = new Set(
    [business.logoPath, ...logoRows.map(row => row.logoPath)].filter(path => path !== null),
  );
  return [
    ...receiptRows.map(row => {
      const name = `${row.date} ${sanitiseFileName(row.merchant || 'Receipt')} ${formatDecimal(row.total, minorDigits)}`;
      return {
        path: row.imagePath,
        entryName: `receipts/${name} (${row.id}).${getExtension(row.imagePath)}`,
      };
    }),
    ...[...logoPaths].map((path, index) => ({
      path,
      entryName: `logos/logo ${index + 1}.${getExtension(path)}`,
    })),
  ];
}
