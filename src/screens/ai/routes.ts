import type {Feature} from '../../navigation/feature';

export type AiRoutes = {
  ModelStatus: undefined;
  RemoteAi: undefined;
};

export const aiFeature: Feature<AiRoutes> = {
  screens: {},
};
