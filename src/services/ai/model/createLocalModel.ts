import manifest from '../../../assets/model/manifest.json';
import type {EmbeddingRuntime, LocalModel} from '../../../platform/localModel';
import {withTimeout} from '../../../utils/withTimeout';
import {createEncoder, serialiseRuntime} from './encoder';
import {createIntentRecogniser} from './intentRecogniser';
import type {BusinessGroup} from './knownBusinesses';
import {INTENT_DIMENSIONS, PAYEE_DIMENSIONS} from './modelLayout';
import {createPayeeClassifier} from './payeeClassifier';
import {createPayeeEncoder} from './payeeEncoder';

export const LOAD_TIMEOUT_MS = 30_000;

type LoadedModel = Omit<LocalModel, 'load'>;

async function loadModel(loadRuntime: () => Promise<EmbeddingRuntime>): Promise<LoadedModel> {
  const runtime = serialiseRuntime(await withTimeout(loadRuntime(), LOAD_TIMEOUT_MS));
  const businessGroups: BusinessGroup[] = require('../../../assets/model/knownBusinesses.json');
  return {
    classify: createPayeeClassifier(
      await createPayeeEncoder(createEncoder(runtime, PAYEE_DIMENSIONS), businessGroups),
    ),
    recogniseIntent: createIntentRecogniser(
      createEncoder(runtime, INTENT_DIMENSIONS),
      manifest.intents,
    ),
  };
}

/** Returns the model over a runtime that is loaded on first use, and again after a failed load. */
export function createLocalModel(loadRuntime: () => Promise<EmbeddingRuntime>): LocalModel {
  let loadedModel: Promise<LoadedModel> | null = null;

  function getModel(): Promise<LoadedModel> {
    loadedModel ??= loadModel(loadRuntime).catch(error => {
      loadedModel = null;
      throw error;
    });
    return loadedModel;
  }

  return {
    async load() {
      await getModel();
    },
    classify: async (payee, categories, direction) =>
      (await getModel()).classify(payee, categories, direction),
    recogniseIntent: async question => (await getModel()).recogniseIntent(question),
  };
}
