import type {Feature} from '../../navigation/feature';

export const assistantFeature: Feature<object> = {
  screens: {},
};
