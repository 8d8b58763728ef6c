import {RouteProp, useRoute} from '@react-navigation/native';
import {ReactNode, useState} from 'react';
import type {BarAction} from '../../components/Screen';
import {TabScreen} from '../../components/TabScreen';
import type {TabParamList} from '../../navigation/types';
import type {TransactionFilter} from '../../services/transactions/transactionFilter';
import {CalendarView} from './CalendarView';
import {SearchView} from './SearchView';

export function TransactionsScreen(): ReactNode {
  const {params} = useRoute<RouteProp<TabParamList, 'Transactions'>>();
  const [isCalendar, setIsCalendar] = useState(false);
  const [pillFilter, setPillFilter] = useState<TransactionFilter>({status: params?.status});
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.status) {
      setPillFilter({status: params.status});
      setIsCalendar(false);
    }
  }

  const switchView: BarAction = {
    icon: isCalendar ? 'format-list-bulleted' : 'calendar-month-outline',
    label: isCalendar ? 'Show list' : 'Show calendar',
    onPress: () => setIsCalendar(!isCalendar),
  };
  return (
    <TabScreen title="Transactions" actions={[switchView]}>
      {isCalendar ? (
        <CalendarView />
      ) : (
        <SearchView pillFilter={pillFilter} onPillFilterChange={setPillFilter} />
      )}
    </TabScreen>
  );
}
