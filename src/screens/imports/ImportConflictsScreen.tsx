import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {CardSegment} from '../../components/Card';
import {useConfirmation} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryScreen} from '../../components/QueryScreen';
import {Screen, contentStyles} from '../../components/Screen';
import {TextButton} from '../../components/TextButton';
import {useDatabase} from '../../context/BooksContext';
import {useFormatter} from '../../context/BusinessContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {UndoConflict, summariseUndo} from '../../services/imports/undoImport';
import {RefundedPaymentError} from '../../services/invoices/errors';
import {removePayment} from '../../services/invoices/payments';
import {formatCount} from '../../utils/text';
import {useUndoImport} from './useUndoImport';

const TITLE = 'Undo import';

function describeRemovalError(error: unknown): string | null {
  return error instanceof RefundedPaymentError
    ? 'Part of this payment was refunded. Remove the refund first.'
    : null;
}

/** Lists the invoice payments that block an undo, and offers to remove each. */
export function ImportConflictsScreen({
  navigation,
  route,
}: ScreenProps<'ImportConflicts'>): ReactNode {
  const {importBatchId} = route.params;
  const database = useDatabase();
  const {formatDate, formatMoney} = useFormatter();
  const requestConfirmation = useConfirmation();
  const query = useBooksQuery(['importConflicts', importBatchId], session =>
    summariseUndo(session, importBatchId),
  );
  const undoAction = useUndoImport(navigation.goBack);

  async function confirmRemoval({paymentId, invoiceNumber, amount}: UndoConflict): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove this payment from ${invoiceNumber}?`,
      message: `The invoice will no longer count these ${formatMoney(Math.abs(amount))}.`,
      confirmTitle: 'Remove payment',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removePayment(database, paymentId);
    }
  }
  const removal = useAction(confirmRemoval, {describeError: describeRemovalError});

  return (
    <QueryScreen title={TITLE} query={query}>
      {({conflicts}) => (
        <Screen
          title={TITLE}
          footer={
            <AppButton
              kind="danger"
              title="Undo import"
              isDisabled={conflicts.length > 0}
              onPress={() => undoAction.run(importBatchId)}
            />
          }>
          <FlashList
            data={conflicts}
            contentContainerStyle={contentStyles.list}
            keyExtractor={conflict => String(conflict.paymentId)}
            ListHeaderComponent={
              conflicts.length > 0 ? (
                <View style={styles.header}>
                  <Notice
                    tone="warning"
                    text={`This import holds ${formatCount(conflicts.length, 'invoice payment')}. It can be undone once no invoice depends on it.`}
                  />
                </View>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                illustration="check"
                tone="success"
                title="No payments in the way"
                message="You can undo this import now."
              />
            }
            renderItem={({item, index}) => (
              <CardSegment isFirst={index === 0} isLast={index === conflicts.length - 1}>
                <ListRow
                  title={`${item.invoiceNumber} · ${formatMoney(item.amount)}`}
                  subtitle={`${item.displayPayee} · ${formatDate(item.date)}`}
                  onPress={() => navigation.navigate('InvoiceDetail', {invoiceId: item.invoiceId})}
                  accessory={
                    <TextButton
                      title="Remove"
                      color="error"
                      label={`Remove payment from ${item.invoiceNumber}`}
                      onPress={() => removal.run(item)}
                    />
                  }
                />
              </CardSegment>
            )}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: 12},
});
