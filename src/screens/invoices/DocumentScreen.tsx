import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {QueryScreen} from '../../components/QueryScreen';
import {ScrollScreen} from '../../components/Screen';
import {useBooksQuery} from '../../context/useBooksQuery';
import type {ScreenProps} from '../../navigation/types';
import {loadDocumentScreen} from '../../services/invoices/documentDetail';
import {IssuedDocument} from './detail/IssuedDocument';
import {DocumentEditor} from './editor/DocumentEditor';

/** Shows a draft in the editor, and an issued document in detail. */
export function DocumentScreen({route}: ScreenProps<'InvoiceEditor'>): ReactNode {
  const {customerId, ...request} = route.params ?? {};
  const query = useBooksQuery(['document', route.key, request], session =>
    loadDocumentScreen(session, request),
  );
  return (
    <QueryScreen title="" query={query}>
      {data => {
        if (data.state === 'missing') {
          return (
            <ScrollScreen title="Draft">
              <EmptyState illustration="file-remove-outline" title="This draft has been deleted" />
            </ScrollScreen>
          );
        }
        return data.state === 'issued' ? (
          <IssuedDocument detail={data.detail} />
        ) : (
          <DocumentEditor
            key={request.invoiceId}
            data={data.editor}
            draftId={request.invoiceId}
            customerId={customerId}
          />
        );
      }}
    </QueryScreen>
  );
}
