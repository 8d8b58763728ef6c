import {MODEL_FILE_NAME} from '../../../src/services/ai/model/modelLayout';

/** The files that the preview serves for these stand-ins: path below dev/public, then source path. */
export const AI_PUBLIC_FILES: Record<string, string> = {
  [`model/${MODEL_FILE_NAME}`]: `src/assets/model/${MODEL_FILE_NAME}`,
  'model/wllama.wasm': 'node_modules/@wllama/wllama/esm/wasm/wllama.wasm',
};
