import type {FileStore} from '../../../src/platform/files';
import type {ReceiptCapabilities} from '../../../src/platform/receiptCapabilities';

export type TestReceiptCapabilities = ReceiptCapabilities;

export function createTestReceiptCapabilities(_files: FileStore): TestReceiptCapabilities {
  return {} as TestReceiptCapabilities;
}
