import {ReactNode} from 'react';
import {AppButton} from '../../../components/AppButton';
import {RowCard} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import type {InboxItemOf} from '../../../services/inbox/loadInbox';
import {InboxRow} from '../InboxRow';
import {useOpenItem} from '../useOpenItem';
import {ResolverProps, ResolverScreen} from './ResolverScreen';

const TEXTS = {
  overdue: {
    title: 'Overdue invoice',
    notice: 'Send a reminder, or record the payment if it has arrived.',
    action: 'Open invoice',
  },
  receipt: {
    title: 'Receipt to match',
    notice: 'Attach this receipt to a transaction, or create one from it.',
    action: 'Match receipt',
  },
};

/** A step of the review that another feature's screen resolves. */
export function ExternalResolver({
  item,
  ...props
}: ResolverProps<InboxItemOf<'overdue' | 'receipt'>>): ReactNode {
  const openItem = useOpenItem();
  const {title, notice, action} = TEXTS[item.kind];
  return (
    <ResolverScreen
      title={title}
      footer={<AppButton title={action} onPress={() => openItem(item)} />}
      {...props}>
      <Notice text={notice} />
      <RowCard>
        <InboxRow item={item} onPress={() => openItem(item)} />
      </RowCard>
    </ResolverScreen>
  );
}
