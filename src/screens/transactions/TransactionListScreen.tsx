import {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import type {ScreenProps} from '../../navigation/types';
import {FilteredList} from './FilteredList';

export function TransactionListScreen({route}: ScreenProps<'TransactionList'>): ReactNode {
  return (
    <FilteredList
      {...route.params}
      emptyState={<EmptyState illustration="swap-vertical" title="No transactions here" />}
    />
  );
}
