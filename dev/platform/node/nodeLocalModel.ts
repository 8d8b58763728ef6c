import {fork} from 'node:child_process';
import type {EmbeddingRuntime, LocalModel} from '../../../src/platform/localModel';
import {createLocalModel} from '../../../src/services/ai/model/createLocalModel';
import {MODEL_FILE_NAME} from '../../../src/services/ai/model/modelLayout';

// Both paths are relative to the project's root, because the benchmark runs this file from a bundle.
export const MODEL_PATH = `src/assets/model/${MODEL_FILE_NAME}`;
const CHILD_PATH = 'dev/platform/node/llamaProcess.ts';

/**
 * Runs llama.node in a child process, because it prints four lines on standard output for each
 * embedding and has no option to stop that. The child ends with this process.
 */
export async function loadNodeRuntime(modelPath: string): Promise<EmbeddingRuntime> {
  const child = fork(CHILD_PATH, [modelPath], {
    execArgv: ['--require', 'tsx/cjs'],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
  });
  const pendingReplies: {resolve(reply: number[]): void; reject(error: Error): void}[] = [];

  function waitForReply(): Promise<number[]> {
    child.channel?.ref();
    return new Promise((resolve, reject) => pendingReplies.push({resolve, reject}));
  }

  function rejectPendingReplies(): void {
    const error = new Error(`llama.node exited with code ${child.exitCode} for ${modelPath}`);
    pendingReplies.splice(0).forEach(reply => reply.reject(error));
  }

  child.on('message', (reply: number[]) => {
    child.channel?.unref();
    child.unref();
    pendingReplies.shift()?.resolve(reply);
  });
  child.on('exit', rejectPendingReplies).on('error', rejectPendingReplies);
  await waitForReply();
  return {
    embed(text) {
      child.send(text);
      return waitForReply();
    },
  };
}

/** Returns the bundled model, running in llama.node. It needs no clean-up. */
export function createNodeLocalModel(modelPath = MODEL_PATH): LocalModel {
  return createLocalModel(() => loadNodeRuntime(modelPath));
}
