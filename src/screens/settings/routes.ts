import type {Feature} from '../../navigation/feature';
import type {Business} from '../../types';

export type SettingsRoutes = {
  Settings: undefined;
  BusinessDetails: {focusField?: keyof Business};
  AccountEditor: {accountId?: number};
};

export const settingsFeature: Feature<SettingsRoutes> = {
  screens: {},
};
