import type {Database} from '../../database/database';
import type {LocalModel} from '../../platform/localModel';
import {splitIntoChunks} from '../../utils/collections';
import {classifyPayee, loadModelCategories} from './suggestWithModel';
import {
  PayeeAnswer,
  StageOptions,
  getPayeeKey,
  listWaitingPayees,
  storeAnswers,
} from './waitingPayees';

/** The most work that closing the app can lose. */
const PAYEES_PER_BATCH = 50;

/**
 * Gives the on-device model's suggestion to each uncategorised transaction that has none. It keeps
 * no state in between, so a run after a restart continues the work. It rejects when the model fails.
 * It skips the payees in `unansweredKeys`, and adds those for which the model has no suggestion.
 */
export async function runLocalStage(
  database: Database,
  localModel: LocalModel,
  unansweredKeys: Set<string>,
  options: StageOptions = {},
): Promise<void> {
  const waitingPayees = (
    await database.read(session => listWaitingPayees(session, 'localAi'))
  ).filter(payee => !unansweredKeys.has(getPayeeKey(payee)));
  if (waitingPayees.length === 0) {
    return;
  }
  await localModel.load();
  const categories = await database.read(loadModelCategories);
  let completedCount = 0;
  for (const batch of splitIntoChunks(waitingPayees, PAYEES_PER_BATCH)) {
    if (options.signal?.aborted) {
      return;
    }
    options.onProgress?.({completedCount, totalCount: waitingPayees.length});
    const answers: PayeeAnswer[] = [];
    for (const waitingPayee of batch) {
      const suggestion = await classifyPayee(localModel, categories, waitingPayee);
      if (suggestion) {
        answers.push({waitingPayee, suggestion});
      } else {
        unansweredKeys.add(getPayeeKey(waitingPayee));
      }
    }
    await storeAnswers(database, 'localAi', answers, options);
    completedCount += batch.length;
  }
}
