// The only code that writes documents. It keeps their lines and postings in step with them.
import {SQL, eq, getTableColumns, sql} from 'drizzle-orm';
import {createJsonObject, insertRows, isInList, selectRows, upsertRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {invoiceLines, invoices, postings} from '../../database/schema';
import type {DocumentLine, SalesDocument} from '../../types/invoices';
import {requireValue} from '../../utils/collections';
import {foldText} from '../../utils/text';
import {postDocument} from '../ledger/postInvoice';
import {replacePostings} from '../ledger/storePostings';

const LINE_JSON = createJsonObject({
  description: invoiceLines.description,
  qty: invoiceLines.qty,
  unitPrice: invoiceLines.unitPrice,
  categoryId: invoiceLines.categoryId,
  taxCodeId: invoiceLines.taxCodeId,
  taxName: invoiceLines.taxName,
  ratePermille: invoiceLines.ratePermille,
  taxCategory: invoiceLines.taxCategory,
  exemptionReason: invoiceLines.exemptionReason,
  lineNet: invoiceLines.lineNet,
  lineTax: invoiceLines.lineTax,
});

const DOCUMENT_FIELDS = {
  ...getTableColumns(invoices),
  // The index on invoice_id returns a document's lines in id order, which is their order of entry.
  lines: sql<DocumentLine[]>`json((select json_group_array(${LINE_JSON})
    from ${invoiceLines} where ${invoiceLines.invoiceId} = ${invoices.id}))`,
};

/** Loads the documents that meet `condition`, in id order. */
export function loadDocumentsWhere(session: Session, condition: SQL): Promise<SalesDocument[]> {
  const source = sql`${invoices} where ${condition} order by ${invoices.id}`;
  return selectRows(session, DOCUMENT_FIELDS, source);
}

export async function findDocument(session: Session, id: number): Promise<SalesDocument | null> {
  const [salesDocument] = await loadDocumentsWhere(session, eq(invoices.id, id));
  return salesDocument ?? null;
}

export async function loadDocument(session: Session, id: number): Promise<SalesDocument> {
  return requireValue(await findDocument(session, id), `Document ${id}`);
}

function createSearchText({number, reference, lines}: SalesDocument): string {
  return foldText([number ?? '', reference, ...lines.map(line => line.description)].join('\n'));
}

/** Inserts or overwrites `documents`. A new document takes its id from `getNextId`. */
export async function storeDocuments(session: Session, documents: SalesDocument[]): Promise<void> {
  const ids = documents.map(({id}) => id);
  const rows = documents.map(row => ({...row, searchText: createSearchText(row)}));
  await upsertRows(session, invoices, rows);

  await session.db.delete(invoiceLines).where(isInList(invoiceLines.invoiceId, ids));
  const lineRows = documents.flatMap(({id, lines}) =>
    lines.map(line => ({...line, invoiceId: id})),
  );
  await insertRows(session, invoiceLines, lineRows);

  const postingRows = documents.flatMap(postDocument);
  if (postingRows.length > 0) {
    await session.db.run(sql`delete from ${postings} where ${isInList(postings.sourceId, ids)}
      and ${postings.source} in ('invoice', 'creditNote', 'void')`);
    await replacePostings(session, 'invoice', [], postingRows);
  }
}
