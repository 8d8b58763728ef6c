import {ReactNode} from 'react';
import {View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {useConfirmation} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {TextButton} from '../../components/TextButton';
import {useChoiceSheet} from '../../components/sheets/ChoiceSheet';
import {listCategoryOptions} from '../../components/sheets/referenceOptions';
import {useDatabase} from '../../context/BooksContext';
import {useReferenceData} from '../../context/BusinessContext';
import {useAction} from '../../context/useAction';
import {listTransactionIds} from '../../services/transactions/listTransactions';
import type {TransactionFilter} from '../../services/transactions/transactionFilter';
import {createThemedStyles} from '../../theme';
import {formatCount} from '../../utils/text';
import {useBulkActions} from './useBulkActions';
import type {Selection} from './useSelection';

interface SelectionBarProps {
  selection: Selection;
  /** What "Select all" selects. */
  filter: TransactionFilter;
}

/** The actions on the selected transactions, within reach of the thumb. */
export function SelectionBar({selection, filter}: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const database = useDatabase();
  const reference = useReferenceData();
  const chooseOption = useChoiceSheet();
  const requestConfirmation = useConfirmation();
  const {categorise, confirm, remove} = useBulkActions(selection.stop);
  const selectAll = useAction(() => database.read(session => listTransactionIds(session, filter)), {
    onSuccess: selection.select,
  });
  const ids = [...(selection.ids ?? [])];
  const isEmpty = ids.length === 0;

  async function chooseCategory(): Promise<void> {
    const options = listCategoryOptions(reference);
    const categoryId = await chooseOption({title: 'Category', options});
    if (categoryId !== undefined) {
      await categorise.run({ids, categoryId});
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatCount(ids.length, 'transaction')}?`,
      message: 'Your balances and reports will change. Attached receipts return to the inbox.',
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await remove.run(ids);
    }
  }

  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        <IconButton icon="close" label="Stop selecting" onPress={selection.stop} />
        <AppText variant="strong" aria-live="polite" style={styles.fill}>
          {ids.length.toLocaleString('en')} selected
        </AppText>
        <TextButton title="Select all" onPress={selectAll.run} />
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="trash-can-outline"
          label="Delete selected"
          color="error"
          isDisabled={isEmpty}
          onPress={confirmDeletion}
        />
        <AppButton
          kind="secondary"
          title="Categorise"
          isDisabled={isEmpty}
          isBusy={categorise.isPending}
          onPress={chooseCategory}
          style={styles.fill}
        />
        <AppButton
          title="Confirm"
          isDisabled={isEmpty}
          isBusy={confirm.isPending}
          onPress={() => confirm.run(ids)}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingLeft: 4,
    paddingRight: 16,
    paddingBottom: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  status: {flexDirection: 'row', alignItems: 'center', gap: 8},
  actions: {flexDirection: 'row', alignItems: 'center', gap: 8},
  fill: {flex: 1},
}));
