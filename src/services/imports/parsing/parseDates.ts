import {IsoDate, addDays, createIsoDate, getDayNumber} from '../../../utils/dates';
import {foldText} from '../../../utils/text';
import {memoise} from '../../../utils/memoise';
import {countWhere, findBest} from '../iteration';
import type {FileDateOrder} from '../statement';

/** Each month's name prefixes, without accents, in the languages that banks export. */
const MONTH_PREFIXES = [
  'jan ene gen sty led tammi oca ian янв',
  'feb fev lut uno helmi sub фев',
  'mar mrz mrt maa maer bre мар',
  'apr avr abr kwi dub huhti nis апр',
  'may mai mei mag maj kve touko мая маи',
  'jun juin giu cze cervn kesa haz iun июн',
  'jul juil lug lip cervenc heina tem iul июл',
  'aug aou ago sie srp elo agu авг',
  'sep set wrz zar syys eyl sze сен',
  'oct okt ott out paz rij loka eki окт',
  'nov lis marras kas noi ноя',
  'dec dez dic des gru pro joulu ara дек',
].flatMap((prefixes, index) => prefixes.split(' ').map(prefix => ({prefix, month: index + 1})));

/** Weekdays, ordinal suffixes, prepositions and the units of CJK dates. */
const FILLER_WORD =
  /^((mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|mo|di|mi|do|fr|sa|so|st|nd|rd|th|er|of|de|del|at|kl|uhr|r|г|[年月日년월일])$/;
const TIME =
  /(t|\b)\d{1,2}:\d\d(:\d\d([.,]\d+)?)?( ?[ap]\.?m\.?)?( ?(z|[a-z]{1,3}t|utc)\b)?( ?[+-]\d\d?(:?\d\d)?\b)?/;
const TOKEN = /\d+|[^\d\s./,'’()_–-]+/g;
const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)(?:$|[T ]\d)/;
/** YYYYMMDD, with the optional time and zone of OFX. */
const COMPACT_DATE =
  /^((?:19|20)\d\d)(0[1-9]|1[0-2])(\d\d)(?:[T ]?\d{4,9}(?:\.\d+)?)?Z? ?(?:\[.*|[+-]\d{4})?$/;
const UNSEPARATED_DATE = /^(\d\d?)(\d\d)(\d{4}|\d\d)$/;
const SPREADSHEET_SERIAL = /^[345]\d{4}(\.\d+)?$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const MAX_DATE_LENGTH = 48;
const FIRST_YEAR = 1970;
const LAST_YEAR = 2099;
const YEAR_DAY_COUNT = 366;

/** The date that a text gives under each order; null where it is no date in that order. */
export type DateReadings = Record<FileDateOrder, IsoDate | null>;

function createDate(yearText: string, month: string | number, day: string): IsoDate | null {
  const shortYear = Number(yearText);
  const century = shortYear + 1900 >= FIRST_YEAR ? 1900 : 2000;
  const year = yearText.length <= 2 ? century + shortYear : shortYear;
  const isPlausible = year >= FIRST_YEAR && year <= LAST_YEAR;
  return isPlausible ? createIsoDate(year, Number(month), Number(day)) : null;
}

function createFixedReadings(date: IsoDate | null): DateReadings {
  return {DMY: date, MDY: date, YMD: date};
}

function readNumbers([first = '', second = '', third = '']: string[]): DateReadings {
  if (first.length === 4) {
    return createFixedReadings(createDate(first, second, third));
  }
  return {
    DMY: createDate(third, second, first),
    MDY: createDate(third, first, second),
    YMD: first.length === 2 && third.length <= 2 ? createDate(first, second, third) : null,
  };
}

function findMonth(word: string): number | undefined {
  const matches = MONTH_PREFIXES.filter(({prefix}) => word.startsWith(prefix));
  return findBest(matches, ({prefix}) => prefix.length)?.month;
}

/** Returns the readings of a date in any usual spelling, or null when `text` has no date's form. */
export function readDate(text: string): DateReadings | null {
  const yearFirstMatch = ISO_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (yearFirstMatch) {
    return readNumbers(yearFirstMatch.slice(1));
  }
  if (text.length > MAX_DATE_LENGTH) {
    return null;
  }
  const tokens = foldText(text).replace(TIME, ' ').match(TOKEN) ?? [];
  const numbers = tokens.filter(token => !Number.isNaN(Number(token)));
  const words = tokens.filter(token => !numbers.includes(token) && !FILLER_WORD.test(token));
  if (words.length === 0) {
    // Numbers after a date with a full year are a time written with dots.
    const hasTime = numbers.length > 4 && numbers.length < 7 && numbers[2]?.length === 4;
    return numbers.length === 3 || hasTime ? readNumbers(numbers) : null;
  }
  const month = words.length === 1 && numbers.length === 2 ? findMonth(words[0] ?? '') : undefined;
  if (month === undefined) {
    return null;
  }
  const [first = '', second = ''] = numbers;
  return createFixedReadings(
    first.length === 4 ? createDate(first, month, second) : createDate(second, month, first),
  );
}

/** Also reads the bare numbers that are dates only in a column known to hold dates. */
function readDateOrNumber(text: string): DateReadings | null {
  const readings = readDate(text);
  if (readings) {
    return readings;
  }
  if (SPREADSHEET_SERIAL.test(text)) {
    return createFixedReadings(addDays(SPREADSHEET_EPOCH, Math.floor(Number(text))));
  }
  const match = UNSEPARATED_DATE.exec(text);
  return match && readNumbers(match.slice(1));
}

export function isValidDate(readings: DateReadings | null): boolean {
  return Boolean(readings && (readings.DMY ?? readings.MDY ?? readings.YMD));
}

export type DateReader = (text: string) => DateReadings | null;

/** Returns a reader for the values of a date field, which reads each distinct text once. */
export function createDateReader(): DateReader {
  return memoise(readDateOrNumber);
}

function measureDaySpan(readings: DateReadings[], order: FileDateOrder): number {
  const dates = readings.flatMap(reading => reading[order] ?? []).sort();
  return getDayNumber(dates.at(-1) ?? '') - getDayNumber(dates[0] ?? '');
}

/** Decides the order of day, month and year from all of a column's `texts`. */
export function detectDateOrder(
  texts: string[],
  readDateText: DateReader,
  localeOrder: FileDateOrder,
): {dateOrder: FileDateOrder; isAmbiguous: boolean} {
  const variableTexts = [...new Set(texts)].filter(text => {
    const reading = readDateText(text);
    return reading && (reading.DMY !== reading.MDY || reading.DMY !== reading.YMD);
  });
  const readings = variableTexts.flatMap(text => readDateText(text) ?? []);
  const dayFirstCount = countWhere(readings, ({DMY, MDY}) => DMY && !MDY);
  const monthFirstCount = countWhere(readings, ({DMY, MDY}) => MDY && !DMY);
  const isDotted = variableTexts.some(text => /^\d\d?\. ?\d\d?\./.test(text));
  const defaultOrder = isDotted ? 'DMY' : localeOrder;
  const majorityOrder = dayFirstCount > monthFirstCount ? 'DMY' : 'MDY';
  const dateOrder = dayFirstCount === monthFirstCount ? defaultOrder : majorityOrder;

  // In 27-03-01, 27-03-15 the last number is the day: as years they would be implausibly far apart.
  if (readings.length > 1 && readings.every(reading => reading.YMD)) {
    const daySpan = measureDaySpan(readings, dateOrder);
    if (!(daySpan < YEAR_DAY_COUNT || daySpan < 2 * measureDaySpan(readings, 'YMD'))) {
      return {dateOrder: 'YMD', isAmbiguous: true};
    }
  }
  const isContradictory = dayFirstCount > 0 && monthFirstCount > 0;
  const isUndecided =
    dayFirstCount + monthFirstCount === 0 &&
    !isDotted &&
    readings.some(({DMY, MDY}) => DMY !== MDY);
  return {dateOrder, isAmbiguous: isContradictory || isUndecided};
}
