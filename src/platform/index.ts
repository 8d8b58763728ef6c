import type {AiCapabilities} from './aiCapabilities';
import type {Charts} from './charts';
import type {Clock} from './clock';
import type {Contacts} from './contacts';
import type {DeviceAuthentication} from './deviceAuthentication';
import type {DocumentPicker} from './documentPicker';
import type {FileStore} from './files';
import type {IncomingFiles} from './incomingFiles';
import type {DeviceLocale} from './locale';
import type {Pdf} from './pdf';
import type {Preferences} from './preferences';
import type {ReceiptCapabilities} from './receiptCapabilities';
import type {Sharing} from './sharing';
import type {SqliteDriver} from './sqlite';
import type {ZipExtractor} from './zipExtractor';

/** Everything that the app needs from the device. The entry point passes it to App. */
export interface DevicePlatform extends AiCapabilities, ReceiptCapabilities {
  charts: Charts;
  clock: Clock;
  contacts: Contacts;
  deviceAuthentication: DeviceAuthentication;
  documentPicker: DocumentPicker;
  files: FileStore;
  incomingFiles: IncomingFiles;
  locale: DeviceLocale;
  pdf: Pdf;
  preferences: Preferences;
  sharing: Sharing;
  sqlite: SqliteDriver;
  zipExtractor: ZipExtractor;
}
