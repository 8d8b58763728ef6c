import type {Feature} from '../../navigation/feature';

export type ReceiptRoutes = {
  ReceiptCapture: {transactionId?: number; imageUri?: string};
  ReceiptMatch: {receiptId: number};
  Receipts: undefined;
};

export const receiptsFeature: Feature<ReceiptRoutes> = {
  screens: {},
};
