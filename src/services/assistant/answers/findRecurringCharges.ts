import {sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../../database/bulk';
import type {Session} from '../../../database/database';
import {transactions} from '../../../database/schema';
import {IsoDate, addMonths, countDaysBetween} from '../../../utils/dates';

export interface Charge {
  transactionId: number;
  date: IsoDate;
  amount: number;
}

export interface RecurringCharge {
  name: string;
  cadence: 'weekly' | 'monthly' | 'quarterly' | 'yearly';
  latest: Charge;
  /** The last charge at the earlier price and the first at the present one, if the price changed. */
  priceChange: {before: Charge; after: Charge} | null;
}

const CADENCES = [
  {cadence: 'weekly', minDays: 6, maxDays: 8, minChargeCount: 4},
  {cadence: 'monthly', minDays: 25, maxDays: 36, minChargeCount: 3},
  {cadence: 'quarterly', minDays: 83, maxDays: 99, minChargeCount: 3},
  {cadence: 'yearly', minDays: 355, maxDays: 375, minChargeCount: 2},
] as const;
const HISTORY_MONTH_COUNT = 25;
/** More charges than weekly ones make in the history are everyday purchases. */
const MAX_CHARGE_COUNT = 115;
const MIN_REGULAR_SHARE = 0.75;
const MAX_CHANGE_SHARE = 0.5;
/** A charge has ended when it is this many intervals overdue. */
const MAX_INTERVAL_COUNT = 1.5;

/** Returns the pattern of `charges` (oldest first) if they are regular, steady and still running. */
function detectRecurrence(name: string, charges: Charge[], asOf: IsoDate): RecurringCharge | null {
  const steps = charges.flatMap((after, index) => {
    const before = charges[index - 1];
    return before ? [{before, after, dayCount: countDaysBetween(before.date, after.date)}] : [];
  });
  const changes = steps.filter(({before, after}) => before.amount !== after.amount);
  const latest = charges.at(-1);
  if (latest === undefined || changes.length > steps.length * MAX_CHANGE_SHARE) {
    return null;
  }
  const match = CADENCES.find(({minDays, maxDays, minChargeCount}) => {
    const regularSteps = steps.filter(({dayCount}) => dayCount >= minDays && dayCount <= maxDays);
    return (
      charges.length >= minChargeCount &&
      countDaysBetween(latest.date, asOf) <= maxDays * MAX_INTERVAL_COUNT &&
      regularSteps.length >= steps.length * MIN_REGULAR_SHARE
    );
  });
  return match ? {name, cadence: match.cadence, latest, priceChange: changes.at(-1) ?? null} : null;
}

/** Finds the payees that charge a steady amount at regular intervals, dearest first. */
export async function findRecurringCharges(
  session: Session,
  asOf: IsoDate,
  filter: {categoryIds: (number | null)[]; normPayees?: string[]},
): Promise<RecurringCharge[]> {
  const {id, date, amount, direction, categoryId, normPayee, displayPayee} = transactions;
  const categoryIds = filter.categoryIds.map(value => value ?? 0);
  const payees = await selectRows(
    session,
    {
      name: sql<string>`min(${displayPayee})`,
      charges: sql<
        [number, IsoDate, number][]
      >`json_group_array(json_array(${id}, ${date}, ${amount}))`,
    },
    sql`${transactions} where ${direction} = 'out'
      and ${date} between ${addMonths(asOf, -HISTORY_MONTH_COUNT)} and ${asOf}
      and ${isInList(sql`coalesce(${categoryId}, 0)`, categoryIds)}
      and ${filter.normPayees ? isInList(normPayee, filter.normPayees) : sql`true`}
      group by ${normPayee} having count(*) between 2 and ${MAX_CHARGE_COUNT}
        and count(distinct ${amount}) <= (count(*) + 1) / 2`,
  );
  return payees
    .flatMap(({name, charges}) => {
      const sortedCharges = charges
        .map(row => ({transactionId: row[0], date: row[1], amount: row[2]}))
        .sort((left, right) => countDaysBetween(right.date, left.date));
      return detectRecurrence(name, sortedCharges, asOf) ?? [];
    })
    .sort((left, right) => right.latest.amount - left.latest.amount);
}
