// The chart of accounts: where each posting appears in the balance sheet and in the journal.
import type {Account, Category, Posting} from '../../types';
import {requireValue} from '../../utils/collections';
import type {ReferenceData} from '../settings/referenceData';

export type AccountClass = 'assets' | 'liabilities' | 'equity' | 'income' | 'expenses';

export interface LedgerAccount {
  accountClass: AccountClass;
  code: string;
  name: string;
}

/** The accounts that are neither a category nor a bank, cash or card account. */
export const SYSTEM_ACCOUNTS = {
  receivables: {accountClass: 'assets', code: '1100', name: 'Accounts receivable'},
  tax: {accountClass: 'liabilities', code: '2200', name: 'VAT or sales tax'},
  equity: {accountClass: 'equity', code: '3000', name: 'Opening balances'},
  income: {accountClass: 'income', code: '4999', name: 'Uncategorised income'},
  expense: {accountClass: 'expenses', code: '9999', name: 'Uncategorised expenses'},
} satisfies Partial<Record<Posting['ledger'], LedgerAccount>>;

/** A bank, cash or card account has this code plus its id. */
const MONEY_ACCOUNT_BASE_CODE = 1200;

const TRANSFER_CLASSES_BY_KEY: Record<string, AccountClass> = {
  transfer: 'assets',
  taxPayments: 'liabilities',
  loans: 'liabilities',
};
const TRANSFER_CLASSES_BY_FIRST_DIGIT: Record<string, AccountClass> = {
  1: 'assets',
  2: 'liabilities',
};

export function getCategoryClass({type, key, ledgerCode}: Category): AccountClass {
  if (type !== 'transfer') {
    return type === 'income' ? 'income' : 'expenses';
  }
  const transferClass =
    key === null
      ? TRANSFER_CLASSES_BY_FIRST_DIGIT[ledgerCode.charAt(0)]
      : TRANSFER_CLASSES_BY_KEY[key];
  return transferClass ?? 'equity';
}

export function getMoneyAccountClass({type}: Account): AccountClass {
  return type === 'card' ? 'liabilities' : 'assets';
}

export function getLedgerAccount(
  reference: ReferenceData,
  {ledger, accountId, categoryId}: Pick<Posting, 'ledger' | 'accountId' | 'categoryId'>,
): LedgerAccount {
  if (ledger === 'account') {
    const account = requireValue(
      reference.accounts.get(accountId ?? 0),
      'The account of a posting',
    );
    const code = String(MONEY_ACCOUNT_BASE_CODE + account.id);
    return {accountClass: getMoneyAccountClass(account), code, name: account.name};
  }
  const isCategorised = (ledger === 'income' || ledger === 'expense') && categoryId !== null;
  if (ledger !== 'transfer' && !isCategorised) {
    return SYSTEM_ACCOUNTS[ledger];
  }
  const category = requireValue(
    reference.categories.get(categoryId ?? 0),
    'The category of a posting',
  );
  // Tax payments settle the tax account, so they have no balance of their own.
  return category.key === 'taxPayments'
    ? SYSTEM_ACCOUNTS.tax
    : {accountClass: getCategoryClass(category), code: category.ledgerCode, name: category.name};
}
