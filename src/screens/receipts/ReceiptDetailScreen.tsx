import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {CategoryAvatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {MoneyText} from '../../components/MoneyText';
import {SectionHeader} from '../../components/SectionHeader';
import {TextButton} from '../../components/TextButton';
import {FormScreen} from '../../components/forms/FormScreen';
import {useUnsavedChangesGuard} from '../../components/forms/useUnsavedChangesGuard';
import {showToast} from '../../components/toast';
import {useDatabase} from '../../context/BooksContext';
import {useFormatter} from '../../context/BusinessContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import type {ReceiptLink} from '../../services/receipts/linkReceipt';
import type {ReceiptValues} from '../../services/receipts/receiptValues';
import {detachReceipt} from '../../services/receipts/removeReceipt';
import {matchReceipt, updateReceipt} from '../../services/receipts/saveReceipt';
import {loadTransactions} from '../../services/transactions/loadTransactions';
import type {Receipt} from '../../types';
import {getSignedAmount} from '../../utils/money';
import {ReceiptFormView} from './ReceiptFormView';
import {ReceiptQueryScreen} from './ReceiptQueryScreen';
import {useReceiptUri} from './ReceiptThumbnail';
import {useDeleteReceipt} from './useDeleteReceipt';
import {useReceiptForm} from './useReceiptForm';

const TITLE = 'Receipt';

function AttachedTransaction({receiptId, transactionId}: ReceiptLink): ReactNode {
  const database = useDatabase();
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const {data: [transaction] = []} = useBooksQuery(['receiptTransaction', transactionId], session =>
    loadTransactions(session, [transactionId]),
  );
  const reattach = useAction(() => matchReceipt(database, receiptId, {transactionId}));
  const detach = useAction(() => detachReceipt(database, receiptId), {
    onSuccess: () =>
      showToast('Receipt moved to your Inbox', {title: 'Undo', onPress: reattach.run}),
  });
  return (
    transaction && (
      <View>
        <SectionHeader
          title="Attached to"
          trailing={<TextButton title="Detach" onPress={detach.run} />}
        />
        <RowCard>
          <ListRow
            title={transaction.displayPayee}
            subtitle={formatDate(transaction.date)}
            leading={<CategoryAvatar categoryId={transaction.categoryId} />}
            trailing={<MoneyText amount={getSignedAmount(transaction)} isSigned />}
            onPress={() => navigation.navigate('TransactionEditor', {transactionId})}
          />
        </RowCard>
      </View>
    )
  );
}

function ReceiptDetail({receipt}: {receipt: Receipt}): ReactNode {
  const {id: receiptId, transactionId} = receipt;
  const database = useDatabase();
  const navigation = useNavigation();
  const form = useReceiptForm({
    initialValues: receipt,
    confidences: receipt.fieldConf,
    isSaved: true,
  });
  const leaveScreen = useUnsavedChangesGuard(form.isDirty);
  const confirmDeletion = useDeleteReceipt(receipt, leaveScreen);
  const save = useAction((values: ReceiptValues) => updateReceipt(database, receiptId, values), {
    onSuccess: () => {
      showToast('Receipt saved');
      leaveScreen();
    },
  });

  const footer = form.isDirty ? (
    <AppButton title="Save changes" isBusy={save.isPending} onPress={() => form.submit(save.run)} />
  ) : (
    transactionId === null && (
      <AppButton
        title="Attach to transaction"
        onPress={() => navigation.navigate('ReceiptMatch', {receiptId}, {pop: true})}
      />
    )
  );
  return (
    <FormScreen
      title={TITLE}
      actions={[
        {
          icon: 'fullscreen',
          label: 'View full screen',
          onPress: () => navigation.navigate('ReceiptViewer', {receiptId}),
        },
        {icon: 'delete-outline', label: 'Delete receipt', onPress: confirmDeletion},
      ]}
      footer={footer}>
      <ReceiptFormView uri={useReceiptUri(receipt.imagePath)} form={form} />
      {transactionId !== null && (
        <AttachedTransaction receiptId={receiptId} transactionId={transactionId} />
      )}
    </FormScreen>
  );
}

export function ReceiptDetailScreen({route}: ScreenProps<'ReceiptDetail'>): ReactNode {
  return (
    <ReceiptQueryScreen title={TITLE} receiptId={route.params.receiptId}>
      {receipt => <ReceiptDetail key={receipt.id} receipt={receipt} />}
    </ReceiptQueryScreen>
  );
}
