import type {ReactNode} from 'react';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Card, RowCard} from '../../../components/Card';
import {useConfirmation} from '../../../components/ConfirmDialog';
import {EmptyState} from '../../../components/EmptyState';
import {ValueRow} from '../../../components/forms/FieldRow';
import {MoneyText} from '../../../components/MoneyText';
import {QueryScreen} from '../../../components/QueryScreen';
import {Screen, ScrollScreen} from '../../../components/Screen';
import {showToast} from '../../../components/toast';
import {useDatabase} from '../../../context/BooksContext';
import {useAction} from '../../../context/useAction';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import {CustomerSummary, deleteCustomer, findCustomer} from '../../../services/invoices/customers';
import {getCountryName} from '../../../services/setup/countries';
import {formatCount} from '../../../utils/text';
import {DocumentList} from '../DocumentList';

function CustomerCards({customer}: {customer: CustomerSummary}): ReactNode {
  const {email, address, country, taxId, balance, invoiceCount} = customer;
  return (
    <>
      <Card>
        <AppText variant="caption">{balance < 0 ? 'To refund' : 'Owed to you'}</AppText>
        <MoneyText variant="figure" amount={Math.abs(balance)} />
        <AppText variant="caption">{formatCount(invoiceCount, 'invoice')} issued</AppText>
      </Card>
      <RowCard>
        {email !== '' && <ValueRow label="Email" value={email} />}
        <ValueRow label="Address" value={`${address}\n${getCountryName(country)}`.trim()} />
        {taxId !== '' && <ValueRow label="Tax ID" value={taxId} />}
      </RowCard>
    </>
  );
}

export function CustomerScreen({route, navigation}: ScreenProps<'CustomerDetail'>): ReactNode {
  const {customerId} = route.params;
  const database = useDatabase();
  const requestConfirmation = useConfirmation();
  const query = useBooksQuery(['customer', customerId], session =>
    findCustomer(session, customerId),
  );
  const remove = useAction(async (name: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: 'Their details are removed from your books.',
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteCustomer(database, customerId);
      navigation.goBack();
      showToast('Customer deleted');
    }
  });

  function renderCustomer(customer: CustomerSummary): ReactNode {
    const editAction = {
      icon: 'pencil-outline',
      label: 'Edit customer',
      onPress: () => navigation.navigate('CustomerEditor', {customerId}),
    } as const;
    const deleteAction = {
      icon: 'trash-can-outline',
      label: 'Delete customer',
      onPress: () => remove.run(customer.name),
    } as const;
    return (
      <Screen
        title={customer.name}
        actions={customer.documentCount === 0 ? [deleteAction, editAction] : [editAction]}
        footer={
          <>
            <AppButton
              kind="secondary"
              title="New quote"
              onPress={() => navigation.push('InvoiceEditor', {kind: 'quote', customerId})}
            />
            <AppButton
              title="New invoice"
              onPress={() => navigation.push('InvoiceEditor', {customerId})}
            />
          </>
        }>
        <DocumentList
          filter={{view: 'all', customerId}}
          header={<CustomerCards customer={customer} />}
          emptyState={
            <EmptyState
              illustration="file-document-outline"
              title="No invoices yet"
              message="Their invoices and quotes will appear here."
            />
          }
        />
      </Screen>
    );
  }

  return (
    <QueryScreen title="Customer" query={query}>
      {customer =>
        customer ? (
          renderCustomer(customer)
        ) : (
          <ScrollScreen title="Customer">
            <EmptyState illustration="account-off-outline" title="This customer has been deleted" />
          </ScrollScreen>
        )
      }
    </QueryScreen>
  );
}
