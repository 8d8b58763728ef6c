import type {Database} from '../../database/database';
import {business} from '../../database/schema';
import type {Business} from '../../types';
import type {IsoDate} from '../../utils/dates';

export class LockedPeriodError extends Error {
  constructor(
    readonly date: IsoDate,
    readonly lockDate: IsoDate,
  ) {
    super(`date ${date} is on or before lockDate ${lockDate}`);
  }
}

export function isDateLocked({lockDate}: Pick<Business, 'lockDate'>, date: IsoDate): boolean {
  return lockDate !== null && date <= lockDate;
}

export function assertDateUnlocked({lockDate}: Pick<Business, 'lockDate'>, date: IsoDate): void {
  if (lockDate !== null && date <= lockDate) {
    throw new LockedPeriodError(date, lockDate);
  }
}

/** Locks everything dated on or before `lockDate`, which cannot be in the future. Null unlocks. */
export function setLockDate(database: Database, lockDate: IsoDate | null): Promise<void> {
  return database.write(async ({db, today}) => {
    if (lockDate !== null && lockDate > today) {
      throw new RangeError(`lockDate must not be after ${today}, received ${lockDate}`);
    }
    await db.update(business).set({lockDate});
  });
}
