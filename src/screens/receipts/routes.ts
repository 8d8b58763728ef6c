import type {Feature} from '../../navigation/feature';

export type ReceiptRoutes = {
  ReceiptCapture: {
    /** An image from another app, which takes the place of the camera. */
    imageUri?: string;
    /** The key of a route that receives the saved receipt as its `scannedReceiptId` parameter. */
    returnRouteKey?: string;
  };
  ReceiptMatch: {receiptId: number};
  ReceiptDetail: {receiptId: number};
  ReceiptViewer: {receiptId: number};
  Receipts: undefined;
};

export const receiptsFeature: Feature<ReceiptRoutes> = {
  screens: {
    ReceiptCapture: () => require('./ReceiptCaptureScreen').ReceiptCaptureScreen,
    ReceiptMatch: () => require('./ReceiptMatchScreen').ReceiptMatchScreen,
    ReceiptDetail: () => require('./ReceiptDetailScreen').ReceiptDetailScreen,
    ReceiptViewer: () => require('./ReceiptViewerScreen').ReceiptViewerScreen,
    Receipts: () => require('./ReceiptsScreen').ReceiptsScreen,
  },
};
