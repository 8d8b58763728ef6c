// Some statements write "04 Mar" in each row, and the year only in the period above the table.
import type {IsoDate} from '../../../utils/dates';
import {memoise} from '../../../utils/memoise';
import {DateReader, createDateReader} from '../parsing/parseDates';
import type {FileDateOrder} from '../statement';
import type {CsvRecord} from './tokeniseCsv';

const FULL_DATE = /\d{4}-\d\d-\d\d|(?:\d\d?[-/. ]+[^\s/.-]{1,9}|[a-z]{3,9} \d\d?)[-/., ]+\d{4}/gi;

/** Returns a date reader that also reads a day and month that occur once in the titles' period. */
export function createPeriodDateReader(titleRecords: CsvRecord[]): DateReader {
  const readDate = createDateReader();
  const periodTexts = titleRecords
    .map(({cells}) => cells.join('|').match(FULL_DATE) ?? [])
    .find(texts => texts.length === 2);
  if (!periodTexts) {
    return readDate;
  }

  function completeDate(text: string, order: FileDateOrder): IsoDate | null {
    const [start, end] = (periodTexts ?? []).map(periodText => readDate(periodText)?.[order]);
    if (!start || !end) {
      return null;
    }
    const dates: IsoDate[] = [];
    for (let year = Number(start.slice(0, 4)); year <= Number(end.slice(0, 4)); year++) {
      const date = readDate(`${text} ${year}`)?.[order];
      if (date && date >= start && date <= end) {
        dates.push(date);
      }
    }
    return dates.length === 1 ? (dates[0] ?? null) : null;
  }

  return memoise(text => {
    const readings = readDate(text);
    if (readings) {
      return readings;
    }
    const DMY = completeDate(text, 'DMY');
    const MDY = completeDate(text, 'MDY');
    return DMY || MDY ? {DMY, MDY, YMD: null} : null;
  });
}
