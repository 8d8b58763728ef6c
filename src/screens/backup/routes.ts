import type {Feature} from '../../navigation/feature';
import type {PickedFile} from '../../platform/documentPicker';

export type BackupRoutes = {
  ExportAndBackup: undefined;
  Restore: {file?: PickedFile};
};

export const backupFeature: Feature<BackupRoutes> = {
  screens: {},
};
