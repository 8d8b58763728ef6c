import {sql} from 'drizzle-orm';
import {isInList, selectRows} from '../../database/bulk';
import type {Database, Session} from '../../database/database';
import {remoteAnswers} from '../../database/schema';
import type {AiCapabilities} from '../../platform/aiCapabilities';
import type {Provider} from '../../platform/remoteCategoriser';
import {groupBy} from '../../utils/collections';
import {foldText} from '../../utils/text';
import {listActive, loadReferenceData} from '../settings/referenceData';
import {loadRemoteAiSettings} from './providerKey';
import {redactPayee} from './remote/redactPayee';
import {
  PayeeAnswer,
  StageOptions,
  WaitingPayee,
  getPayeeKey,
  listWaitingPayees,
  storeAnswers,
} from './waitingPayees';

export const MAX_REQUESTS_PER_RUN = 50;
/** As for the on-device model, only a rule is certain. */
const MAX_CONFIDENCE = 0.99;

type StoredAnswer = Omit<typeof remoteAnswers.$inferSelect, 'id'>;

/** Returns the provider when remote AI is on, a key is stored and the device is online. */
async function findUsableProvider(
  database: Database,
  {keyStore, network}: AiCapabilities,
): Promise<Provider | null> {
  const {isEnabled, provider} = await loadRemoteAiSettings(database, keyStore);
  return isEnabled && (await network.isOnline()) ? provider : null;
}

function loadStoredAnswers(session: Session, payees: Iterable<string>): Promise<StoredAnswer[]> {
  const {payee, categoryId, confidence} = remoteAnswers;
  return selectRows(
    session,
    {payee, categoryId, confidence},
    sql`${remoteAnswers} where ${isInList(payee, payees)}`,
  );
}

function createPayeeAnswers(
  {categoryId, confidence}: StoredAnswer,
  waitingPayees: WaitingPayee[] = [],
): PayeeAnswer[] {
  if (categoryId === null) {
    return [];
  }
  return waitingPayees.map(waitingPayee => ({
    waitingPayee,
    suggestion: {
      categoryId,
      source: 'remoteAi',
      confidence,
      influences: [
        `The on-device model was unsure, so remote AI was asked about “${redactPayee(waitingPayee.payee)}”.`,
      ],
      alternatives: [],
      accepted: null,
    },
  }));
}

async function requestAnswer(
  database: Database,
  {remoteCategoriser}: AiCapabilities,
  provider: Provider,
  payee: string,
): Promise<StoredAnswer> {
  const categories = listActive((await database.read(loadReferenceData)).categories);
  const answer = await remoteCategoriser.categorise(
    payee,
    categories.map(({name}) => name),
    provider,
  );
  const category =
    answer && categories.find(({name}) => foldText(name) === foldText(answer.categoryName.trim()));
  const storedAnswer = {
    payee: foldText(payee),
    categoryId: category?.id ?? null,
    confidence: Math.min(answer?.confidence ?? 0, MAX_CONFIDENCE),
  };
  await database.write(session => session.db.insert(remoteAnswers).values(storedAnswer));
  return storedAnswer;
}

/**
 * Asks the remote categoriser about each payee of which the on-device model is unsure, or which is
 * in its `unansweredKeys`. It stops at the first `RemoteCategoriserError`, and rejects with it.
 */
export async function runRemoteStage(
  database: Database,
  capabilities: AiCapabilities,
  unansweredKeys: Set<string>,
  options: StageOptions = {},
): Promise<{isCapped: boolean}> {
  if (!(await findUsableProvider(database, capabilities))) {
    return {isCapped: false};
  }
  const waitingPayees = (
    await database.read(session => listWaitingPayees(session, 'remoteAi'))
  ).filter(payee => payee.hasSuggestion || unansweredKeys.has(getPayeeKey(payee)));
  const groups = groupBy(waitingPayees, ({payee}) => foldText(redactPayee(payee)));
  groups.delete('');

  const storedAnswers = await database.read(session => loadStoredAnswers(session, groups.keys()));
  const reusedAnswers = storedAnswers.flatMap(answer =>
    createPayeeAnswers(answer, groups.get(answer.payee)),
  );
  await storeAnswers(database, 'remoteAi', reusedAnswers, options);
  storedAnswers.forEach(answer => groups.delete(answer.payee));

  const requestedGroups = [...groups.values()].slice(0, MAX_REQUESTS_PER_RUN);
  for (const [completedCount, group] of requestedGroups.entries()) {
    // The user may switch remote AI off, or lose the connection, during a run.
    const provider = options.signal?.aborted
      ? null
      : await findUsableProvider(database, capabilities);
    if (!provider) {
      return {isCapped: false};
    }
    options.onProgress?.({completedCount, totalCount: requestedGroups.length});
    const answer = await requestAnswer(
      database,
      capabilities,
      provider,
      redactPayee(group[0]!.payee),
    );
    await storeAnswers(database, 'remoteAi', createPayeeAnswers(answer, group), options);
  }
  return {isCapped: groups.size > MAX_REQUESTS_PER_RUN};
}
