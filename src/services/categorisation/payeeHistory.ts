// The history and similarity stages, which learn from the user's confirmations.
import {SQL, sql} from 'drizzle-orm';
import {selectRows} from '../../database/bulk';
import type {Session} from '../../database/database';
import {transactions} from '../../database/schema';
import type {Suggestion} from '../../types';
import type {ReferenceData} from '../settings/referenceData';
import {MIN_SIMILARITY, SimilarPayee, createSimilarityIndex} from './similarPayees';

const HISTORY_CONFIDENCE = 0.95;
const DISAGREEING_CONFIDENCE = 0.5;
const MIN_SIMILAR_CONFIDENCE = 0.7;
const MAX_SIMILAR_CONFIDENCE = 0.9;

interface Confirmation {
  categoryId: number;
  displayPayee: string;
}

type ConfirmationsByPayee = Map<string, Confirmation[]>;

/** Lists the distinct payees of the transactions that meet `condition`. */
export async function listNormPayees(session: Session, condition: SQL): Promise<string[]> {
  const [json] = await session.db.get<[string]>(sql`select json_group_array(norm_payee)
    from (select distinct norm_payee from ${transactions} where ${condition})`);
  return JSON.parse(json);
}

/** Loads the two latest confirmations of each payee, latest first, without archived categories. */
async function loadConfirmations(
  session: Session,
  {categories}: ReferenceData,
  normPayees: string[],
): Promise<ConfirmationsByPayee> {
  const latest = sql<Confirmation[]>`json((
    select json_group_array(json_object('categoryId', category_id, 'displayPayee', display_payee))
    from (select category_id, display_payee from ${transactions}
      where norm_payee = payee_list.value and status = 'confirmed' and category_id is not null
      order by confirmed_at desc, id desc limit 2)))`;
  const rows = await selectRows(
    session,
    {normPayee: sql<string>`payee_list.value`, latest},
    sql`json_each(${JSON.stringify(normPayees)}) as payee_list`,
  );
  return new Map(
    rows.map(row => [
      row.normPayee,
      row.latest.filter(({categoryId}) => categories.get(categoryId)?.archived === false),
    ]),
  );
}

function suggestFromHistory(
  {categories}: ReferenceData,
  [latest, previous]: Confirmation[],
): Suggestion | null {
  if (!latest || !previous) {
    return null;
  }
  const isAgreed = latest.categoryId === previous.categoryId;
  const [latestName, previousName] = [latest, previous].map(
    ({categoryId}) => categories.get(categoryId)?.name,
  );
  return {
    categoryId: latest.categoryId,
    source: 'history',
    confidence: isAgreed ? HISTORY_CONFIDENCE : DISAGREEING_CONFIDENCE,
    influences: [
      isAgreed
        ? `You filed this payee under ${latestName} the last two times.`
        : `You filed this payee under ${latestName} last time, and under ${previousName} before that.`,
    ],
    alternatives: isAgreed
      ? []
      : [{categoryId: previous.categoryId, confidence: DISAGREEING_CONFIDENCE}],
    accepted: null,
  };
}

function convertSimilarityToConfidence(similarity: number): number {
  const share = (similarity - MIN_SIMILARITY) / (1 - MIN_SIMILARITY);
  const span = MAX_SIMILAR_CONFIDENCE - MIN_SIMILAR_CONFIDENCE;
  return Math.round((MIN_SIMILAR_CONFIDENCE + share * span) * 100) / 100;
}

function suggestFromSimilarPayees(
  {categories}: ReferenceData,
  similarPayees: SimilarPayee[],
  confirmations: ConfirmationsByPayee,
): Suggestion | null {
  const [best, ...others] = similarPayees.flatMap(({normPayee, similarity}) =>
    (confirmations.get(normPayee) ?? []).map(confirmation => ({
      ...confirmation,
      confidence: convertSimilarityToConfidence(similarity),
    })),
  );
  if (!best) {
    return null;
  }
  const rival = others.find(other => other.categoryId !== best.categoryId);
  // Equally similar entries in different categories are for the user to decide.
  const confidence =
    rival?.confidence === best.confidence ? MIN_SIMILAR_CONFIDENCE : best.confidence;
  return {
    categoryId: best.categoryId,
    source: 'similar',
    confidence,
    influences: [
      `You filed “${best.displayPayee}” under ${categories.get(best.categoryId)?.name}.`,
    ],
    alternatives: rival
      ? [{categoryId: rival.categoryId, confidence: Math.min(rival.confidence, confidence)}]
      : [],
    accepted: null,
  };
}

/** Returns the suggestion from history, or else from similar payees, for each of `normPayees`. */
export async function suggestFromConfirmations(
  session: Session,
  reference: ReferenceData,
  normPayees: Set<string>,
): Promise<Map<string, Suggestion | null>> {
  const findSimilar = createSimilarityIndex(
    await listNormPayees(session, sql`status = 'confirmed'`),
  );
  const matches = [...normPayees]
    .map(normPayee => ({normPayee, similarPayees: findSimilar(normPayee)}))
    .filter(match => match.similarPayees.length > 0);
  const matchedPayees = matches.flatMap(match => match.similarPayees.map(payee => payee.normPayee));
  const confirmations = await loadConfirmations(session, reference, [...new Set(matchedPayees)]);
  return new Map(
    matches.map(({normPayee, similarPayees}) => [
      normPayee,
      suggestFromHistory(reference, confirmations.get(normPayee) ?? []) ??
        suggestFromSimilarPayees(reference, similarPayees, confirmations),
    ]),
  );
}
