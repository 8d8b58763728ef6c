import {ReactNode} from 'react';
import {AppButton} from '../../../components/AppButton';
import {Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {useChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {listCategoryOptions} from '../../../components/sheets/referenceOptions';
import {useReferenceData} from '../../../context/BusinessContext';
import type {InboxItemOf} from '../../../services/inbox/loadInbox';
import {useBulkActions} from '../../transactions/useBulkActions';
import {useAcceptTransfer} from '../useInboxActions';
import {ResolverProps, ResolverScreen} from './ResolverScreen';
import {TransactionPair, useTransactionPair} from './TransactionPair';

export function TransferResolver({
  item,
  ...props
}: ResolverProps<InboxItemOf<'transfer'>>): ReactNode {
  const reference = useReferenceData();
  const chooseOption = useChoiceSheet();
  const query = useTransactionPair([item.outId, item.inId]);
  const accept = useAcceptTransfer(item);
  const {categorise} = useBulkActions();

  /** Confirming a category for one side ends the proposal. */
  async function categoriseMoneyOut(): Promise<void> {
    const options = listCategoryOptions(reference);
    const categoryId = await chooseOption({title: 'What was the money out for?', options});
    if (categoryId !== undefined) {
      await categorise.run({ids: [item.outId], categoryId});
    }
  }

  const footer = (
    <>
      <AppButton kind="secondary" title="Not a transfer" onPress={categoriseMoneyOut} />
      <AppButton title="Link as transfer" isBusy={accept.isPending} onPress={accept.run} />
    </>
  );
  return (
    <ResolverScreen title="Possible transfer" footer={footer} {...props}>
      <Notice text="The same amount left one account and arrived in another. A transfer does not affect your profit." />
      <QueryView query={query}>{records => <TransactionPair records={records} />}</QueryView>
    </ResolverScreen>
  );
}
