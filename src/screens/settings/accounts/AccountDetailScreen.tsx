import type {ReactNode} from 'react';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Card, RowCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {Notice} from '../../../components/Notice';
import {QueryScreen} from '../../../components/QueryScreen';
import {ScrollScreen} from '../../../components/Screen';
import {ACCOUNT_TYPES} from '../../../components/sheets/referenceOptions';
import {useFormatter} from '../../../context/BusinessContext';
import {useToday} from '../../../context/PlatformContext';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import {createBalanceFilter} from '../../../services/reconciliation/reconciliations';
import {AccountSummary, listAccountSummaries} from '../../../services/settings/settingsSummary';
import {ReconciliationCaption} from '../../reconciliation/ReconciliationCaption';
import {ReconciliationHistory} from '../../reconciliation/ReconciliationHistory';

/** A card statement prints a debt as a positive number, so a card's balance names its side. */
function describeBalance({type, balance}: AccountSummary): string {
  const caption = `${ACCOUNT_TYPES[type].label} balance today`;
  return type === 'card' && balance !== 0
    ? `${caption}, ${balance < 0 ? 'owed' : 'in credit'}`
    : caption;
}

export function AccountDetailScreen({navigation, route}: ScreenProps<'AccountDetail'>): ReactNode {
  const {accountId} = route.params;
  const {formatDate} = useFormatter();
  const today = useToday();
  const query = useBooksQuery(['accountSummaries'], listAccountSummaries);

  function openEditor(): void {
    navigation.navigate('AccountEditor', {accountId});
  }

  function renderAccount(account: AccountSummary): ReactNode {
    const {name, openingBalance, reconciliations} = account;
    return (
      <ScrollScreen
        title={name}
        actions={[{icon: 'pencil-outline', label: 'Edit account', onPress: openEditor}]}
        footer={
          <AppButton
            title="Reconcile"
            onPress={() => navigation.navigate('Reconciliation', {accountId})}
          />
        }>
        {account.archived && (
          <Notice tone="neutral" icon="archive-outline" text="This account is archived." />
        )}
        <Card>
          <AppText variant="caption">{describeBalance(account)}</AppText>
          <MoneyText variant="figure" amount={account.balance} />
          <ReconciliationCaption latest={reconciliations[0]} />
        </Card>
        <RowCard>
          <ListRow
            hasChevron
            title="Opening balance"
            subtitle={openingBalance === 0 ? undefined : formatDate(account.openingDate)}
            trailing={<MoneyText amount={openingBalance} />}
            onPress={openEditor}
          />
          <ListRow
            hasChevron
            title="Entries behind this balance"
            onPress={() =>
              navigation.navigate('LedgerEntries', {
                title: name,
                filter: createBalanceFilter(accountId, today),
              })
            }
          />
          {!account.archived && (
            <ListRow
              hasChevron
              title="Import a statement"
              onPress={() => navigation.navigate('ImportStatement', {accountId})}
            />
          )}
        </RowCard>
        <ReconciliationHistory reconciliations={reconciliations} />
      </ScrollScreen>
    );
  }

  return (
    <QueryScreen
      title="Account"
      query={{...query, data: query.data?.find(({id}) => id === accountId)}}>
      {renderAccount}
    </QueryScreen>
  );
}
