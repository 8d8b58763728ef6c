import {eq, min} from 'drizzle-orm';
import {z} from 'zod';
import {getNextId, upsertRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {accounts, transactions} from '../../database/schema';
import type {Account} from '../../types';
import {requireValue} from '../../utils/collections';
import type {IsoDate} from '../../utils/dates';
import {getMoneyAccountClass} from '../ledger/ledgerAccounts';
import {postOpeningBalance} from '../ledger/postTransaction';
import {replacePostings} from '../ledger/storePostings';
import {assertDateUnlocked} from './lockDate';
import {assertUnique, createNameSchema} from './names';
import {ReferenceData, listActive, loadReferenceData} from './referenceData';
import {RowInUseError, isRowInUse} from './references';

export const accountSchema = z.object({
  name: createNameSchema('Enter a name for the account.'),
  type: z.enum(accounts.type.enumValues),
});

/** Without `id`, a new account. The opening balance defaults to the stored one, or to 0 today. */
export type AccountInput = z.input<typeof accountSchema> &
  Partial<Pick<Account, 'id' | 'openingBalance' | 'openingDate'>>;

/** An opening balance dated after a transaction of its account would count that transaction twice. */
export class OpeningDateError extends Error {
  constructor(
    openingDate: IsoDate,
    readonly firstTransactionDate: IsoDate,
  ) {
    super(`openingDate ${openingDate} is after the first transaction on ${firstTransactionDate}`);
  }
}

/** The opening balance already includes the money that moved before its date. */
export class BeforeOpeningError extends Error {
  constructor(
    date: IsoDate,
    readonly account: Account,
  ) {
    super(`date ${date} is before openingDate ${account.openingDate} of account ${account.id}`);
  }
}

export class LastAccountError extends Error {
  constructor(accountId: number) {
    super(`Account ${accountId} is the only active account`);
  }
}

export function getAccount(reference: ReferenceData, accountId: number): Account {
  return requireValue(reference.accounts.get(accountId), `Account ${accountId}`);
}

/** Throws `BeforeOpeningError` when a transaction on `date` would be counted twice. */
export function assertAccountOpen(
  reference: ReferenceData,
  {accountId, date}: {accountId: number; date: IsoDate},
): void {
  const account = getAccount(reference, accountId);
  if (account.openingBalance !== 0 && date < account.openingDate) {
    throw new BeforeOpeningError(date, account);
  }
}

export async function findFirstTransactionDate(
  session: Session,
  accountId: number,
): Promise<IsoDate | null> {
  const [row] = await session.db
    .select({date: min(transactions.date)})
    .from(transactions)
    .where(eq(transactions.accountId, accountId));
  return row?.date ?? null;
}

export type AccountDraft = Omit<Account, 'id'> & {id?: number; isDeletable: boolean};

/**
 * Returns what the editor starts from.
 * Without an opening balance, it proposes the first transaction's date.
 */
export async function loadAccountDraft(
  session: Session,
  accountId?: number,
): Promise<AccountDraft> {
  const {accounts: accountsById} = await loadReferenceData(session);
  const account = accountId === undefined ? undefined : accountsById.get(accountId);
  if (!account) {
    return {
      name: '',
      type: 'bank',
      openingBalance: 0,
      openingDate: session.today,
      archived: false,
      isDeletable: false,
    };
  }
  const firstDate = await findFirstTransactionDate(session, account.id);
  return {
    ...account,
    openingDate: account.openingBalance === 0 && firstDate ? firstDate : account.openingDate,
    isDeletable: !(await isRowInUse(session, accounts, account.id)),
  };
}

/** Inserts or overwrites `account` with the postings of its opening balance. */
export async function storeAccount(
  session: Session,
  reference: ReferenceData,
  account: Account,
): Promise<void> {
  const previous = reference.accounts.get(account.id);
  const isOpeningChanged =
    previous?.openingBalance !== account.openingBalance ||
    previous.openingDate !== account.openingDate;
  if (isOpeningChanged) {
    if (previous && previous.openingBalance !== 0) {
      assertDateUnlocked(reference.business, previous.openingDate);
    }
    if (account.openingBalance !== 0) {
      assertDateUnlocked(reference.business, account.openingDate);
      const firstDate = await findFirstTransactionDate(session, account.id);
      if (firstDate !== null && firstDate < account.openingDate) {
        throw new OpeningDateError(account.openingDate, firstDate);
      }
    }
    await replacePostings(session, 'openingBalance', [account.id], postOpeningBalance(account));
  }
  await upsertRows(session, accounts, [account]);
}

/** A card is a liability and the other accounts are assets, in locked balance sheets too. */
async function assertClassUnlocked(
  session: Session,
  {business}: ReferenceData,
  previous: Account,
  account: Account,
): Promise<void> {
  if (getMoneyAccountClass(previous) !== getMoneyAccountClass(account)) {
    const firstDate =
      previous.openingBalance === 0
        ? await findFirstTransactionDate(session, previous.id)
        : previous.openingDate;
    if (firstDate !== null) {
      assertDateUnlocked(business, firstDate);
    }
  }
}

export function saveAccount(database: Database, input: AccountInput): Promise<Account> {
  return database.write(async session => {
    const reference = await loadReferenceData(session);
    const previous = input.id === undefined ? null : getAccount(reference, input.id);
    const account: Account = {
      ...accountSchema.parse(input),
      id: previous?.id ?? (await getNextId(session, accounts)),
      openingBalance: input.openingBalance ?? previous?.openingBalance ?? 0,
      openingDate: input.openingDate ?? previous?.openingDate ?? session.today,
      archived: previous?.archived ?? false,
    };
    assertUnique(reference.accounts, account, 'name');
    if (previous) {
      await assertClassUnlocked(session, reference, previous, account);
    }
    await storeAccount(session, reference, account);
    return account;
  });
}

function assertOtherAccountActive(reference: ReferenceData, accountId: number): void {
  if (listActive(reference.accounts).every(account => account.id === accountId)) {
    throw new LastAccountError(accountId);
  }
}

export function setAccountArchived(
  database: Database,
  accountId: number,
  archived: boolean,
): Promise<void> {
  return database.write(async session => {
    const reference = await loadReferenceData(session);
    if (archived) {
      assertOtherAccountActive(reference, accountId);
    }
    await storeAccount(session, reference, {...getAccount(reference, accountId), archived});
  });
}

/** Deletes an account that has no transactions, with its opening balance. */
export function deleteAccount(database: Database, accountId: number): Promise<void> {
  return database.write(async session => {
    const reference = await loadReferenceData(session);
    assertOtherAccountActive(reference, accountId);
    if (await isRowInUse(session, accounts, accountId)) {
      throw new RowInUseError(accounts, accountId);
    }
    const account = getAccount(reference, accountId);
    await storeAccount(session, reference, {...account, openingBalance: 0});
    await session.db.delete(accounts).where(eq(accounts.id, accountId));
  });
}
