import {UseQueryResult, skipToken, useQuery} from '@tanstack/react-query';
import {useDatabase} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import {IDLE_STAGE_STATE, StageState} from '../../services/ai/backgroundStages';
import {RemoteAiSettings, loadRemoteAiSettings} from '../../services/ai/providerKey';

export const STAGE_STATE_QUERY_KEY = ['aiStageState'];
export const IS_ONLINE_QUERY_KEY = ['isOnline'];

export type ModelStatus = 'loading' | 'ready' | 'failed';

/** Returns the state that AiBackgroundTask publishes. */
export function useStageState(): StageState {
  return (
    useQuery<StageState>({queryKey: STAGE_STATE_QUERY_KEY, queryFn: skipToken}).data ??
    IDLE_STAGE_STATE
  );
}

/** AiBackgroundTask refreshes the result when the connection changes. */
export function useIsOnline(): boolean {
  const {network} = usePlatform();
  return useQuery({queryKey: IS_ONLINE_QUERY_KEY, queryFn: () => network.isOnline()}).data ?? true;
}

/** Loads the model if it is not loaded yet. */
export function useModelStatus(): ModelStatus {
  const {localModel} = usePlatform();
  const {hasModelFailed} = useStageState();
  const {status} = useQuery({
    queryKey: ['modelStatus'],
    queryFn: () => localModel.load().then(() => true),
  });
  if (status === 'pending') {
    return 'loading';
  }
  return status === 'error' || hasModelFailed ? 'failed' : 'ready';
}

export function useRemoteAiSettings(): UseQueryResult<RemoteAiSettings> {
  const database = useDatabase();
  const {keyStore} = usePlatform();
  return useQuery({
    queryKey: ['remoteAiSettings'],
    queryFn: () => loadRemoteAiSettings(database, keyStore),
  });
}
