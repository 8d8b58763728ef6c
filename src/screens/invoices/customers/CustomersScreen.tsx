import {FlashList} from '@shopify/flash-list';
import {ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {InitialsAvatar} from '../../../components/Avatar';
import {CardSegment} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {QueryView} from '../../../components/QueryView';
import {Screen, contentStyles} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import {listCustomers} from '../../../services/invoices/customers';
import {formatCount} from '../../../utils/text';

export function CustomersScreen({navigation}: ScreenProps<'Customers'>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useBooksQuery(
    ['customers', searchText],
    session => listCustomers(session, searchText),
    {
      keepsPreviousData: true,
    },
  );
  const customers = query.data ?? [];
  const emptyState =
    searchText === '' ? (
      <EmptyState
        illustration="account-multiple-outline"
        title="No customers yet"
        message="Type in their details, or take them from your contacts."
      />
    ) : (
      <EmptyState
        illustration="magnify"
        title="No customer found"
        message="Try another name or email."
      />
    );

  return (
    <Screen
      title="Customers"
      footer={
        <AppButton title="New customer" onPress={() => navigation.navigate('CustomerEditor', {})} />
      }>
      <FlashList
        data={customers}
        keyExtractor={customer => String(customer.id)}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyles.list}
        ListHeaderComponent={
          <View style={styles.search}>
            <SearchField
              placeholder="Search customers"
              value={searchText}
              onChange={setSearchText}
            />
          </View>
        }
        ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
        renderItem={({item: {id, name, invoiceCount, balance}, index}) => (
          <CardSegment isFirst={index === 0} isLast={index === customers.length - 1}>
            <ListRow
              title={name}
              subtitle={
                invoiceCount === 0 ? 'No invoices yet' : formatCount(invoiceCount, 'invoice')
              }
              leading={<InitialsAvatar name={name} />}
              trailing={
                balance !== 0 && (
                  <>
                    <MoneyText amount={Math.abs(balance)} />
                    <AppText variant="caption">{balance > 0 ? 'owed to you' : 'to refund'}</AppText>
                  </>
                )
              }
              onPress={() => navigation.navigate('CustomerDetail', {customerId: id})}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingBottom: 12},
});
