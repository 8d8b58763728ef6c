import type {FileStore} from '../../../src/platform/files';
import type {ReceiptCapabilities} from '../../../src/platform/receiptCapabilities';

export function createBrowserReceiptCapabilities(_files: FileStore): ReceiptCapabilities {
  return {} as ReceiptCapabilities;
}
