// A repeating invoice is a template and its schedule. The template's issueDate is the date of the next
// draft, and advances in the SQL transaction that creates that draft, so each is created exactly once.
import {and, eq, lte} from 'drizzle-orm';
import {getNextId} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {invoiceSchedules, invoices} from '../../database/schema';
import type {SalesDocument, Schedule} from '../../types/invoices';
import {requireValue} from '../../utils/collections';
import {IsoDate, addDays, addMonths} from '../../utils/dates';
import {ReferenceData, loadReferenceData} from '../settings/referenceData';
import {findDocument, loadDocument, storeDocuments} from './documentStore';
import {DraftInput, copyContent, createDraft, storeDraft} from './drafts';
import {assertDraftComplete} from './issueDocument';
import {getCurrentPricing} from './pricing';

export type ScheduleInput = Pick<Schedule, 'frequency' | 'endDate'>;
type Recurrence = Pick<Schedule, 'frequency' | 'anchorDate'>;

const MONTH_COUNTS = {monthly: 1, quarterly: 3, yearly: 12};

function getOccurrence({frequency, anchorDate}: Recurrence, index: number): IsoDate {
  return frequency === 'weekly'
    ? addDays(anchorDate, 7 * index)
    : addMonths(anchorDate, MONTH_COUNTS[frequency] * index);
}

/** Returns the occurrences from `from` to `to`, and the first one that follows them. */
function listOccurrences(
  recurrence: Recurrence,
  from: IsoDate,
  to: IsoDate,
): {dates: IsoDate[]; nextDate: IsoDate} {
  const dates: IsoDate[] = [];
  let nextDate = recurrence.anchorDate;
  for (let index = 1; nextDate <= to; index++) {
    if (nextDate >= from) {
      dates.push(nextDate);
    }
    nextDate = getOccurrence(recurrence, index);
  }
  return {dates, nextDate};
}

export function getOccurrenceAfter(recurrence: Recurrence, date: IsoDate): IsoDate {
  return listOccurrences(recurrence, date, date).nextDate;
}

export async function findSchedule(session: Session, id: number): Promise<Schedule | null> {
  const isOwn = eq(invoiceSchedules.id, id);
  return (await session.db.select().from(invoiceSchedules).where(isOwn).get()) ?? null;
}

async function storeSchedule({db}: Session, schedule: Schedule): Promise<void> {
  await db
    .insert(invoiceSchedules)
    .values(schedule)
    .onConflictDoUpdate({target: invoiceSchedules.id, set: schedule});
}

/** Returns the date of the next draft and the date that occurrences count from, after an edit. */
function resolveDates(
  requestedDate: IsoDate,
  frequency: Schedule['frequency'],
  storedDate: IsoDate | undefined,
  stored: Schedule | null,
): {nextDate: IsoDate; anchorDate: IsoDate} {
  if (stored === null || storedDate === undefined) {
    return {nextDate: requestedDate, anchorDate: requestedDate};
  }
  // An editor that stayed open while a draft was created still holds that draft's date.
  const isAlreadyCreated = stored.lastDate !== null && requestedDate <= stored.lastDate;
  const nextDate = isAlreadyCreated ? storedDate : requestedDate;
  const isUnchanged = nextDate === storedDate && frequency === stored.frequency;
  return {nextDate, anchorDate: isUnchanged ? stored.anchorDate : nextDate};
}

/** Creates a template, which `startRepeating` activates, or overwrites the template `id`. */
export function saveTemplate(
  database: Database,
  input: DraftInput & ScheduleInput,
  id?: number,
): Promise<SalesDocument> {
  return database.write(async session => {
    const {frequency, endDate} = input;
    const storedTemplate = id === undefined ? null : await findDocument(session, id);
    const stored = id === undefined ? null : await findSchedule(session, id);
    const dates = resolveDates(input.issueDate, frequency, storedTemplate?.issueDate, stored);
    const content: DraftInput = {...copyContent(input, dates.nextDate), kind: 'repeating'};
    const template = await storeDraft(session, await loadReferenceData(session), content, id);
    await storeSchedule(session, {
      id: template.id,
      frequency,
      endDate,
      anchorDate: dates.anchorDate,
      lastDate: stored?.lastDate ?? null,
      isActive: stored?.isActive ?? false,
    });
    return template;
  });
}

/** Creates the drafts of one template that are due, and returns their number. */
async function createDueDrafts(
  session: Session,
  reference: ReferenceData,
  schedule: Schedule,
): Promise<number> {
  const template = await loadDocument(session, schedule.id);
  const {endDate} = schedule;
  const lastDay = endDate !== null && endDate < session.today ? endDate : session.today;
  const {dates, nextDate} = listOccurrences(schedule, template.issueDate, lastDay);
  const lastDate = dates[dates.length - 1];
  if (lastDate === undefined) {
    return 0;
  }
  const firstId = await getNextId(session, invoices);
  const pricing = getCurrentPricing(reference);
  const drafts = dates.map((date, index) =>
    createDraft(
      firstId + index,
      {...copyContent(template, date), kind: 'invoice', originId: template.id},
      pricing,
      reference.business.currency,
    ),
  );
  const {issueDate, dueDate} = copyContent(template, nextDate);
  await storeDocuments(session, [{...template, issueDate, dueDate}, ...drafts]);
  await storeSchedule(session, {...schedule, lastDate});
  return drafts.length;
}

/** Creates the drafts of all active templates that are due, and returns their number. */
export async function createRepeatingDrafts(session: Session): Promise<number> {
  const dueRows = await session.db
    .select({schedule: invoiceSchedules})
    .from(invoiceSchedules)
    .innerJoin(invoices, eq(invoices.id, invoiceSchedules.id))
    .where(and(eq(invoiceSchedules.isActive, true), lte(invoices.issueDate, session.today)));
  let draftCount = 0;
  for (const {schedule} of dueRows) {
    draftCount += await createDueDrafts(session, await loadReferenceData(session), schedule);
  }
  return draftCount;
}

/**
 * Activates a template and returns the number of drafts that were due. After a pause it continues
 * from today, without the dates that passed meanwhile.
 */
export function startRepeating(database: Database, id: number): Promise<number> {
  return database.write(async session => {
    const template = await loadDocument(session, id);
    const schedule = requireValue(await findSchedule(session, id), `The schedule of ${id}`);
    assertDraftComplete(template);
    if (!schedule.isActive && schedule.lastDate !== null && template.issueDate < session.today) {
      const nextDate = getOccurrenceAfter(schedule, addDays(session.today, -1));
      const {issueDate, dueDate} = copyContent(template, nextDate);
      await storeDocuments(session, [{...template, issueDate, dueDate}]);
    }
    await storeSchedule(session, {...schedule, isActive: true});
    return createRepeatingDrafts(session);
  });
}

export function pauseRepeating(database: Database, id: number): Promise<void> {
  return database.write(async ({db}) => {
    await db.update(invoiceSchedules).set({isActive: false}).where(eq(invoiceSchedules.id, id));
  });
}
