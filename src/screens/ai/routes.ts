import type {Feature} from '../../navigation/feature';
import {AiBackgroundTask} from './AiBackgroundTask';

export type AiRoutes = {
  ModelStatus: undefined;
  RemoteAi: undefined;
};

export const aiFeature: Feature<AiRoutes> = {
  screens: {
    ModelStatus: () => require('./ModelStatusScreen').ModelStatusScreen,
    RemoteAi: () => require('./RemoteAiScreen').RemoteAiScreen,
  },
  BackgroundTask: AiBackgroundTask,
};
