import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Screen} from '../../components/Screen';
import {useBooks} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import type {ScreenProps} from '../../navigation/types';
import {shareReceipt} from '../../services/receipts/shareReceipt';
import type {Receipt} from '../../types';
import {ReceiptImage} from './ReceiptImage';
import {ReceiptQueryScreen} from './ReceiptQueryScreen';
import {useReceiptUri} from './ReceiptThumbnail';

function ReceiptViewer({receipt}: {receipt: Receipt}): ReactNode {
  const books = useBooks();
  const platform = usePlatform();
  const share = useAction(() => shareReceipt(books, platform, receipt));
  return (
    <Screen
      title={receipt.merchant}
      actions={[{icon: 'share-variant-outline', label: 'Share photo', onPress: share.run}]}>
      <ReceiptImage uri={useReceiptUri(receipt.imagePath)} style={styles.image} />
    </Screen>
  );
}

export function ReceiptViewerScreen({route}: ScreenProps<'ReceiptViewer'>): ReactNode {
  return (
    <ReceiptQueryScreen title="Receipt" receiptId={route.params.receiptId}>
      {receipt => <ReceiptViewer receipt={receipt} />}
    </ReceiptQueryScreen>
  );
}

const styles = StyleSheet.create({image: {flex: 1}});
