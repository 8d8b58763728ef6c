// Document numbers: a prefix and a zero-padded sequence number, assigned at issue and never reused.
import {eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Database, Session} from '../../database/database';
import {business, invoices, usedNumbers} from '../../database/schema';
import type {NumberedKind} from '../../types/invoices';
import {loadBusiness} from '../settings/referenceData';
import {NumberUsedError} from './errors';
import {loadInvoiceSettings, storeInvoiceSettings} from './invoiceSettings';

export interface Sequence {
  prefix: string;
  nextNo: number;
}

export type Sequences = Record<NumberedKind, Sequence>;

/** The highest sequence number that was issued with each prefix. It is plain data. */
export type NumberingState = {prefix: string; lastNo: number}[];

export const NUMBERED_KINDS: NumberedKind[] = ['invoice', 'creditNote', 'quote'];

/** Converts the typed settings of a sequence. */
export const sequenceSchema = z.object({
  prefix: z.string().trim().max(12, 'Use at most 12 characters.'),
  nextNo: z
    .string()
    .trim()
    .regex(/^0*[1-9]\d{0,8}$/, 'Enter a whole number from 1.')
    .transform(Number),
});

const MIN_DIGIT_COUNT = 4;

export function formatDocumentNumber({prefix, nextNo}: Sequence): string {
  return prefix + String(nextNo).padStart(MIN_DIGIT_COUNT, '0');
}

export async function loadSequences(session: Session): Promise<Sequences> {
  const {invoicePrefix, nextInvoiceNo} = await loadBusiness(session);
  const settings = await loadInvoiceSettings(session);
  return {
    invoice: {prefix: invoicePrefix, nextNo: nextInvoiceNo},
    creditNote: {prefix: settings.creditNotePrefix, nextNo: settings.nextCreditNoteNo},
    quote: {prefix: settings.quotePrefix, nextNo: settings.nextQuoteNo},
  };
}

async function storeSequence(
  session: Session,
  kind: NumberedKind,
  {prefix, nextNo}: Sequence,
): Promise<void> {
  if (kind === 'invoice') {
    await session.db.update(business).set({invoicePrefix: prefix, nextInvoiceNo: nextNo});
  } else if (kind === 'creditNote') {
    await storeInvoiceSettings(session, {creditNotePrefix: prefix, nextCreditNoteNo: nextNo});
  } else {
    await storeInvoiceSettings(session, {quotePrefix: prefix, nextQuoteNo: nextNo});
  }
}

export function getNumberingState(session: Session): Promise<NumberingState> {
  return session.db
    .select({prefix: usedNumbers.prefix, lastNo: usedNumbers.lastNo})
    .from(usedNumbers);
}

function getLowestUnusedNo(state: NumberingState, prefix: string): number {
  return (state.find(entry => entry.prefix === prefix)?.lastNo ?? 0) + 1;
}

async function markNumberUsed(session: Session, prefix: string, lastNo: number): Promise<void> {
  await session.db
    .insert(usedNumbers)
    .values({prefix, lastNo})
    .onConflictDoUpdate({
      target: usedNumbers.prefix,
      set: {lastNo: sql`max(${usedNumbers.lastNo}, ${lastNo})`},
    });
}

async function isNumberIssued(session: Session, sequence: Sequence): Promise<boolean> {
  const isMatch = eq(invoices.number, formatDocumentNumber(sequence));
  return (await session.db.select({id: invoices.id}).from(invoices).where(isMatch)).length > 0;
}

/** Returns the number that the next document of `kind` gets. */
export async function findNextNumber(session: Session, kind: NumberedKind): Promise<Sequence> {
  const {prefix, nextNo: configuredNo} = (await loadSequences(session))[kind];
  let nextNo = Math.max(configuredNo, getLowestUnusedNo(await getNumberingState(session), prefix));
  // Different prefixes can spell one number: "A1" with 0001, and "A" with 10001.
  while (await isNumberIssued(session, {prefix, nextNo})) {
    nextNo++;
  }
  return {prefix, nextNo};
}

/** Returns the next number of `kind` and advances its sequence. */
export async function takeNextNumber(session: Session, kind: NumberedKind): Promise<string> {
  const {prefix, nextNo} = await findNextNumber(session, kind);
  await markNumberUsed(session, prefix, nextNo);
  await storeSequence(session, kind, {prefix, nextNo: nextNo + 1});
  return formatDocumentNumber({prefix, nextNo});
}

/** Throws `NumberUsedError` when `sequence` would produce a number that was already issued. */
export function updateSequence(
  database: Database,
  kind: NumberedKind,
  sequence: Sequence,
): Promise<void> {
  return database.write(async session => {
    const lowestUnusedNo = getLowestUnusedNo(await getNumberingState(session), sequence.prefix);
    if (sequence.nextNo < lowestUnusedNo) {
      throw new NumberUsedError(sequence.prefix, lowestUnusedNo);
    }
    await storeSequence(session, kind, sequence);
  });
}

/** Marks the numbers of `state`, which other books on this device issued, as used in these books. */
export async function advanceNumbering(session: Session, state: NumberingState): Promise<void> {
  for (const {prefix, lastNo} of state) {
    await markNumberUsed(session, prefix, lastNo);
  }
  const sequences = await loadSequences(session);
  for (const kind of NUMBERED_KINDS) {
    const {prefix, nextNo} = sequences[kind];
    const lowestUnusedNo = getLowestUnusedNo(state, prefix);
    if (nextNo < lowestUnusedNo) {
      await storeSequence(session, kind, {prefix, nextNo: lowestUnusedNo});
    }
  }
}
