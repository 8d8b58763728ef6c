import {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {FilteredList} from '../transactions/FilteredList';

export function AutomaticallySortedScreen(): ReactNode {
  return (
    <FilteredList
      title="Sorted for you"
      filter={{status: 'suggested'}}
      notice="These already count in your reports. Tap one to see why, or to correct it."
      emptyState={
        <EmptyState
          illustration="creation-outline"
          title="Nothing to check"
          message="You have confirmed everything that was sorted automatically."
        />
      }
    />
  );
}
