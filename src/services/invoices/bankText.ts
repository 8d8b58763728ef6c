// Finds invoice numbers and customer names in the text of a bank line.
import {getPayeeTokens, parsePayee} from '../../utils/payee';
import {foldText} from '../../utils/text';

/** The words of a bank line or of a customer's name, prepared for many comparisons. */
export interface NameWords {
  /** Every word, including those of a payment reference. */
  allWords: Set<string>;
  /** The words that name the payee, without bank boilerplate and legal suffixes. */
  payeeWords: string[];
}

/** A customer may pay this many days before the date of an invoice. */
export const ADVANCE_DAY_COUNT = 60;

const MAX_NUMBER_TOKEN_COUNT = 5;

/** Splits into runs of letters and of digits, so that "INV-0043" and "Invoice 43" are equal. */
function splitTokens(text: string): string[] {
  return (foldText(text).match(/\p{L}+|\d+/gu) ?? []).map(token =>
    token === 'invoice' ? 'inv' : token.replace(/^0+(?=\d)/, ''),
  );
}

/** Returns the form in which `listNumberKeys` finds a document number. */
export function getNumberKey(number: string): string {
  return splitTokens(number).join(' ');
}

/** Returns every run of tokens in `text` that could be a document number, longest first. */
export function listNumberKeys(text: string): string[] {
  const tokens = splitTokens(text);
  const ends = tokens.flatMap((token, index) => (/^\d/.test(token) ? index + 1 : []));
  const keys: string[] = [];
  for (let length = MAX_NUMBER_TOKEN_COUNT; length > 0; length--) {
    for (const end of ends) {
      if (end >= length) {
        keys.push(tokens.slice(end - length, end).join(' '));
      }
    }
  }
  return keys;
}

export function parseNameWords(text: string): NameWords {
  const payeeWords = [...getPayeeTokens(parsePayee(text).normPayee)];
  return {payeeWords, allWords: new Set([...payeeWords, ...splitTokens(text)])};
}

function containsName(container: NameWords, {payeeWords}: NameWords): boolean {
  return payeeWords.length > 0 && payeeWords.every(word => container.allWords.has(word));
}

/** Returns whether a bank line holds the customer's name, or a shortened form of it. */
export function namesCustomer(bankLine: NameWords, customer: NameWords): boolean {
  return containsName(bankLine, customer) || containsName(customer, bankLine);
}
