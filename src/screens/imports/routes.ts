import type {Feature} from '../../navigation/feature';
import type {PickedFile} from '../../platform/documentPicker';

export type ImportRoutes = {
  ImportStatement: {file?: PickedFile; accountId?: number};
  ImportHistory: undefined;
  ImportConflicts: {importBatchId: number};
};

export const importsFeature: Feature<ImportRoutes> = {
  screens: {
    ImportStatement: () => require('./ImportStatementScreen').ImportStatementScreen,
    ImportHistory: () => require('./ImportHistoryScreen').ImportHistoryScreen,
    ImportConflicts: () => require('./ImportConflictsScreen').ImportConflictsScreen,
  },
};
