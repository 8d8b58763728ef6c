import type {Feature} from '../../navigation/feature';
import type {PickedFile} from '../../platform/documentPicker';

export type BackupRoutes = {
  ExportAndBackup: undefined;
  DeleteAllData: undefined;
  Restore: {file?: PickedFile};
};

export const backupFeature: Feature<BackupRoutes> = {
  screens: {
    ExportAndBackup: () => require('./ExportAndBackupScreen').ExportAndBackupScreen,
    Restore: () => require('./RestoreScreen').RestoreScreen,
    DeleteAllData: () => require('./DeleteAllDataScreen').DeleteAllDataScreen,
  },
};
