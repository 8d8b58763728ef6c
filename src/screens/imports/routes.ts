import type {Feature} from '../../navigation/feature';
import type {PickedFile} from '../../platform/documentPicker';

export type ImportRoutes = {
  ImportStatement: {file?: PickedFile; accountId?: number};
  ImportHistory: undefined;
};

export const importsFeature: Feature<ImportRoutes> = {
  screens: {},
};
