import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Pill, PillGroup} from '../../components/Pill';
import {QueryScreen} from '../../components/QueryScreen';
import {Screen, ScrollScreen, contentStyles} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useBooksQuery} from '../../context/useBooksQuery';
import {
  ReceiptFilter,
  ReceiptListItem,
  filterReceipts,
  listReceipts,
} from '../../services/receipts/listReceipts';
import {sizes} from '../../theme';
import {ReceiptRow} from './ReceiptRow';

const TITLE = 'Receipts';
const STATUS_FILTERS = [
  {label: 'All', status: undefined},
  {label: 'To match', status: 'unmatched'},
  {label: 'Matched', status: 'matched'},
] as const;

function ReceiptList({receipts}: {receipts: ReceiptListItem[]}): ReactNode {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<ReceiptFilter>({searchText: ''});
  const items = filterReceipts(receipts, filter);
  return (
    <>
      <View style={styles.filters}>
        <SearchField
          placeholder="Search merchants"
          value={filter.searchText}
          onChange={searchText => setFilter({...filter, searchText})}
        />
        <PillGroup>
          {STATUS_FILTERS.map(({label, status}) => (
            <Pill
              key={label}
              label={`${label} ${filterReceipts(receipts, {status, searchText: ''}).length}`}
              isSelected={filter.status === status}
              onPress={() => setFilter({...filter, status})}
            />
          ))}
        </PillGroup>
      </View>
      <FlashList
        data={items}
        keyExtractor={({id}) => String(id)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={contentStyles.list}
        ListEmptyComponent={
          <EmptyState
            illustration="magnify"
            title="No receipts found"
            message="Try another name or filter."
          />
        }
        renderItem={({item, index}) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <ReceiptRow
              receipt={item}
              onPress={() => navigation.navigate('ReceiptDetail', {receiptId: item.id})}
            />
          </CardSegment>
        )}
      />
    </>
  );
}

export function ReceiptsScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useBooksQuery(['receipts'], listReceipts);
  const scanButton = (
    <AppButton
      title="Scan receipt"
      icon="camera-outline"
      onPress={() => navigation.navigate('ReceiptCapture', {})}
    />
  );
  return (
    <QueryScreen title={TITLE} query={query}>
      {receipts =>
        receipts.length === 0 ? (
          <ScrollScreen title={TITLE}>
            <EmptyState
              illustration="receipt-text-outline"
              title="No receipts yet"
              message="Photograph a receipt, and Ledgerwren reads it and finds its transaction.">
              {scanButton}
            </EmptyState>
          </ScrollScreen>
        ) : (
          <Screen title={TITLE} footer={scanButton}>
            <ReceiptList receipts={receipts} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  filters: {gap: 4, paddingHorizontal: sizes.screenMargin, paddingTop: sizes.screenMargin},
});
