import type {Feature} from '../../navigation/feature';

export type SetupRoutes = {
  Welcome: undefined;
  BusinessSetup: undefined;
};

export const setupFeature: Feature<SetupRoutes> = {
  screens: {
    Welcome: () => require('./WelcomeScreen').WelcomeScreen,
    BusinessSetup: () => require('./BusinessSetupScreen').BusinessSetupScreen,
  },
};
