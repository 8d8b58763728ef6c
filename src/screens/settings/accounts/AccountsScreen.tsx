import type {ReactNode} from 'react';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {IconAvatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {QueryView} from '../../../components/QueryView';
import {ScrollScreen} from '../../../components/Screen';
import {ACCOUNT_TYPES} from '../../../components/sheets/referenceOptions';
import {useBooksQuery} from '../../../context/useBooksQuery';
import type {ScreenProps} from '../../../navigation/types';
import {
  AccountSummary,
  listAccountSummaries,
  sumBalances,
} from '../../../services/settings/settingsSummary';
import {ReconciliationCaption} from '../../reconciliation/ReconciliationCaption';
import {ArchivableList} from '../ArchivableList';

export function AccountsScreen({navigation}: ScreenProps<'Accounts'>): ReactNode {
  const query = useBooksQuery(['accountSummaries'], listAccountSummaries);

  function renderRow({id, name, type, balance, reconciliations}: AccountSummary): ReactNode {
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={<ReconciliationCaption latest={reconciliations[0]} />}
        leading={<IconAvatar icon={ACCOUNT_TYPES[type].icon} color={ACCOUNT_TYPES[type].color} />}
        trailing={<MoneyText amount={balance} />}
        onPress={() => navigation.navigate('AccountDetail', {accountId: id})}
      />
    );
  }

  return (
    <ScrollScreen
      title="Accounts"
      footer={
        <AppButton
          icon="plus"
          title="Add account"
          onPress={() => navigation.navigate('AccountEditor', {})}
        />
      }>
      <QueryView query={query}>
        {accounts => (
          <>
            <Card>
              <AppText variant="caption">All accounts today</AppText>
              <MoneyText variant="figure" amount={sumBalances(accounts)} />
            </Card>
            <ArchivableList items={accounts} renderRow={renderRow} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
