// Writes documents as PDF and UBL files.
import {sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {invoices} from '../../database/schema';
import type {FileStore} from '../../platform/files';
import {Pdf, getPaperSize} from '../../platform/pdf';
import type {NumberedKind} from '../../types/invoices';
import {createFormatter} from '../../utils/formatter';
import {sanitiseFileName} from '../../utils/text';
import {DocumentStateError} from './errors';
import {formatDocumentHtml} from './formatDocumentHtml';
import {formatUbl} from './formatUbl';
import {PrintableDocument, loadCurrentParties, loadPrintableDocument} from './printableDocument';
import {UblProblem, listUblProblems} from './ublTax';

export interface PdfContext {
  files: FileStore;
  pdf: Pick<Pdf, 'renderPdf'>;
  /** The books' directory, which holds the logo. */
  directory: string;
  languageTag: string;
}

export interface IssuedDocument {
  id: number;
  kind: NumberedKind;
  number: string;
  /** Without an extension, and unique even where file names ignore case. */
  fileName: string;
  /** False for a quote and for a void document. */
  hasXml: boolean;
}

export class UblDetailsError extends Error {
  constructor(
    number: string | null,
    readonly problems: UblProblem[],
  ) {
    super(`${number} cannot be valid under EN 16931: ${problems.join(', ')}`);
  }
}

export function hasXml({kind, status}: Pick<PrintableDocument, 'kind' | 'status'>): boolean {
  return (kind === 'invoice' || kind === 'creditNote') && status !== 'draft' && status !== 'void';
}

export async function listIssuedDocuments(session: Session): Promise<IssuedDocument[]> {
  const rows = await selectRows(
    session,
    {
      id: invoices.id,
      kind: sql<NumberedKind>`${invoices.kind}`,
      number: sql<string>`${invoices.number}`,
      status: invoices.status,
    },
    sql`${invoices} where ${invoices.status} <> 'draft' order by ${invoices.id}`,
  );
  const usedNames = new Set<string>();
  return rows.map(({id, kind, number, status}) => {
    const name = sanitiseFileName(number);
    const fileName = usedNames.has(name.toLowerCase()) ? `${name} (${id})` : name;
    usedNames.add(fileName.toLowerCase());
    return {id, kind, number, fileName, hasXml: hasXml({kind, status})};
  });
}

async function readLogoUri(
  {files, directory}: PdfContext,
  logoPath: string | null,
): Promise<string | null> {
  const path = `${directory}/${logoPath}`;
  if (logoPath === null || !(await files.exists(path))) {
    return null;
  }
  const mimeType = logoPath.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${await files.readBase64(path)}`;
}

export async function renderDocumentPdf(
  context: PdfContext,
  printable: PrintableDocument,
  path: string,
): Promise<void> {
  const {seller, currency} = printable;
  const formatter = createFormatter(context.languageTag, currency);
  const page = formatDocumentHtml(
    printable,
    formatter,
    await readLogoUri(context, seller.logoPath),
  );
  await context.pdf.renderPdf(page, getPaperSize(seller.country), path);
}

export async function writeDocumentPdf(
  session: Session,
  context: PdfContext,
  id: number,
  path: string,
): Promise<void> {
  await renderDocumentPdf(context, await loadPrintableDocument(session, id), path);
}

/** Supplies the required details that were blank at issue from today's customer and business. */
async function fillMissingDetails(
  session: Session,
  printable: PrintableDocument,
): Promise<PrintableDocument> {
  const {buyer, seller} = printable;
  const current = await loadCurrentParties(session, printable.customerId);
  return {
    ...printable,
    buyer: {
      ...buyer,
      address: buyer.address || current.buyer.address,
      taxId: buyer.taxId || current.buyer.taxId,
    },
    seller: {
      ...seller,
      address: seller.address || current.seller.address,
      taxId: seller.taxId || current.seller.taxId,
      registrationNumber: seller.registrationNumber || current.seller.registrationNumber,
    },
  };
}

/** Throws `UblDetailsError` in place of writing a file that would be invalid. */
export async function writeDocumentXml(
  session: Session,
  files: FileStore,
  id: number,
  path: string,
): Promise<void> {
  const issued = await loadPrintableDocument(session, id);
  if (!hasXml(issued)) {
    throw new DocumentStateError(id, 'an issued invoice or credit note that is not void');
  }
  const printable =
    listUblProblems(issued).length > 0 ? await fillMissingDetails(session, issued) : issued;
  const problems = listUblProblems(printable);
  if (problems.length > 0) {
    throw new UblDetailsError(printable.number, problems);
  }
  await files.write(path, formatUbl(printable));
}
