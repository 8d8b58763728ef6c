// Removes an opening clause that only says why the owner asks: "I'm doing my paperwork, what was…".
import {DETERMINERS} from './neutralWords';
import {Token, hasCue} from './tokens';
import {createWordSet} from './words';

const QUESTION_START = /^(how|what|which|who|where|why|need|want|show|tell|give|can|could)\b/;
const MOTIVE =
  /\b(i am|we are|i (can|do) not|(i|we) have (got|to|a)|sorry (to|for|if)|gotta|trying|hope|wants|needs|asked|asking)\b/;
const ADVISERS = createWordSet('accountant bookkeeper');
/** An unknown word after one of these may be a name or a condition, as in "I am on the loft job". */
const PREPOSITIONS = createWordSet('at on in from with about during using');
/** These refer to something in the lead-in, which must then be understood. */
const BACK_REFERENCES = createWordSet('there that those it them they their he him his she her');

function isPossibleName(tokens: Token[], index: number): boolean {
  const previous = tokens
    .slice(0, index)
    .filter(({key}) => !DETERMINERS.has(key))
    .at(-1);
  const isCapitalised = index > 0 && /^\p{Lu}\p{Ll}/u.test(tokens[index]?.text ?? '');
  return isCapitalised || PREPOSITIONS.has(previous?.key ?? '');
}

function isLeadIn(tokens: Token[]): boolean {
  const isRemovable = (token: Token, index: number): boolean =>
    token.kind === 'unknown'
      ? !isPossibleName(tokens, index)
      : token.kind === 'neutral' ||
        ADVISERS.has(token.key) ||
        hasCue(token, 'neutral', 'and', 'continuation', 'forecast');
  return MOTIVE.test(tokens.map(({key}) => key).join(' ')) && tokens.every(isRemovable);
}

/** Returns whether `tokens` state their own scope, so that no lead-in can have narrowed it. */
function isSelfContained(tokens: Token[]): boolean {
  const hasScope = tokens.some(
    token => token.kind === 'period' || hasCue(token, 'balance', 'owed', 'late'),
  );
  return hasScope && !tokens.some(({key}) => BACK_REFERENCES.has(key));
}

/** Returns `tokens` without their longest lead-in, or unchanged when they have none. */
export function removeLeadIn(tokens: Token[]): Token[] {
  const questions = tokens.flatMap(({key}, index) =>
    QUESTION_START.test(key) && isLeadIn(tokens.slice(0, index)) ? [tokens.slice(index)] : [],
  );
  return questions.filter(isSelfContained).at(-1) ?? tokens;
}
