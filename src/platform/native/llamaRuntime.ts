import {copyFileAssets} from '@dr.pogodin/react-native-fs';
import {initLlama} from 'llama.rn';
import {Platform} from 'react-native';
import manifest from '../../assets/model/manifest.json';
import {
  LLAMA_CONTEXT_OPTIONS,
  LLAMA_PARALLEL_OPTIONS,
  MODEL_FILE_NAME,
} from '../../services/ai/model/modelLayout';
import {CACHE_DIRECTORY} from '../files';
import type {EmbeddingRuntime} from '../localModel';
import {getAbsolutePath, nativeFileStore} from './fileStore';

const MODEL_DIRECTORY = `${CACHE_DIRECTORY}/model`;

/** llama.rn cannot read an Android asset, so each version is copied to the cache once. */
async function copyAndroidAsset(): Promise<string> {
  const path = `${MODEL_DIRECTORY}/${manifest.version}.gguf`;
  const isCopied =
    (await nativeFileStore.exists(path)) &&
    (await nativeFileStore.getSize(path)) === manifest.byteCount;
  if (!isCopied) {
    await nativeFileStore.remove(MODEL_DIRECTORY);
    await nativeFileStore.makeDirectory(MODEL_DIRECTORY);
    await copyFileAssets(MODEL_FILE_NAME, getAbsolutePath(path));
  }
  return getAbsolutePath(path);
}

export async function loadLlamaRuntime(): Promise<EmbeddingRuntime> {
  const source =
    Platform.OS === 'android'
      ? {model: await copyAndroidAsset()}
      : {model: MODEL_FILE_NAME, is_model_asset: true};
  const context = await initLlama({...source, ...LLAMA_CONTEXT_OPTIONS});
  await context.parallel.enable(LLAMA_PARALLEL_OPTIONS);
  return {
    async embed(text) {
      // `context.embedding` would drop the tokens that `text` shares with the previous call.
      const {promise} = await context.parallel.embedding(text);
      return (await promise).embedding;
    },
  };
}
