// A balance is typed without a sign, because the iOS decimal keypad has no minus key.
import type {Account} from '../../../types';
import type {Formatter} from '../../../utils/formatter';
import {negateAmount} from '../../../utils/money';

interface BalanceInput {
  amount: string;
  isOwed: boolean;
}

/** Lists the choices for `isOwed`, the usual one for an account of `type` first. */
export function listSignOptions(type: Account['type']): {value: boolean; label: string}[] {
  const inCredit = {value: false, label: 'In credit'};
  return type === 'card'
    ? [{value: true, label: 'Owed'}, inCredit]
    : [inCredit, {value: true, label: 'Overdrawn'}];
}

export function formatBalanceInput(
  formatter: Formatter,
  type: Account['type'],
  balance: number | null,
): BalanceInput {
  return {
    amount: balance === null ? '' : formatter.formatAmountInput(Math.abs(balance)),
    isOwed: balance ? balance < 0 : type === 'card',
  };
}

/** A minus sign that was typed or pasted also means that the amount is owed. */
export function applyBalanceSign(amount: number, isOwed: boolean): number {
  return isOwed ? negateAmount(Math.abs(amount)) : amount;
}
