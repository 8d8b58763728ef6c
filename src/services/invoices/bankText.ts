// Finds invoice numbers and customer names in the text of a bank line.
import {parsePayee} from '../../utils/payee';
import {foldText} from '../../utils/text';
import {isDuplicatePayee} from '../transactions/duplicateCriteria';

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
  const keys: string[] = [];
  for (let length = Math.min(MAX_NUMBER_TOKEN_COUNT, tokens.length); length > 0; length--) {
    for (let end = length; end <= tokens.length; end++) {
      if (/\d/.test(tokens[end - 1] ?? '')) {
        keys.push(tokens.slice(end - length, end).join(' '));
      }
    }
  }
  return keys;
}

export function namesCustomer(text: string, customerName: string): boolean {
  const {normPayee} = parsePayee(customerName);
  const tokens = splitTokens(text);
  const nameTokens = splitTokens(normPayee);
  return (
    nameTokens.length > 0 &&
    (nameTokens.every(token => tokens.includes(token)) ||
      isDuplicatePayee(parsePayee(text).normPayee, normPayee))
  );
}
