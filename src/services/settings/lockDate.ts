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
