import {ReactNode} from 'react';
import {AddButton} from '../../components/AddButton';
import {TabScreen} from '../../components/TabScreen';

export function InboxScreen(): ReactNode {
  return (
    <TabScreen title="Inbox">
      <AddButton />
    </TabScreen>
  );
}
