// The merchant is the row of the heading that looks most like a name. No list of merchants is used.
import {clampValue} from '../../../utils/geometry';
import {getMedian} from './estimateSlope';
import {sumEvidence} from './evidence';
import {
  hasAddressWord,
  hasLegalForm,
  hasTradeWord,
  isAddress,
  isBoilerplate,
  isNumberedName,
  isSlogan,
} from './headingText';
import {createLabel} from './labels';
import {CELL_SEPARATOR, TextRow, locateText} from './textRows';
import type {ExtractedField} from './types';

const HEADING_ROW_COUNT = 10;
const FIRST_POSITION_SCORE = 3;
const MIN_SCORE = 0.5;
const MENTION_SCORE = 2.4;
/** Tills print the name in double height; this allows for loose boxes around the other rows. */
const LARGE_PRINT_RATIO = 1.6;

const GREETING_PATTERN =
  /^.*?(?:welcome ?to|(?:own(?:ed)?|operated|managed) by|thanks?(?: ?you)? ?for ?(?:shopping|dining|visiting|choosing|eating)(?: ?(?:at|with))?|willkommen (?:bei|im|in)|bienvenue (?:chez|au|à|a)|bienvenidos? a|benvenuti (?:da|a)|welkom bij)\W*/i;
/** Matches from a branch number, a registration number or a phone number to the end. */
const SUFFIX_PATTERN =
  /(\p{L}[^\p{L}\d]*?)(?:(?:store ?)?#|[(<]\s*[a-z]{0,3} ?\d|\(co\b|\b(?:tel|phone)\b|\d{4}|\.com\b).*$/iu;

const PRICE_PATTERN = /\s[$£€]?\d+[.,]\d\d(?: +\w)?$/;
const REGISTRATION_PATTERN = /\(\s*\w{0,2}\d{5}|\d{5}-\w\b|(?:co|company|reg)\W*no/i;
const DOMAIN_PATTERN =
  /\b(?:www ?\.? ?)?([a-z][a-z-]{2,})(?: ?\. ?(?:com|co\.uk)|\.(?:de|fr|es|it|nl))\b/i;
/** The row after one of these names the customer. */
const CUSTOMER_LABEL_PATTERN =
  /^(?:bill(?:ed)?|sold|ship|deliver|invoice) to\W*$|^(?:customer|kunde|client|cliente|klant) ?:$/i;
/** A US state and ZIP code, which SUFFIX_PATTERN would take for a branch number. */
const ZIP_CODE_PATTERN = /\b[A-Z]{2},? \d{5}(?:-\d{4})?$/;

/** Social networks, survey sites, and the rest of "Thank you for shopping with us". */
const NON_MERCHANT_PATTERN = /facebook|twitter|instagram|^tell|^talk|listens|^us\b|^our\b/i;

interface Candidate {
  name: string;
  row: TextRow;
  score: number;
}

/** Returns the name in the row's widest cell or, when its cells adjoin, in the whole row. */
function readName({cells, height}: TextRow): string {
  const widestCell = cells.reduce((widest, cell) => (cell.box[2] > widest.box[2] ? cell : widest));
  const isContinuous = cells.every(({box: [x]}, index) => {
    const [previousX = x, , previousWidth = 0] = cells[index - 1]?.box ?? [];
    return x - previousX - previousWidth < 1.5 * height;
  });
  return (isContinuous ? cells : [widestCell])
    .map(({text}) => text)
    .join(CELL_SEPARATOR)
    .replace(GREETING_PATTERN, '')
    .replace(/^[^\p{L}\d]+/u, '')
    .replace(SUFFIX_PATTERN, '$1')
    .replace(/[^\p{L}\d.)%+]+$/u, '');
}

/** Returns 1 for printed words, and less for the fragments that a logo is misread as. */
function getLegibility(name: string): number {
  const words = name.replace(/^\d-|(?<=\p{L}{4}) \d\d?$/u, '').split(/\s+/);
  const legibleWords = words.filter(
    word =>
      /^[\p{L}&(][-\p{L}'’./,&()%!]*$/u.test(word) &&
      !/^\p{Ll}+\p{Lu}|\.\./u.test(word) &&
      (word.length > 2 || /^[A-Z&]+$|^[A-Z][a-z]$|^(?:of|de|la|le|du|di)$/.test(word)),
  );
  return legibleWords.join('').length / words.join('').length;
}

/** Scores how much `name`, read from `row`, looks like a merchant's, whatever its position. */
function scoreName(name: string, row: TextRow, rows: TextRow[]): number {
  const label = createLabel(name);
  const index = rows.indexOf(row);
  const previousText = rows[index - 1]?.text ?? '';
  const nextText = rows[index + 1]?.text ?? '';
  const prefix = label.letters.slice(0, 8);
  const isRepeated =
    prefix.length >= 3 &&
    rows.some(
      other => other !== row && other.label.letters.includes(prefix) && !isAddress(other.text),
    );
  const isUnconfirmed = !isRepeated && !name.includes('&');
  const isCompany = hasLegalForm(label);
  const isParenthesised = row.text.startsWith('(');
  return sumEvidence([
    [isCompany, 3],
    [isCompany && REGISTRATION_PATTERN.test(row.text + nextText), 1.5],
    [isRepeated, 1.5],
    [GREETING_PATTERN.test(row.text), 1],
    [previousText !== '' && previousText.replace(GREETING_PATTERN, '') === '', 2],
    [CUSTOMER_LABEL_PATTERN.test(previousText), -6],
    [hasTradeWord(label), 0.7],
    [isAddress(nextText), 0.5],
    [isParenthesised, -1],
    [isUnconfirmed && label.letters.length < 4, -1.5],
    [isUnconfirmed && label.letters.length < 3, -2],
    [!isRepeated && /^\p{Ll}/u.test(name), -2],
    [hasAddressWord(label) && index > 1, -2],
    [!isCompany && isSlogan(name), -2],
  ]);
}

/** Scores a row by its height relative to the other rows, and by its legibility. */
function scorePrint(heightRatio: number, legibility: number): number {
  const isLargePrint = heightRatio > LARGE_PRINT_RATIO && legibility === 1;
  return clampValue(heightRatio - 1, 0, 1) + Number(isLargePrint) - 6 * (1 - legibility);
}

/** Lists the rows above the first price. Each name or address lowers the score of those after it. */
function listHeadingNames(rows: TextRow[]): Candidate[] {
  const textHeight = getMedian(rows.map(({height}) => height));
  const candidates: Candidate[] = [];
  let positionScore = FIRST_POSITION_SCORE;
  for (const [index, row] of rows.slice(0, HEADING_ROW_COUNT).entries()) {
    if (index > 1 && PRICE_PATTERN.test(row.text)) {
      break;
    }
    const name = readName(row);
    const label = createLabel(name);
    const nextText = rows[index + 1]?.text ?? '';
    if (label.letters.length < 2 || /\d[.,/]\d\d|:/.test(name) || isBoilerplate(name, nextText)) {
      continue;
    }
    const isExempt = hasLegalForm(label) || (index === 0 && isNumberedName(name, nextText));
    if (!isExempt && (isAddress(name) || ZIP_CODE_PATTERN.test(row.text))) {
      // An address above every name counts once, however many rows it has.
      positionScore = candidates.length === 0 ? FIRST_POSITION_SCORE - 1.5 : positionScore - 1.5;
      continue;
    }
    const legibility = getLegibility(name);
    const printScore = scorePrint(row.height / textHeight, legibility);
    candidates.push({name, row, score: positionScore + printScore + scoreName(name, row, rows)});
    const isName = legibility > 0.7 && label.letters.length > 3 && !isSlogan(name);
    positionScore -= isName ? 1.2 : 0.1;
  }
  return candidates;
}

/** Returns names from a web address or a closing greeting, for receipts with an illegible logo. */
function listMentions(rows: TextRow[]): Candidate[] {
  return rows.flatMap(row => {
    const name = GREETING_PATTERN.test(row.text)
      ? readName(row)
      : DOMAIN_PATTERN.exec(row.text)?.[1];
    const isName = name !== undefined && name.length > 2 && getLegibility(name) === 1;
    return isName && !isBoilerplate(name) && !NON_MERCHANT_PATTERN.test(name)
      ? {name, row, score: MENTION_SCORE}
      : [];
  });
}

/** Turns "PAPER CO" into "Paper Co" and "A L D I" into "Aldi". Abbreviations keep their capitals. */
function formatName(name: string): string {
  const spacedName = name.replace(/\s+/g, ' ');
  const joinedName = /^(?:\p{L}\.? ){2,}\p{L}$/u.test(spacedName)
    ? spacedName.replace(/[. ]/g, '')
    : spacedName;
  if (/\p{Lu}.*\p{Ll}/u.test(joinedName) || joinedName.length <= 3) {
    return joinedName;
  }
  return joinedName.replace(/\p{L}[\p{L}'’]*/gu, word =>
    /^(?!LTD)[B-DF-HJ-NP-TV-XZ]+$/.test(word)
      ? word
      : word.charAt(0).toUpperCase() + word.slice(1).toLowerCase(),
  );
}

export function findMerchant(rows: TextRow[]): ExtractedField<string> | null {
  const [best] = [...listHeadingNames(rows), ...listMentions(rows)].sort(
    (left, right) => right.score - left.score,
  );
  if (!best || best.score < MIN_SCORE) {
    return null;
  }
  const start = Math.max(0, best.row.text.indexOf(best.name));
  return {
    value: formatName(best.name),
    confidence: clampValue(0.27 + 0.12 * best.score, 0, 0.97),
    box: locateText(best.row, start, start + best.name.length),
  };
}
