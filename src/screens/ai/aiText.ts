import type {RemotePause} from '../../services/ai/backgroundStages';
import {MAX_REQUESTS_PER_RUN} from '../../services/ai/remoteStage';
import type {ModelStatus} from './aiQueries';

export const OFFLINE_TEXT = 'Offline — using on-device model';

export const MODEL_STATUS_LABELS: Record<ModelStatus, string> = {
  loading: 'Starting',
  ready: 'Ready',
  failed: 'Not working',
};

export function describeRemoteProblem(problem: RemotePause, vendorName: string): string {
  const descriptions: Record<RemotePause, string> = {
    unauthorised: `${vendorName} refused the key. Check the key and the provider.`,
    rejected: `${vendorName} refused the request. Check the model name, the key and your credit.`,
    rateLimited: `Your ${vendorName} account has reached its limit for now.`,
    timeout: `${vendorName} did not answer within 10 seconds.`,
    unavailable: `${vendorName} could not be reached.`,
    capped: `Remote AI rests for an hour after ${MAX_REQUESTS_PER_RUN} payees, to limit your cost.`,
  };
  return descriptions[problem];
}
