import {sql} from 'drizzle-orm';
import {selectRows} from '../../../database/bulk';
import type {Session} from '../../../database/database';
import {postings} from '../../../database/schema';
import type {ReferenceData} from '../../settings/referenceData';
import type {Measure, Subject} from '../query';
import {isTwoWayCategory} from './resolveMeasure';
import {Topic, UNCATEGORISED_NAME} from './resolveNames';

async function listTransferIds(
  session: Session,
  categoryId: number,
  isMoneyOut: boolean,
): Promise<number[]> {
  const rows = await selectRows(
    session,
    {id: postings.sourceId},
    sql`${postings} where ${postings.ledger} = 'transfer' and ${postings.categoryId} = ${categoryId}
      and ${postings.amount} ${sql.raw(isMoneyOut ? '>' : '<')} 0`,
  );
  return rows.map(row => row.id);
}

export async function createSubject(
  session: Session,
  reference: ReferenceData,
  {category, party}: Topic,
  measure: Measure,
): Promise<Subject> {
  const isMoneyOut = measure === 'spending';
  const categoryName = category === undefined ? undefined : (category?.name ?? UNCATEGORISED_NAME);
  const partyCategories = (party?.uses ?? [])
    .filter(({direction}) => (direction === 'out') === isMoneyOut)
    .map(({categoryId}) => reference.categories.get(categoryId ?? 0));
  return {
    name:
      party && categoryName
        ? `${party.name} (${categoryName})`
        : (party?.name ?? categoryName ?? ''),
    categoryIds: category === undefined ? undefined : [category?.id ?? null],
    normPayees: party?.normPayees,
    customerIds: party?.customerIds,
    transferCategoryIds: (category === undefined ? partyCategories : [category]).flatMap(
      candidate => (candidate?.type === 'transfer' ? [candidate.id] : []),
    ),
    transactionIds:
      category && isTwoWayCategory(category)
        ? await listTransferIds(session, category.id, isMoneyOut)
        : undefined,
  };
}
