import type {DateOrder} from '../../../platform/locale';
import {getMinorDigits} from '../../../utils/money';
import type {ParseSettings} from '../statement';
import {detectCardSign} from './detectSign';
import {detectDecimalSeparator} from './parseAmounts';
import {detectDateOrder} from './parseDates';
import type {RecordSource} from './recordSource';

const SIGN_SAMPLE_SIZE = 200;

export interface ProposalContext {
  currency: string;
  isCardAccount: boolean;
  /** Preselected where the file does not decide. */
  localeDateOrder: DateOrder;
}

export interface Proposal {
  settings: ParseSettings;
  /** For each setting, whether it is only a guess. */
  ambiguities: Record<keyof ParseSettings, boolean>;
}

/** Proposes settings for an OFX or QIF file. */
export function proposeRecordSettings(source: RecordSource, context: ProposalContext): Proposal {
  const {records, accounts, format} = source;
  const tokens = records.map(record => source.tokeniseAmount(record.amountText));
  // OFX forbids thousands separators, so three digits after a separator are decimals.
  const minorDigits = getMinorDigits(context.currency);
  const separator = detectDecimalSeparator(
    tokens,
    format === 'ofx' && minorDigits > 0 ? 3 : minorDigits,
  );
  const dateTexts = records.map(record => record.dateText);
  const order = detectDateOrder(dateTexts, source.readDate, context.localeDateOrder);

  // Both formats define money out as negative, but some card issuers reverse it.
  const isCard = accounts.length === 1 && (context.isCardAccount || accounts[0]?.isCard);
  const signs = records.slice(0, isCard ? SIGN_SAMPLE_SIZE : 0).map(({payee}, index) => ({
    payee,
    amount: tokens[index]?.affixes.sign || 1,
  }));
  const cardSign = detectCardSign(signs);
  return {
    settings: {
      columns: null,
      dateOrder: order.dateOrder,
      decimalSeparator: separator.decimalSeparator,
      isSignInverted: cardSign.isSignInverted && context.isCardAccount,
    },
    ambiguities: {
      columns: false,
      decimalSeparator: separator.isAmbiguous,
      dateOrder: order.isAmbiguous,
      isSignInverted: cardSign.isAmbiguous || source.hasUnsignedDebits,
    },
  };
}
