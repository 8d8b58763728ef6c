import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useDatabase} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import {BackgroundStages, createBackgroundStages} from '../../services/ai/backgroundStages';
import {IS_ONLINE_QUERY_KEY, STAGE_STATE_QUERY_KEY, useStageState} from './aiQueries';

/** Runs the AI stages when the books open, after every action, and when the connection changes. */
export function AiBackgroundTask(): null {
  const database = useDatabase();
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const stagesRef = useRef<BackgroundStages | null>(null);
  // The state would be dropped from the query cache while no screen shows it.
  useStageState();

  useEffect(() => {
    const stages = createBackgroundStages(database, platform, {
      onStateChange: state => queryClient.setQueryData(STAGE_STATE_QUERY_KEY, state),
      onBooksChange: () => queryClient.invalidateQueries(),
    });
    stagesRef.current = stages;
    const unsubscribe = platform.network.subscribe(() => {
      queryClient.invalidateQueries({queryKey: IS_ONLINE_QUERY_KEY});
      stages.requestRun();
    });
    return () => {
      stages.stop();
      unsubscribe();
    };
  }, [database, platform, queryClient]);

  // Every action refetches this query. It does not await the run, because the action awaits it.
  useQuery({
    queryKey: ['aiStageTrigger'],
    queryFn: () => {
      stagesRef.current?.requestRun();
      return null;
    },
  });
  return null;
}
