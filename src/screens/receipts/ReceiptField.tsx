import {CommonActions, RouteProp, useNavigation, useRoute} from '@react-navigation/native';
import {ReactNode, useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconAvatar} from '../../components/Avatar';
import {IconButton} from '../../components/IconButton';
import {MoneyText} from '../../components/MoneyText';
import {Touchable} from '../../components/Touchable';
import {FieldRow, ValueRow} from '../../components/forms/FieldRow';
import {ChoiceOption, useChoiceSheet} from '../../components/sheets/ChoiceSheet';
import {useDatabase} from '../../context/BooksContext';
import {useFormatter} from '../../context/BusinessContext';
import {useBooksQuery} from '../../context/useBooksQuery';
import {findReceipt, loadUnmatchedReceipts} from '../../services/receipts/loadReceipts';
import {PALETTE} from '../../utils/palette';
import {ReceiptThumbnail} from './ReceiptThumbnail';

interface ReceiptFieldProps {
  receiptId: number | null;
  /** The form attaches the receipt when it is saved. Until then a new scan waits in the inbox. */
  onChange: (receiptId: number | null) => void;
  isReadOnly?: boolean;
}

type ScanningRoute = RouteProp<Record<string, {scannedReceiptId?: number} | undefined>>;

const SCAN_OPTION: ChoiceOption<'scan'> = {
  value: 'scan',
  label: 'Scan a receipt',
  leading: <IconAvatar icon="camera-outline" color={PALETTE.orange} />,
};

/** Returns a function that opens the camera, and calls `onScanned` with the saved receipt. */
function useReceiptScan(onScanned: (receiptId: number) => void): () => void {
  const navigation = useNavigation();
  const {key, params} = useRoute<ScanningRoute>();
  const scannedReceiptId = params?.scannedReceiptId;
  const handleScan = useEffectEvent((receiptId: number) => {
    navigation.dispatch(CommonActions.setParams({scannedReceiptId: undefined}));
    onScanned(receiptId);
  });
  useEffect(() => {
    if (scannedReceiptId !== undefined) {
      handleScan(scannedReceiptId);
    }
  }, [scannedReceiptId]);
  return () => navigation.navigate('ReceiptCapture', {returnRouteKey: key});
}

/** The transaction editor's row that attaches, shows, replaces and detaches a receipt. */
export function ReceiptField({receiptId, onChange, isReadOnly}: ReceiptFieldProps): ReactNode {
  const database = useDatabase();
  const navigation = useNavigation();
  const {formatDate, formatMoney} = useFormatter();
  const chooseOption = useChoiceSheet();
  const scanReceipt = useReceiptScan(onChange);
  const {data: receipt} = useBooksQuery(['receipt', receiptId], async session =>
    receiptId === null ? null : findReceipt(session, receiptId),
  );

  async function chooseReceipt(): Promise<void> {
    const waitingOptions = (await database.read(loadUnmatchedReceipts)).map(waiting => ({
      value: waiting.id,
      label: waiting.merchant,
      subtitle: formatDate(waiting.date),
      leading: <ReceiptThumbnail imagePath={waiting.imagePath} />,
      trailing: <MoneyText amount={waiting.total} />,
    }));
    const options = [SCAN_OPTION, ...waitingOptions];
    const choice =
      options.length === 1
        ? 'scan'
        : await chooseOption<number | 'scan'>({title: 'Attach a receipt', options});
    if (choice === 'scan') {
      scanReceipt();
    } else if (choice !== undefined) {
      onChange(choice);
    }
  }

  async function openMenu(): Promise<void> {
    const choice = await chooseOption({
      title: 'Receipt',
      options: [
        {value: 'replace', label: 'Replace', subtitle: 'This receipt goes back to your Inbox'},
        {value: 'detach', label: 'Detach', subtitle: 'Keep it in your Inbox to match later'},
      ],
    });
    if (choice === 'replace') {
      await chooseReceipt();
    } else if (choice === 'detach') {
      onChange(null);
    }
  }

  if (!receipt) {
    return (
      <ValueRow
        label="Receipt"
        value={isReadOnly ? 'None' : 'Attach a receipt'}
        valueColor={isReadOnly ? 'secondary' : 'accent'}
        icon="camera-outline"
        onPress={isReadOnly ? undefined : chooseReceipt}
      />
    );
  }
  const total = formatMoney(receipt.total);
  return (
    <FieldRow
      label="Receipt"
      accessory={
        !isReadOnly && (
          <IconButton icon="dots-vertical" label="Receipt options" onPress={openMenu} />
        )
      }>
      <Touchable
        aria-label={`View receipt, ${receipt.merchant} · ${total}`}
        style={styles.value}
        onPress={() => navigation.navigate('ReceiptViewer', {receiptId: receipt.id})}>
        <ReceiptThumbnail imagePath={receipt.imagePath} />
        <View style={styles.description}>
          <AppText variant="label" numberOfLines={1}>
            {receipt.merchant}
          </AppText>
          <AppText variant="caption">{total}</AppText>
        </View>
      </Touchable>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  value: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6},
  description: {flex: 1},
});
