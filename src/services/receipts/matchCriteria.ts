import {getPayeeTokens, parsePayee} from '../../utils/payee';

/** A bank books a card payment on the day of the receipt or up to this many days later. */
export const MAX_POSTING_DELAY_DAYS = 5;

const MIN_NAME_LENGTH = 3;

/** Returns whether a bank line's `normPayee` names `merchant`, also with its spaces removed. */
export function isSameMerchant(merchant: string, normPayee: string): boolean {
  const merchantTokens = [...getPayeeTokens(parsePayee(merchant).normPayee)];
  const payeeTokens = [...getPayeeTokens(normPayee)];
  return containsName(payeeTokens, merchantTokens) || containsName(merchantTokens, payeeTokens);
}

/** Returns whether `tokens` contain the first distinctive word of `nameTokens`. */
function containsName(tokens: string[], nameTokens: string[]): boolean {
  const name = nameTokens.find(token => token !== 'the') ?? '';
  return tokens.some(token =>
    name.length > MIN_NAME_LENGTH ? token.startsWith(name) : token === name,
  );
}
