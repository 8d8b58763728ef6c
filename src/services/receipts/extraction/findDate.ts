import {groupBy} from '../../../utils/collections';
import {IsoDate, addDays, createIsoDate} from '../../../utils/dates';
import {clampValue} from '../../../utils/geometry';
import {foldText} from '../../../utils/text';
import {createLabelTest} from './labels';
import {TextRow, locateText} from './textRows';
import type {ExtractedField, ExtractionOptions} from './types';

/** Each month's names in English, German, French, Spanish, Italian and Dutch, without accents. */
const MONTH_NAMES = [
  'january januari janner janvier enero gennaio',
  'february februari fevrier febrero febbraio',
  'march marzo maerz mrz mars maart mrt',
  'april avril abril aprile',
  'mayo mai maggio mei',
  'june junio juin giugno',
  'july julio juillet luglio',
  'augustus aout agosto',
  'september septembre septiembre settembre',
  'october oktober octobre octubre ottobre',
  'november novembre noviembre',
  'december dezember decembre diciembre dicembre',
].map(names => names.split(' '));
const MONTH_PREFIXES = new Set(MONTH_NAMES.flat().map(name => name.slice(0, 3)));
const MONTH = `(?:${[...MONTH_PREFIXES].join('|')})[a-z]{0,7}`;
const GAP = String.raw`(?:[-/.,'’"\s]| de ){0,4}`;
/** A year is not part of a longer number or of a time, although a time can follow without a space. */
const YEAR = String.raw`20\d\d(?!:\d)|\d\d(?=\d\d?:\d\d|[^\d:]|$)`;
const NOT_A_PRICE = String.raw`(?!\d+[.,]\d\d(?!\d))`;
const SEPARATOR = ' ?[-/.,] ?';
const MIN_YEAR = 2000;

interface DateFormat {
  /** Its first group is the text before the date, and the next three are the date's parts. */
  pattern: RegExp;
  /** The positions of the day, month and year among the parts; 'locale' is DMY or MDY. */
  order: 'DMY' | 'MDY' | 'YMD' | 'locale';
  score: number;
}

function createFormat(source: string, order: DateFormat['order'], score: number): DateFormat {
  return {pattern: new RegExp(String.raw`(^|\D|:\d\d)${source}`, 'g'), order, score};
}

const DATE_FORMATS = [
  createFormat(String.raw`(20\d\d)${SEPARATOR}(\d\d?)${SEPARATOR}(\d\d?)`, 'YMD', 3),
  createFormat(String.raw`(\d\d?)[-/.](\d\d?)[-/.](${YEAR})`, 'locale', 2.5),
  createFormat(String.raw`(\d\d?)${SEPARATOR}(\d\d?)${SEPARATOR}(${YEAR})`, 'locale', 0.5),
  createFormat(String.raw`(\d\d?)(?:st|nd|rd|th|er)?${GAP}(${MONTH})${GAP}(${YEAR})`, 'DMY', 3),
  createFormat(
    String.raw`(${MONTH})${GAP}${NOT_A_PRICE}(\d\d?)(?:st|nd|rd|th)?${GAP}(${YEAR})`,
    'MDY',
    3,
  ),
  createFormat(String.raw`(\d\d)[ 17/](\d\d)[ 17/](20\d\d)(?!\d)`, 'locale', 0.5),
  // Eight digits without separators count only beside a date label or a time.
  createFormat(String.raw`(20\d\d)(\d\d)(\d\d)(?!\d)`, 'YMD', -1),
  createFormat(String.raw`(\d\d)(\d\d)(20\d\d)(?!\d)`, 'locale', -1),
];

const TIME_PATTERN = /\d:[0-5]\d/;
const hasDateLabel = createLabelTest('date datum fecha', 'data le');
const hasOtherDateLabel = createLabelTest(
  `expir valid until thru through return before due gultig umtausch jusqu hasta caduc scaden geldig
   since arriv checkin`,
  'exp bis ends',
);

interface Candidate {
  value: IsoDate;
  score: number;
  row: TextRow;
  start: number;
  end: number;
}

function parseDate(parts: string[], order: string): IsoDate | null {
  const [day = '', month = '', year = ''] = [...'DMY'].map(part => parts[order.indexOf(part)]);
  const monthNumber =
    Number(month) || MONTH_NAMES.findIndex(names => names.some(name => name.startsWith(month))) + 1;
  const yearNumber = year.length === 2 ? MIN_YEAR + Number(year) : Number(year);
  return createIsoDate(yearNumber, monthNumber, Number(day));
}

function listCandidates(row: TextRow, {dateOrder, today}: ExtractionOptions): Candidate[] {
  if (!/\d\d/.test(row.text)) {
    return [];
  }
  // The receipt can come from a time zone that is a day ahead.
  const latestDate = addDays(today, 1);
  const text = foldText(row.text)
    .replace(/o(?=\d[-/.])|(?<=[-/.]\d?)o(?=[\d/.-])/g, '0')
    .replace('0ct', 'oct');
  return DATE_FORMATS.flatMap(({pattern, order, score}) =>
    [...text.matchAll(pattern)].flatMap(({0: match, 1: prefix = '', index, ...groups}) => {
      const parts = [groups[2] ?? '', groups[3] ?? '', groups[4] ?? ''];
      const orders =
        order === 'locale' ? [dateOrder, dateOrder === 'DMY' ? 'MDY' : 'DMY'] : [order];
      const dates = orders.map(candidateOrder => parseDate(parts, candidateOrder));
      const value = dates.find(date => date !== null && date <= latestDate);
      if (!value) {
        return [];
      }
      const start = index + prefix.length;
      const end = index + match.length;
      const isInCode =
        /\d[-/.]$/.test(text.slice(0, start)) || /^[-/.]\d+(?![\d:])/.test(text.slice(end));
      const contextScore =
        (TIME_PATTERN.test(text) ? 1.5 : 0) +
        (hasDateLabel(row.label) ? 1 : 0) -
        (hasOtherDateLabel(row.label) ? 2.5 : 0) -
        (isInCode ? 2.5 : 0) -
        (value === dates[0] ? 0 : 1);
      return {value, score: score + contextScore, row, start, end};
    }),
  );
}

/** Returns the date of the purchase. A date after `options.today` is never one. */
export function findDate(
  rows: TextRow[],
  options: ExtractionOptions,
): ExtractedField<IsoDate> | null {
  const candidates = rows
    .flatMap(row => listCandidates(row, options))
    .sort((left, right) => right.score - left.score);
  const [best, rival] = [...groupBy(candidates, ({value}) => value).values()]
    .flatMap(group => {
      const isRepeated = new Set(group.map(({row}) => row)).size > 1;
      return group.slice(0, 1).map(first => ({...first, score: first.score + Number(isRepeated)}));
    })
    .sort((left, right) => right.score - left.score);
  if (!best || best.score < 0) {
    return null;
  }
  const isContested = rival !== undefined && best.score - rival.score < 1;
  return {
    value: best.value,
    confidence: clampValue(0.45 + 0.12 * best.score, 0, isContested ? 0.55 : 0.98),
    box: locateText(best.row, best.start, best.end),
  };
}
