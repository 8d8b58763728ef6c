import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RowCard} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {MoneyText} from '../../../components/MoneyText';
import {TextButton} from '../../../components/TextButton';
import {useFormatter, useReferenceData} from '../../../context/BusinessContext';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ReferenceData} from '../../../services/settings/referenceData';
import {loadTransactions} from '../../../services/transactions/loadTransactions';
import {getSignedAmount} from '../../../utils/money';
import {sizes} from '../../../theme';
import type {TransactionRecord} from '../../../types';

/** Loads the records of `ids` in that order. */
export function useTransactionPair(ids: [number, number]): UseQueryResult<TransactionRecord[]> {
  return useBooksQuery(['transactionPair', ids], async session => {
    const records = await loadTransactions(session, ids);
    return ids.flatMap(id => records.find(record => record.id === id) ?? []);
  });
}

function describeCategory({categories}: ReferenceData, record: TransactionRecord): string {
  if (record.linkedAmount > 0) {
    return 'Invoice payment';
  }
  return record.splits.length > 0
    ? `Split into ${record.splits.length}`
    : (categories.get(record.categoryId ?? 0)?.name ?? '');
}

/** Two transactions side by side, with each field on one line. A field that both lack is left out. */
export function TransactionPair({records}: {records: TransactionRecord[]}): ReactNode {
  const navigation = useNavigation();
  const reference = useReferenceData();
  const {formatDate} = useFormatter();
  const fields: Record<string, (record: TransactionRecord) => string | undefined> = {
    Payee: record => record.payee,
    Date: record => formatDate(record.date),
    Account: record => reference.accounts.get(record.accountId)?.name,
    Category: record => describeCategory(reference, record),
    Receipt: record => (record.receiptId === null ? '' : 'Attached'),
    Note: record => record.note,
  };

  function renderRow(key: string, renderCell: (record: TransactionRecord) => ReactNode): ReactNode {
    return (
      <View key={key} style={styles.row}>
        {records.map(record => (
          <View key={record.id} style={styles.cell}>
            {renderCell(record)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <RowCard>
      {renderRow('amount', ({isBankLine, amount, direction}) => (
        <View style={styles.heading}>
          <Chip
            label={isBankLine ? 'From the bank' : 'Added by you'}
            tone={isBankLine ? 'accent' : 'neutral'}
          />
          <MoneyText numberOfLines={2} amount={getSignedAmount({direction, amount})} isSigned />
        </View>
      ))}
      {Object.entries(fields)
        .filter(([, getValue]) => records.some(getValue))
        .map(([label, getValue]) =>
          renderRow(label, record => (
            <>
              <AppText variant="caption">{label}</AppText>
              <AppText variant="label" color={getValue(record) ? 'text' : 'secondary'}>
                {getValue(record) || 'None'}
              </AppText>
            </>
          )),
        )}
      <View style={styles.links}>
        {records.map(({id}, index) => (
          <View key={id} style={styles.link}>
            <TextButton
              title="Open"
              label={`Open the ${index === 0 ? 'first' : 'second'} transaction`}
              onPress={() => navigation.navigate('TransactionEditor', {transactionId: id})}
            />
          </View>
        ))}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 16, paddingHorizontal: sizes.cardPadding, paddingVertical: 10},
  cell: {flex: 1},
  heading: {gap: 8, paddingVertical: 4},
  links: {flexDirection: 'row', gap: 16, paddingLeft: 12, paddingRight: 20},
  link: {flex: 1, alignItems: 'flex-start'},
});
