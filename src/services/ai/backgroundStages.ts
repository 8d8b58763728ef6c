import createQueue from 'p-limit';
import type {Database} from '../../database/database';
import type {AiCapabilities} from '../../platform/aiCapabilities';
import type {Clock} from '../../platform/clock';
import {RemoteCategoriserError, RemoteFailure} from '../../platform/remoteCategoriser';
import {runLocalStage} from './localStage';
import {runRemoteStage} from './remoteStage';
import type {AiSource, StageOptions, StageProgress} from './waitingPayees';

const MINUTE_MS = 60_000;

export type RemotePause = RemoteFailure | 'capped';

/** How long the remote stage rests. A change of the key, vendor or model name also ends a pause. */
const PAUSE_DURATIONS_MS: Record<RemotePause, number> = {
  unauthorised: Infinity,
  rejected: Infinity,
  rateLimited: 60 * MINUTE_MS,
  capped: 60 * MINUTE_MS,
  timeout: 5 * MINUTE_MS,
  unavailable: 5 * MINUTE_MS,
};

export interface StageState {
  progress: Record<AiSource, StageProgress | null>;
  /** Whether the latest local run failed, which left its payees in the inbox. */
  hasModelFailed: boolean;
  remotePause: RemotePause | null;
}

export const IDLE_STAGE_STATE: StageState = {
  progress: {localAi: null, remoteAi: null},
  hasModelFailed: false,
  remotePause: null,
};

interface StageListeners {
  onStateChange(state: StageState): void;
  onBooksChange(): void;
}

export interface BackgroundStages {
  /** Runs the local and then the remote stage. Their failures are reported as state. */
  requestRun(): Promise<void>;
  /** Ends the current run after its batch or request, and silences the listeners. */
  stop(): void;
}

/** Runs `operation` one call at a time. Calls that arrive during a run share the next run. */
function createRunner(operation: () => Promise<void>): () => Promise<void> {
  const enqueue = createQueue(1);
  let latestRun = Promise.resolve();
  return () => (enqueue.pendingCount > 0 ? latestRun : (latestRun = enqueue(operation)));
}

export function createBackgroundStages(
  database: Database,
  platform: AiCapabilities & {clock: Clock},
  {onStateChange, onBooksChange}: StageListeners,
): BackgroundStages {
  const controller = new AbortController();
  const {signal} = controller;
  const unansweredKeys = new Set<string>();
  let state = IDLE_STAGE_STATE;
  let pause: {endTime: number; secret: string | null} | null = null;

  function updateState(changes: Partial<StageState>): void {
    state = {...state, ...changes};
    if (!signal.aborted) {
      onStateChange(state);
    }
  }

  /** Returns a stage's options, and the function to call when its run has ended. */
  function observeRun(source: AiSource): [StageOptions, () => void] {
    let hasStored = false;
    const setProgress = (progress: StageProgress | null): void =>
      updateState({progress: {...state.progress, [source]: progress}});
    function finishRun(): void {
      setProgress(null);
      if (hasStored && !signal.aborted) {
        onBooksChange();
      }
    }
    return [{signal, onProgress: setProgress, onStore: () => (hasStored = true)}, finishRun];
  }

  const runLocal = createRunner(async () => {
    const [options, finishRun] = observeRun('localAi');
    const hasModelFailed = await runLocalStage(
      database,
      platform.localModel,
      unansweredKeys,
      options,
    ).then(
      () => false,
      () => true,
    );
    finishRun();
    updateState({hasModelFailed});
  });

  const runRemote = createRunner(async () => {
    const getTime = (): number => platform.clock.getNow().getTime();
    const secret = await platform.keyStore.readSecret();
    if (pause?.secret === secret && getTime() < pause.endTime) {
      return;
    }
    const [options, finishRun] = observeRun('remoteAi');
    const remotePause = await runRemoteStage(database, platform, unansweredKeys, options).then(
      ({isCapped}): RemotePause | null => (isCapped ? 'capped' : null),
      (error): RemotePause =>
        error instanceof RemoteCategoriserError ? error.failure : 'unavailable',
    );
    pause = remotePause && {endTime: getTime() + PAUSE_DURATIONS_MS[remotePause], secret};
    finishRun();
    updateState({remotePause});
  });

  return {
    async requestRun() {
      await runLocal();
      await runRemote();
    },
    stop: () => controller.abort(),
  };
}
