import type {Rejection} from './statement';

const MAX_QUOTE_LENGTH = 60;

function quote(value: string): string {
  const text = value.replace(/\s+/g, ' ');
  return `“${text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text}”`;
}

/** Returns, in the user's words, why a line was left out. */
export function describeRejection({reason, value}: Rejection): string {
  const subject = value === '' ? 'It' : quote(value);
  switch (reason) {
    case 'missingDate':
      return 'It has no date';
    case 'invalidDate':
      return `${subject} is not a date`;
    case 'missingAmount':
      return 'It has no amount';
    case 'invalidAmount':
      return `${subject} is not an amount`;
    case 'zeroAmount':
      return `${subject} has an amount of zero`;
    case 'unknownDirection':
      return `${subject} doesn’t say whether money went in or out`;
    case 'otherCurrency':
      return `It is in ${value}, not in the currency of your books`;
    case 'pending':
      return `${subject} is still pending. It will be on a later statement`;
    case 'cancelled':
      return `${subject} was declined or cancelled`;
    case 'balanceLine':
      return `${subject} is a balance, not a transaction`;
    case 'notTransaction':
      return `${subject} is not a transaction`;
    case 'extraColumns':
      return `${subject} has more columns than the other lines`;
    case 'incompleteLine':
      return 'The file stops in the middle of this line. Download it again';
  }
}
