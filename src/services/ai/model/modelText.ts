// Turns a payee or a question into the model's input. The trainer uses the same functions.
import {foldText} from '../../../utils/text';
import {CONTEXT_LENGTH} from './modelLayout';

/** Leaves room for the two tokens that the runtime adds. */
const MAX_TEXT_LENGTH = CONTEXT_LENGTH - 2;
/** Initials joined by an ampersand ("B & Q"), or a run of letters, digits and apostrophes. */
const CHUNK = /\b[a-z]{1,2} ?& ?[a-z]\b|[\p{L}\p{M}\d'’]+/giu;
const IGNORED_CHARACTERS = /[ &'’]/g;
const DIGIT = /\d/;
const SHORT_NAME_WITH_DIGIT = /^([a-z]\d|\d[a-z])$/;
/** A name that runs into a store number: "SHELL0412". */
const NAME_BESIDE_NUMBER = /^\d*([a-z]{3,})\d*$/;

export interface Word {
  /** As the user or the bank wrote it. */
  text: string;
  /** In lower case, without accents and punctuation. */
  key: string;
  isBeforeNumber: boolean;
}

function getWordKey(chunk: string): string | undefined {
  const key = foldText(chunk).replace(IGNORED_CHARACTERS, '');
  return !DIGIT.test(key) || SHORT_NAME_WITH_DIGIT.test(key)
    ? key
    : NAME_BESIDE_NUMBER.exec(key)?.[1];
}

/** Returns the words of `text`, without numbers and references. */
export function splitWords(text: string): Word[] {
  const chunks = text.slice(0, MAX_TEXT_LENGTH).match(CHUNK) ?? [];
  return chunks.flatMap((chunk, index) => {
    const key = getWordKey(chunk);
    const isBeforeNumber = DIGIT.test(chunk + (chunks[index + 1] ?? ''));
    return key ? {text: chunk, key, isBeforeNumber} : [];
  });
}

export function normaliseText(text: string): string {
  return splitWords(text)
    .map(word => word.key)
    .join(' ')
    .slice(0, MAX_TEXT_LENGTH);
}
