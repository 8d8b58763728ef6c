import {countWhere} from '../iteration';

const CARD_REPAYMENT =
  /(payment|pymt|pmt|paiement)\b.{0,20}(thank ?you|received|merci)|thank ?you.{0,12}payment|auto ?pay|^(online |mobile |internet |direct debit )?payment$|ausgleich kreditkarte|pagamento (recebido|de fatura)/i;

export interface SignProposal {
  isSignInverted: boolean;
  isAmbiguous: boolean;
}

/** Returns whether `payee`, on money into a card account, is the wording of a repayment. */
export function isCardRepayment(payee: string): boolean {
  return CARD_REPAYMENT.test(payee);
}

/**
 * Decides whether a card statement writes purchases as positive amounts. Repayments are money in,
 * and most rows are purchases. Only a file that follows the usual convention needs no question.
 */
export function detectCardSign(rows: {amount: number; payee: string}[]): SignProposal {
  const repayments = rows.filter(row => isCardRepayment(row.payee));
  const purchases = rows.filter(row => !isCardRepayment(row.payee));
  const invertedCount =
    countWhere(purchases, row => row.amount > 0) + countWhere(repayments, row => row.amount < 0);
  return {
    isSignInverted: invertedCount > rows.length / 2,
    isAmbiguous: invertedCount > rows.length / 3,
  };
}
