// The child process of nodeLocalModel.ts. Its argument is the path of the GGUF file.
import {
  LLAMA_CONTEXT_OPTIONS,
  LLAMA_PARALLEL_OPTIONS,
} from '../../../src/services/ai/model/modelLayout';

interface LlamaNode {
  loadModel(options: {model: string}): Promise<{
    parallel: {
      enable(options: typeof LLAMA_PARALLEL_OPTIONS): Promise<boolean>;
      embedding(text: string): Promise<{promise: Promise<{embedding: number[]}>}>;
    };
  }>;
}

// The package ships its TypeScript source as its types, and that fails this project's checks.
const {loadModel}: LlamaNode = require('@fugood/llama.node');

async function serveEmbeddings(modelPath: string): Promise<void> {
  const context = await loadModel({model: modelPath, ...LLAMA_CONTEXT_OPTIONS});
  await context.parallel.enable(LLAMA_PARALLEL_OPTIONS);
  process.on('message', async (text: string) => {
    const {promise} = await context.parallel.embedding(text);
    process.send?.((await promise).embedding);
  });
  process.send?.('ready');
}

process.on('disconnect', () => process.exit());
// An unhandled rejection ends the process, which the parent reports.
serveEmbeddings(process.argv[2] ?? '');
