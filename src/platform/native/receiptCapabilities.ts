import type {ReceiptCapabilities} from '../receiptCapabilities';

export function createNativeReceiptCapabilities(): ReceiptCapabilities {
  return {} as ReceiptCapabilities;
}
