import {useQuery} from '@tanstack/react-query';
import {ReactNode, useState} from 'react';
import {AppButton} from '../../components/AppButton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useDatabase} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import {useAction} from '../../context/useAction';
import type {ScreenProps} from '../../navigation/types';
import {preparePdf} from '../../services/invoices/shareDocument';
import {useMailContext} from './useMailContext';

export function PreviewScreen({route}: ScreenProps<'InvoicePreview'>): ReactNode {
  const {invoiceId} = route.params;
  const database = useDatabase();
  const context = useMailContext();
  const {pdf, sharing} = usePlatform();
  const [viewerError, setViewerError] = useState<Error | null>(null);
  const query = useQuery({
    queryKey: ['documentPdf', invoiceId],
    queryFn: () => preparePdf(database, context, invoiceId),
    // Printing again would replace the file while the viewer or another app reads it.
    staleTime: 'static',
  });
  const share = useAction(sharing.shareFile);
  const file = query.data;

  async function retry(): Promise<void> {
    await query.refetch();
    setViewerError(null);
  }

  return (
    <Screen
      title="Preview"
      footer={
        <AppButton
          title="Share PDF"
          icon="share-variant-outline"
          isDisabled={!file}
          onPress={() => file && share.run(file)}
        />
      }>
      <QueryView query={{data: file, error: query.error ?? viewerError, refetch: retry}}>
        {({path}) => <pdf.Viewer path={path} onError={setViewerError} />}
      </QueryView>
    </Screen>
  );
}
