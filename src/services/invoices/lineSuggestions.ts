import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {invoiceLines, invoices} from '../../database/schema';
import {foldText} from '../../utils/text';
import type {LineInput} from './pricing';

export interface EarlierLine extends Omit<LineInput, 'qty'> {
  searchText: string;
}

const MAX_EARLIER_LINE_COUNT = 1000;
const MAX_SUGGESTION_COUNT = 3;

/** Loads the latest issued line with each description, newest first. */
export async function loadEarlierLines(session: Session): Promise<EarlierLine[]> {
  const {description, unitPrice, categoryId, taxCodeId} = invoiceLines;
  const lines = await selectRows(
    session,
    {description, unitPrice, categoryId, taxCodeId},
    sql`${invoiceLines} where ${invoiceLines.id} in (
        select max(${invoiceLines.id}) from ${invoiceLines}
        join ${invoices} on ${invoices.id} = ${invoiceLines.invoiceId}
        where ${invoices.status} <> 'draft' and ${invoices.kind} <> 'creditNote'
        group by ${description})
      order by ${invoiceLines.id} desc limit ${MAX_EARLIER_LINE_COUNT}`,
  );
  return lines.map(line => ({...line, searchText: foldText(line.description)}));
}

/** Returns the earlier lines that complete `typedText`; the latest ones when nothing is typed. */
export function suggestLines(earlierLines: EarlierLine[], typedText: string): EarlierLine[] {
  const words = foldText(typedText).match(/\S+/g) ?? [];
  return earlierLines
    .filter(line => words.every(word => line.searchText.includes(word)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
