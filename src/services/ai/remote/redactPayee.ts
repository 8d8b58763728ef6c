import {parsePayee} from '../../../utils/payee';

const MAX_PAYEE_LENGTH = 60;
const IBAN = /\b[A-Z]{2}\d{2}(?: ?[A-Z]{4})?(?: ?\d{1,4}){2,}/gi;
/** Marks an amount, an account or card number, a reference or an email address. */
const PRIVATE_CHARACTERS = /[\p{N}\p{Sc}@]|x{3}/iu;
/** Currencies and labels, which are left over once their numbers are gone. */
const LABEL =
  /^(gbp|usd|eur|cad|aud|nzd|chf|a\/c|acc|acct|account|iban|bsb|sort|code|card|ending|no|nr|amount|amt|bal|balance)[.:]*$/i;
const LETTER = /\p{L}/u;

/** Returns the part of a bank's text that may leave the device. It is empty when there is none. */
export function redactPayee(payee: string): string {
  const words = parsePayee(payee.replace(IBAN, ' ')).displayPayee.split(/\s+/);
  const nameWords = words.filter(
    (word, index) => !PRIVATE_CHARACTERS.test(word) && !(index > 0 && LABEL.test(word)),
  );
  const name = nameWords.join(' ').slice(0, MAX_PAYEE_LENGTH).trim();
  return LETTER.test(name) ? name : '';
}
