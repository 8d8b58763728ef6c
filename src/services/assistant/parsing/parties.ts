// Payees and customers: what the books hold about them, and which of them a name means.
import {sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../../database/bulk';
import type {Session} from '../../../database/database';
import {transactions} from '../../../database/schema';
import type {Direction} from '../../../types';
import {groupBy} from '../../../utils/collections';
import {Vocabulary, createNameKey} from './vocabulary';

export interface Party {
  name: string;
  normPayees: string[];
  customerIds: number[];
  /** The party's transactions, counted by category and direction, most frequent first. */
  uses: {categoryId: number | null; direction: Direction; count: number; isBankText: boolean}[];
}

export async function loadParties(
  session: Session,
  vocabulary: Vocabulary,
  normPayees: string[],
): Promise<Party[]> {
  const {normPayee, categoryId, direction, displayPayee, payee} = transactions;
  const rows = await selectRows(
    session,
    {
      normPayee,
      categoryId,
      direction,
      name: sql<string>`min(${displayPayee})`,
      count: sql<number>`count(*)`,
      bankTextCount: sql<number>`sum(${payee} = upper(${payee}))`,
    },
    sql`${transactions} where ${isInList(normPayee, normPayees)}
      group by ${normPayee}, ${categoryId}, ${direction} order by count(*) desc`,
  );
  const rowsByPayee = groupBy(rows, row => row.normPayee);
  return [...new Set(normPayees)].map(key => {
    const customers = vocabulary.customers.filter(customer => customer.normPayee === key);
    const uses = rowsByPayee.get(key) ?? [];
    return {
      name: customers[0]?.name ?? uses[0]?.name ?? key,
      normPayees: [key],
      customerIds: customers.map(customer => customer.id),
      uses: uses.map(use => ({...use, isBankText: use.bankTextCount > 0})),
    };
  });
}

function getNameKey(party: Party): string {
  return createNameKey(party.normPayees.join(' ').split(' '));
}

/**
 * Returns whether `party` is the merchant `nameKey` under another line of bank text, as "SHELL LEEDS"
 * and "SHELL YORK" are. "UBER EATS" is not "UBER", because its category differs.
 */
function isBranch(party: Party, nameKey: string, main: Party): boolean {
  const [use] = party.uses;
  const categoryIds = [use?.categoryId, main.uses[0]?.categoryId];
  return (
    party.customerIds.length === 0 &&
    use?.isBankText === true &&
    getNameKey(party).startsWith(nameKey) &&
    (categoryIds[0] === categoryIds[1] || categoryIds.includes(null))
  );
}

/** Returns the one party that `nameKey` means, or all the `candidates` when it is ambiguous. */
export function selectParties(candidates: Party[], nameKey: string, typedName: string): Party[] {
  const exactParties = candidates.filter(party => getNameKey(party) === nameKey);
  const main = exactParties[0] ?? candidates[0];
  if (main === undefined || candidates.length === 1) {
    return candidates;
  }
  const members = candidates.filter(
    party => exactParties.includes(party) || isBranch(party, nameKey, main),
  );
  if (exactParties.length === 0 && members.length < candidates.length) {
    return candidates;
  }
  return [
    {
      name: exactParties[0]?.name ?? main.name.split(' ', typedName.split(' ').length).join(' '),
      normPayees: members.flatMap(party => party.normPayees),
      customerIds: members.flatMap(party => party.customerIds),
      uses: members.flatMap(party => party.uses),
    },
  ];
}
