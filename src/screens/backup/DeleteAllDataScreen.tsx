import {ReactNode} from 'react';
import {AppButton} from '../../components/AppButton';
import {useConfirmation} from '../../components/ConfirmDialog';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {ScrollScreen} from '../../components/Screen';
import {showToast} from '../../components/toast';
import {useReplaceBooks} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import {useBooksQuery} from '../../context/useBooksQuery';
import {summariseBooks} from '../../services/backup/booksSummary';
import {deleteAllData} from '../../services/backup/switchBooks';
import {BackupStatusCard} from './BackupStatusCard';
import {BooksComparison} from './BooksComparison';
import {useExport} from './useExport';

export function DeleteAllDataScreen(): ReactNode {
  const platform = usePlatform();
  const replaceBooks = useReplaceBooks();
  const requestConfirmation = useConfirmation();
  const summaryQuery = useBooksQuery(['booksSummary'], summariseBooks);
  const shareExport = useExport();
  const deleteData = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete everything?',
      message: 'Without a backup, your books are gone for good. This can’t be undone.',
      confirmTitle: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) {
      await replaceBooks(() => deleteAllData(platform));
      showToast('All data deleted');
    }
  });

  return (
    <ScrollScreen
      title="Delete all data"
      footer={
        <>
          <AppButton
            kind="secondary"
            title="Back up first"
            isBusy={shareExport.isPending}
            onPress={() => shareExport.run('backup')}
          />
          <AppButton
            kind="danger"
            title="Delete all data"
            isBusy={deleteData.isPending}
            onPress={deleteData.run}
          />
        </>
      }>
      <Notice
        tone="error"
        text="This removes your books, receipt images, invoices, the assistant’s conversation and your AI key from this phone."
      />
      <BackupStatusCard />
      <QueryView query={summaryQuery}>
        {summary => summary && <BooksComparison columns={[{title: 'To be deleted', summary}]} />}
      </QueryView>
    </ScrollScreen>
  );
}
