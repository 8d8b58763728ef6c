import type {AiCapabilities} from '../../../src/platform/aiCapabilities';
import type {EmbeddingRuntime} from '../../../src/platform/localModel';
import {createLocalModel} from '../../../src/services/ai/model/createLocalModel';
import {CONTEXT_LENGTH, MODEL_FILE_NAME} from '../../../src/services/ai/model/modelLayout';
import {createFakeRemoteCategoriser} from '../fakeRemoteCategoriser';

const SECRET_ITEM = 'providerKey';
const NETWORK_EVENTS = ['online', 'offline'];

async function loadWllamaRuntime(): Promise<EmbeddingRuntime> {
  const {Wllama}: typeof import('@wllama/wllama') = require('@wllama/wllama');
  const wllama = new Wllama(
    {default: `${location.origin}/model/wllama.wasm`},
    {suppressNativeLog: true},
  );
  // The default would download a second build from a CDN in some browsers.
  wllama.setCompat(null);
  const response = await fetch(`/model/${MODEL_FILE_NAME}`);
  await wllama.loadModel([await response.blob()], {
    embeddings: true,
    pooling_type: 'mean',
    n_ctx: CONTEXT_LENGTH,
    n_threads: 1,
    n_gpu_layers: 0,
  });
  return {
    async embed(input) {
      const {data} = await wllama.createEmbedding({input, encoding_format: 'float'});
      return data[0]?.embedding as number[];
    },
  };
}

/** The model is the real one. The remote categoriser is the fake, so the preview sends nothing. */
export function createBrowserAiCapabilities(): AiCapabilities {
  return {
    keyStore: {
      readSecret: async () => sessionStorage.getItem(SECRET_ITEM),
      writeSecret: async secret => sessionStorage.setItem(SECRET_ITEM, secret),
      removeSecret: async () => sessionStorage.removeItem(SECRET_ITEM),
    },
    localModel: createLocalModel(loadWllamaRuntime),
    network: {
      isOnline: async () => navigator.onLine,
      subscribe(onChange) {
        NETWORK_EVENTS.forEach(event => window.addEventListener(event, onChange));
        return () => NETWORK_EVENTS.forEach(event => window.removeEventListener(event, onChange));
      },
    },
    remoteCategoriser: createFakeRemoteCategoriser(),
  };
}
